import type { Translations } from "../pt-BR";

export const portfolio: Translations["portfolio"] = {
  tab: "Portfolio",
  searchPlaceholder: "Name, CPF or quota",
  filters: {
    all: "All",
    overdue: "Overdue",
    contemplated: "Awarded",
  },
  sortBy: "Sort by",
  sorts: {
    overdue: "Overdue first",
    name: "Name",
    newest: "Most recent sale",
  },
  overdueAmount: "{{amount}} overdue",
  clientStatement: "Client's statement",
  soldQuotas: "Quotas that you sold",
  empty: {
    all: {
      title: "Your portfolio is empty",
      message: "Each client appears here once the sale is approved.",
    },
    overdue: {
      title: "Nobody is overdue",
      message: "All your clients are up to date.",
    },
    contemplated: {
      title: "No awards yet",
      message: "Clients awarded by draw or bid appear here.",
    },
  },
  noResults: {
    title: "No clients found",
    message: "Nothing matches “{{search}}”. Check the name, the CPF or the quota number.",
  },
};
