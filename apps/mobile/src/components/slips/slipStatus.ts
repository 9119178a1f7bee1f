import { useTranslation } from "react-i18next";

import type { SlipSummary } from "../../api";
import { useFormatters } from "../../i18n/formatters";
import type { StatusAppearance } from "../StatusBadge";

export const SLIP_APPEARANCES: Record<SlipSummary["status"], StatusAppearance> = {
  issued: { icon: "clock-outline", tone: "warning" },
  paid: { icon: "check-circle", tone: "success" },
  expired: { icon: "alert-circle", tone: "error" },
  cancelled: { icon: "close-circle", tone: "neutral" },
};

/** Returns the date that matters in the slip's status, as a phrase. */
export function useSlipDateText(slip: SlipSummary): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (slip.paidAt !== null) {
    return t("slips.paidOn", { date: formatDate(slip.paidAt) });
  }
  if (slip.status === "cancelled") {
    return t("slips.issuedOn", { date: formatDate(slip.issuedAt) });
  }
  return t(slip.status === "expired" ? "slips.expiredOn" : "slips.dueOn", { date: formatDate(slip.dueDate) });
}
