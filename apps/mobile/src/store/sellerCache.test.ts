import { buildReservation } from "@cotalume/fakes/fixtures/reservations";
import { createSellerDevice, createSellerStore } from "@cotalume/fakes/sales";

import { api } from "../api";
import { ACTIVE_RESERVATION_LIST, cacheNewReservation } from "./sellerCache";

test("a new reservation is in the active list before any refetch", async () => {
  const { initiate, select } = api.endpoints.listReservationPages;
  const store = await createSellerStore(createSellerDevice());
  await store.dispatch(initiate(ACTIVE_RESERVATION_LIST));
  const reservation = buildReservation([310]);

  store.dispatch(cacheNewReservation(reservation));

  expect(select(ACTIVE_RESERVATION_LIST)(store.getState()).data.pages[0].items).toContainEqual(reservation);
});
