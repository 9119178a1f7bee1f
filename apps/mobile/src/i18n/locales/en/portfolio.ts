import type { Translations } from "../pt-BR";

export const portfolio: Translations["portfolio"] = {
  tab: "Portfolio",
  searchPlaceholder: "Name, CPF or quota",
  filters: {
    all: "All",
    overdue: "Overdue",
    contemplated: "Awarded",
  },
  viewAll: "View all clients",
  sortBy: "Sort by",
  sorts: {
    overdue: "Overdue first",
    name: "Name",
    newest: "Most recent sale",
  },
  overdueAmount: "{{amount}} overdue",
  clientStatement: "Client's statement",
  soldQuotas: "Quotas that you sold",
  call: "Call {{name}}",
  offlineReason: "Reconnect to send slips.",
  sendSlip: {
    action: "Send slip",
    title: "Send the slip?",
    coversNext: "The slip for the next installment goes to the client's registered e-mail.",
    coversOverdue: "The slip for the overdue installments and the next one goes to the client's registered e-mail.",
    reusesSlip: "If one is already awaiting payment, that one is sent.",
    confirm: "Send by e-mail",
    done_one: "Slip on its way to {{recipient}}",
    done_other: "{{count}} slips on their way to {{recipient}}",
  },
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
