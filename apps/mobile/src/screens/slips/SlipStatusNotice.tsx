import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Slip } from "../../api";
import { Notice } from "../../components/Notice";

/** Why a slip can no longer be paid. */
export function SlipStatusNotice({ slip }: { slip: Slip }): ReactNode {
  const { t } = useTranslation();

  if (slip.status === "paid") {
    return <Notice tone="success" icon="check-circle-outline" text={t("slips.detail.paid")} />;
  }
  if (slip.cancelReason === null) {
    return <Notice tone="warning" icon="clock-alert-outline" text={t("slips.detail.expired")} />;
  }
  return (
    <Notice
      tone={slip.cancelReason === "bank_rejected" ? "error" : "neutral"}
      icon="close-circle-outline"
      text={t(`slips.detail.cancelReasons.${slip.cancelReason}`, { reason: slip.bankRejection })}
    />
  );
}
