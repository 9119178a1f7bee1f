import { api, type Reservation, type Sale } from "../api";
import type { AppThunk } from "./hooks";

// Connectivity can be lost between a write and the refetch that follows it, so these put the write's result in the cache.

export const ACTIVE_RESERVATION_LIST = { status: "active" } as const;

export function cacheNewReservation(reservation: Reservation): AppThunk<unknown> {
  return api.util.updateQueryData("listReservationPages", ACTIVE_RESERVATION_LIST, ({ pages }) => {
    pages.at(-1)?.items.push(reservation);
  });
}

function cacheSoldQuotas(sale: Sale): AppThunk<unknown> {
  return api.util.updateQueryData("listReservationPages", ACTIVE_RESERVATION_LIST, ({ pages }) => {
    const reservations = pages.flatMap((page) => page.items).filter(({ id }) => id === sale.reservationId);
    for (const quota of reservations.flatMap((reservation) => reservation.quotas)) {
      if (sale.quotas.some(({ id }) => id === quota.id)) {
        quota.status = "sold";
      }
    }
  });
}

export function cacheSubmittedSale(sale: Sale): AppThunk<void> {
  return (dispatch) => {
    dispatch(cacheSoldQuotas(sale));
    dispatch(
      api.util.updateQueryData("listSalePages", {}, ({ pages }) => {
        pages[0]?.items.unshift(sale);
      }),
    );
    // Invalidation removes the entries that no screen uses yet, so it precedes the new one.
    dispatch(api.util.invalidateTags(["reservations", "sales"]));
    dispatch(api.util.upsertQueryEntries([{ endpointName: "getSale", arg: sale.id, value: sale }]));
  };
}
