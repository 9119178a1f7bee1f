import { type Reservation, useListReservationPagesInfiniteQuery } from "../api";
import { mergePages } from "../api/pagination";
import type { QueryResult } from "../api/queryResult";
import { ACTIVE_RESERVATION_LIST } from "../store/sellerCache";

/** Sorted by `expiresAt`, ascending. Offline, some may have expired since they were cached. */
export function useActiveReservations(): QueryResult<Reservation[]> {
  const query = useListReservationPagesInfiniteQuery(ACTIVE_RESERVATION_LIST);
  return { ...query, currentData: query.currentData && mergePages(query.currentData.pages) };
}
