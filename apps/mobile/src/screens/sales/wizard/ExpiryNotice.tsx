import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import { useCurrentTime } from "../../../hooks/useCurrentTime";

/** Warns without blocking the sale, because the device's clock can be wrong and the client's data is worth keeping. */
export function ExpiryNotice({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useCurrentTime() >= Date.parse(expiresAt);
  return (
    hasExpired && (
      <Notice
        tone="warning"
        icon="timer-off-outline"
        title={t("sales.reservation.expiredTitle")}
        text={t("sales.reservation.expired")}
      />
    )
  );
}
