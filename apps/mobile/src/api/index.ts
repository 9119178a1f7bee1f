import {
  type AssemblyPage,
  type ClientPage,
  generatedApi,
  type ListClientsApiArg,
  type ListSlipsApiArg,
  type SlipPage,
} from "./generated";
import { infiniteQueryOptions, type ListFilter } from "./pagination";

export * from "./generated";

/** The generated endpoints, with what the OpenAPI file cannot express: cache lifetimes and infinite lists. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // A total is confirmed only from a fresh calculation.
      previewSlip: { keepUnusedDataFor: 0 },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAssemblyPages: build.infiniteQuery<AssemblyPage, void, number>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: "/assemblies", params: { page: pageParam } }),
        providesTags: ["assemblies"],
      }),
      listClientPages: build.infiniteQuery<ClientPage, ListFilter<ListClientsApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/portfolio", params: { ...queryArg, page: pageParam } }),
        providesTags: ["portfolio"],
      }),
      listSlipPages: build.infiniteQuery<SlipPage, ListFilter<ListSlipsApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/slips", params: { ...queryArg, page: pageParam } }),
        providesTags: ["slips"],
      }),
    }),
  });

export const { useListAssemblyPagesInfiniteQuery, useListClientPagesInfiniteQuery, useListSlipPagesInfiniteQuery } =
  api;
