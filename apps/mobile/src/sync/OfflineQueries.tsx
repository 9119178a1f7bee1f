import { type ReactNode, useEffect } from "react";

import {
  type User,
  useGetAdministratorQuery,
  useGetBalanceHistoryQuery,
  useGetBidOfferQuery,
  useGetDetailsQuery,
  useGetSellerSummaryQuery,
  useGetSlipQuery,
  useGetStatementQuery,
  useGetUserQuery,
  useListAssemblyPagesInfiniteQuery,
  useListClientPagesInfiniteQuery,
  useListInstallmentsQuery,
  useListPaymentPreferencesQuery,
  useListRemindersQuery,
  useListReservationPagesInfiniteQuery,
  useListSalePagesInfiniteQuery,
  useListSlipPagesInfiniteQuery,
} from "../api";
import { ACTIVE_RESERVATION_LIST } from "../store/sellerCache";

export const DEFAULT_CLIENT_LIST = { search: "", filter: "all", sort: "overdue" } as const;

// Stored data is fetched again at each start, however recent it is.
const SYNC_OPTIONS = { refetchOnMountOrArgChange: true };

function QuotaQueries({ quotaId }: { quotaId: string }): ReactNode {
  useListInstallmentsQuery(quotaId, SYNC_OPTIONS);
  useGetBalanceHistoryQuery(quotaId, SYNC_OPTIONS);
  useGetBidOfferQuery(quotaId, SYNC_OPTIONS);
  return null;
}

function SlipQueries({ slipId }: { slipId: string }): ReactNode {
  useGetSlipQuery(slipId, SYNC_OPTIONS);
  return null;
}

function MemberQueries(): ReactNode {
  const quotas = useGetStatementQuery(undefined, SYNC_OPTIONS).data?.quotas;
  const issuedSlips = useListSlipPagesInfiniteQuery({ status: "issued" }, SYNC_OPTIONS).data?.pages[0]?.items;
  useListSlipPagesInfiniteQuery({}, SYNC_OPTIONS);
  useListAssemblyPagesInfiniteQuery(undefined, SYNC_OPTIONS);
  useGetDetailsQuery(undefined, SYNC_OPTIONS);
  useListPaymentPreferencesQuery(undefined, SYNC_OPTIONS);
  useListRemindersQuery(undefined, SYNC_OPTIONS);

  return (
    <>
      {quotas?.map((quota) => (
        <QuotaQueries key={quota.id} quotaId={quota.id} />
      ))}
      {issuedSlips?.map((slip) => (
        <SlipQueries key={slip.id} slipId={slip.id} />
      ))}
    </>
  );
}

function SellerQueries(): ReactNode {
  useListClientPagesInfiniteQuery(DEFAULT_CLIENT_LIST, SYNC_OPTIONS);
  useGetSellerSummaryQuery(undefined, SYNC_OPTIONS);
  useListSalePagesInfiniteQuery({}, SYNC_OPTIONS);
  const { hasNextPage, isFetching, isError, fetchNextPage } = useListReservationPagesInfiniteQuery(
    ACTIVE_RESERVATION_LIST,
    SYNC_OPTIONS,
  );

  // An offline sale can use any active reservation, so every page is fetched.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return null;
}

/** Subscribes to the queries that must open offline, so that they are fetched before their screens are visited. */
export function OfflineQueries({ user }: { user: User }): ReactNode {
  useGetUserQuery(undefined, SYNC_OPTIONS);
  useGetAdministratorQuery(undefined, SYNC_OPTIONS);

  return (
    <>
      {user.roles.includes("member") && <MemberQueries />}
      {user.roles.includes("seller") && <SellerQueries />}
    </>
  );
}
