import { useTranslation } from "react-i18next";

import type { LineItem } from "../../api";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useFormatters } from "../../i18n/formatters";

export function sumItems(items: LineItem[], field: "amount" | "fee" | "interest" | "total"): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** Returns the function that describes an item's due date and, if it is overdue, its late charges. */
export function useItemDescription(): (item: LineItem) => string {
  const { t } = useTranslation();
  const { formatCurrency, formatDate } = useFormatters();
  const separator = useIsNarrowWindow() ? "\n" : " · ";

  return (item) => {
    if (item.daysOverdue === 0) {
      return t("slips.dueOn", { date: formatDate(item.dueDate) });
    }
    const delay = [formatDate(item.dueDate, "dayMonth"), t("common.daysOverdue", { count: item.daysOverdue })];
    const charges = [
      t("slips.breakdown.itemFee", { amount: formatCurrency(item.fee) }),
      t("slips.breakdown.itemInterest", { amount: formatCurrency(item.interest) }),
    ];
    return `${delay.join(separator)}\n${charges.join(separator)}`;
  };
}
