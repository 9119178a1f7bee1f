import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Quota } from "../../api";
import { type StatusAppearance, StatusBadge } from "../StatusBadge";

type DisplayStatus = Quota["status"] | "overdue";

const APPEARANCES: Record<DisplayStatus, StatusAppearance> = {
  available: { icon: "circle-outline", tone: "neutral" },
  reserved: { icon: "bookmark", tone: "info" },
  sold: { icon: "clock-outline", tone: "info" },
  active: { icon: "check-circle", tone: "success" },
  contemplated: { icon: "star-four-points", tone: "warning" },
  paid_off: { icon: "check-decagram", tone: "primary" },
  cancelled: { icon: "close-circle", tone: "neutral" },
  overdue: { icon: "alert-circle", tone: "error" },
};

export function QuotaStatusBadge({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`statement.quotaStatus.${status}`)} {...APPEARANCES[status]} />;
}
