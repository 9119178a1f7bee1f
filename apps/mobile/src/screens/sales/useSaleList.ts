import { type SaleSummary, useListSalePagesInfiniteQuery } from "../../api";
import type { PagedQueryResult, QueryResult } from "../../api/queryResult";
import { getCalendarDay, type Period } from "../../lib/dates";
import { useAppSelector } from "../../store/hooks";
import { calculateTotalCredit, type LocalSale, type SaleRefusal, type SaleStatus } from "../../store/localSale";
import { selectLocalSales } from "../../store/localSalesSlice";

export interface SaleListItem extends Omit<SaleSummary, "status" | "emailStatus"> {
  status: SaleStatus;
  emailStatus?: SaleSummary["emailStatus"];
  refusal?: SaleRefusal | null;
}

interface SaleList {
  /** The sales on the phone, then the server's. */
  query: PagedQueryResult<SaleListItem>;
  /** Null when the status exists only on the phone. */
  serverQuery: QueryResult<unknown> | null;
}

function buildListItem({ id, status, client, selection, createdAt, refusal }: LocalSale): SaleListItem {
  return {
    id,
    status,
    createdAt,
    refusal,
    clientName: client.name,
    groupCode: selection.group.code,
    quotas: selection.quotas,
    totalCreditValue: calculateTotalCredit(selection),
  };
}

function isInPeriod(instant: string, { startDate, endDate }: Period): boolean {
  const date = getCalendarDay(instant);
  return startDate <= date && date <= endDate;
}

export function useSaleList(status?: SaleStatus, period?: Period): SaleList {
  const isLocalStatus = status === "draft" || status === "pending_sync";
  const serverQuery = useListSalePagesInfiniteQuery(isLocalStatus ? {} : { status, ...period });
  const items = useAppSelector(selectLocalSales)
    .filter((sale) => status === undefined || sale.status === status)
    .filter((sale) => period === undefined || isInPeriod(sale.createdAt, period))
    .map(buildListItem);
  const localPage = { items, nextPage: null };

  if (isLocalStatus) {
    const query = { ...serverQuery, currentData: { pages: [localPage] }, error: undefined, hasNextPage: false };
    return { query, serverQuery: null };
  }
  if (items.length === 0) {
    return { query: serverQuery, serverQuery };
  }
  // The sales on the phone stay visible while the server's are loading or have failed.
  const pages = [localPage, ...(serverQuery.currentData?.pages ?? [])];
  return { query: { ...serverQuery, currentData: { pages }, error: undefined }, serverQuery };
}
