import { buildQuotas, buildReservation } from "@cotalume/fakes/fixtures/reservations";

import { applyDraftChanges, buildDraft, calculateTotalCredit, listSellableQuotas } from "./localSale";

const reservation = buildReservation();
const { id: reservationId, expiresAt, group } = reservation;
const selection = { reservationId, expiresAt, group, quotas: buildQuotas([204]) };
const signedDraft = {
  ...buildDraft({ id: "sale-id", sellerId: "seller-id" }, selection),
  acceptedAt: "2027-01-08T14:30:00.000Z",
};

test("the total credit counts every quota", () => {
  const twoQuotas = { group: { plan: { creditValue: 80_000_00 } }, quotas: buildQuotas([204, 205]) };

  expect(calculateTotalCredit(twoQuotas)).toBe(160_000_00);
});

test.each([
  ["reservation", { reservationId: "other-reservation-id" }],
  ["quotas", { quotas: buildQuotas([204, 205]) }],
])("changing the %s withdraws the signature", (_name, changes) => {
  expect(applyDraftChanges(signedDraft, { selection: { ...selection, ...changes } }).acceptedAt).toBeNull();
});

test("a sold quota is not sellable", () => {
  const quotas = reservation.quotas.map((quota) => ({ ...quota, status: "sold" }));

  expect(listSellableQuotas({ ...reservation, quotas }, [])).toEqual([]);
});

test("a draft does not withhold its quota from a later reservation", () => {
  const laterReservation = { ...reservation, id: "later-reservation-id" };

  expect(listSellableQuotas(laterReservation, [signedDraft])).toEqual(reservation.quotas);
});
