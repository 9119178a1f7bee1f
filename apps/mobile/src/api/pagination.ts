export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

/** The arguments of a paged operation, without the page. */
export type ListFilter<Arguments> = Omit<Arguments, "page" | "pageSize">;

export const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextPage,
};

/** A row can appear on two pages when the list changes between their requests. */
export function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return [...itemsById.values()];
}
