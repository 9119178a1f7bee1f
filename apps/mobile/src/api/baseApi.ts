import { type BaseQueryFn, type CombinedState, createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

import type { ApiClient } from "./client";
import { type ApiError, toApiError } from "./errors";

interface RequestDescription {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

const sendQuery: BaseQueryFn<RequestDescription, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal },
) => {
  // RTK Query does not type the store's thunk argument.
  const { client } = extra as { client: ApiClient };
  try {
    return { data: await client.sendRequest({ ...request, data: body, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendQuery,
  endpoints: () => ({}),
  // A timer could evict offline data before its screens subscribe. Invalidation removes unused entries instead.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: 30,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action, { reducerPath }) {
    const isCacheRehydration = action.type === REHYDRATE && action.key === reducerPath;
    // redux-persist does not type its payload.
    return isCacheRehydration ? (action.payload as CombinedState<never, never, "api"> | undefined) : undefined;
  },
});
