import type { Page } from "./pagination";

/** The part of an RTK Query hook's result that the loading, error and stale states read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}

export interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}
