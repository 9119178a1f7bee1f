export const home = {
  tab: "Início",
  creditSold: "Crédito vendido em {{month}}",
  activeReservations: "Reservas ativas",
  clients: "Clientes",
  viewAllReservations: "Ver as {{total}} reservas",
  noReservationsHint: "Reserve enquanto há sinal para vender mesmo sem internet.",
  refusedSale: "A venda para {{name}} voltou a ser rascunho.",
  viewSale: "Ver a venda",
};
