import type { Translations } from "../pt-BR";

export const home: Translations["home"] = {
  tab: "Home",
  creditSold: "Credit sold in {{month}}",
  activeReservations: "Active reservations",
  clients: "Clients",
  viewAllReservations: "View all {{total}} reservations",
  noReservationsHint: "Reserve while you have a signal, so that you can sell without one.",
  refusedSale: "The sale to {{name}} is a draft again.",
  viewSale: "View the sale",
};
