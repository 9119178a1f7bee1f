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
