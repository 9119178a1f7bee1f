import {
  type AssemblyPage,
  type AvailableQuotaPage,
  type ClientPage,
  generatedApi,
  type GroupPage,
  type ListClientsApiArg,
  type ListOpenGroupsApiArg,
  type ListReservationsApiArg,
  type ListSalesApiArg,
  type ListSlipsApiArg,
  type ReservationPage,
  type SalePage,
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
      listAvailableQuotaPages: build.infiniteQuery<AvailableQuotaPage, string, number>({
        infiniteQueryOptions,
        query: ({ queryArg: groupId, pageParam }) => ({
          url: `/groups/${groupId}/quotas`,
          params: { page: pageParam },
        }),
        providesTags: ["reservations"],
      }),
      listClientPages: build.infiniteQuery<ClientPage, ListFilter<ListClientsApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/portfolio", params: { ...queryArg, page: pageParam } }),
        providesTags: ["portfolio"],
      }),
      listOpenGroupPages: build.infiniteQuery<GroupPage, ListFilter<ListOpenGroupsApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/groups", params: { ...queryArg, page: pageParam } }),
        providesTags: ["reservations"],
      }),
      listReservationPages: build.infiniteQuery<ReservationPage, ListFilter<ListReservationsApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/reservations", params: { ...queryArg, page: pageParam } }),
        providesTags: ["reservations"],
      }),
      listSalePages: build.infiniteQuery<SalePage, ListFilter<ListSalesApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/sales", params: { ...queryArg, page: pageParam } }),
        providesTags: ["sales"],
      }),
      listSlipPages: build.infiniteQuery<SlipPage, ListFilter<ListSlipsApiArg>, number>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({ url: "/slips", params: { ...queryArg, page: pageParam } }),
        providesTags: ["slips"],
      }),
    }),
  });

export const {
  useListAssemblyPagesInfiniteQuery,
  useListAvailableQuotaPagesInfiniteQuery,
  useListClientPagesInfiniteQuery,
  useListOpenGroupPagesInfiniteQuery,
  useListReservationPagesInfiniteQuery,
  useListSalePagesInfiniteQuery,
  useListSlipPagesInfiniteQuery,
} = api;
