import type { Translations } from "../pt-BR";

export const assemblies: Translations["assemblies"] = {
  tab: "Assemblies",
  next: "Assembly on {{date}}, {{time}}",
  nextCutoff: "Group {{group}} · bids until {{date}} (Brasília\u00A0time)",
  title: "Group {{group}} · {{time}}",
  cutoff: "Bids until {{date}}",
  timeZone: "Brasília time",
  online: "Online",
  openLink: "Open link",
  placeBid: "Place a bid",
  viewBid: "View bid",
  quotaAction: "{{action}} · quota {{number}}",
  status: {
    scheduled: "Scheduled",
    held: "Held",
  },
  calendar: {
    previousMonth: "Previous month",
    nextMonth: "Next month",
    weekdayInitials: "S,M,T,W,T,F,S",
    today: "Today",
    assembly: "Assembly",
    cutoff: "Bid cutoff",
  },
  result: {
    draw_one: "Draw: quota {{numbers}}.",
    draw_other: "Draw: quotas {{numbers}}.",
    bid: "Bid: quota {{number}}, with {{percent}}.",
    noAwards: "No quota was awarded.",
    ownQuota: "Your quota {{number}} was awarded!",
    pending: "The result appears here as soon as it is published.",
  },
  month: {
    title: "In {{month}}",
    emptyTitle: "No assembly this month",
    emptyMessage: "Use the calendar's arrows to see other months.",
    viewNext: "View the next one, on {{date}}",
  },
  empty: {
    title: "No assembly scheduled",
    message: "Your groups' assemblies appear here as soon as the administrator sets the dates.",
  },
};
