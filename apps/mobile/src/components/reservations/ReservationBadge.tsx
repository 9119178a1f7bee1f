import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Reservation } from "../../api";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { type StatusAppearance, StatusBadge } from "../StatusBadge";

type EndedStatus = Exclude<Reservation["status"], "active">;

const WARNING_THRESHOLD_HOURS = 12;
const APPEARANCES: Record<EndedStatus, StatusAppearance> = {
  converted: { icon: "check-circle", tone: "success" },
  expired: { icon: "timer-off-outline", tone: "error" },
  released: { icon: "bookmark-off-outline", tone: "neutral" },
};

function EndedBadge({ status }: { status: EndedStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`reservations.status.${status}`)} {...APPEARANCES[status]} />;
}

function Countdown({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const remainingMinutes = Math.ceil((Date.parse(expiresAt) - useCurrentTime()) / 60_000);
  const hours = Math.floor(remainingMinutes / 60);
  const minutes = remainingMinutes % 60;

  if (remainingMinutes <= 0) {
    return <EndedBadge status="expired" />;
  }
  if (hours >= WARNING_THRESHOLD_HOURS) {
    return <StatusBadge icon="timer-sand" tone="neutral" label={t("reservations.countdown.hours", { hours })} />;
  }
  const label = t(`reservations.countdown.${hours > 0 ? "hoursAndMinutes" : "minutes"}`, { hours, minutes });
  return <StatusBadge icon="timer-sand" tone="warning" label={label} />;
}

/** The time that an active reservation has left, or how it ended. */
export function ReservationBadge({ reservation }: { reservation: Reservation }): ReactNode {
  const { status, expiresAt } = reservation;
  return status === "active" ? <Countdown expiresAt={expiresAt} /> : <EndedBadge status={status} />;
}
