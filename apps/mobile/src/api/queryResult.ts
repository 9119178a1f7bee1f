/** The part of an RTK Query hook's result that the loading, error and stale states read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}
