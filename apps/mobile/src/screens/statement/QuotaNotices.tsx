import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Quota } from "../../api";
import { Notice } from "../../components/Notice";
import { useFormatters } from "../../i18n/formatters";

export function QuotaNotices({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatDate } = useFormatters();

  return (
    <>
      {quota.overdueCount > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t("statement.notices.overdueTitle", { count: quota.overdueCount })}
          text={t("statement.notices.overdue", { amount: formatCurrency(quota.overdueTotal) })}
        />
      )}
      {quota.paymentUnderReview > 0 && (
        <Notice
          icon="progress-clock"
          title={t("statement.notices.underReviewTitle")}
          text={t("statement.notices.underReview", { amount: formatCurrency(quota.paymentUnderReview) })}
        />
      )}
      {quota.status === "contemplated" && (
        <Notice
          tone="warning"
          icon="star-four-points-outline"
          title={t("statement.notices.contemplatedTitle")}
          text={t("statement.notices.contemplated")}
        />
      )}
      {quota.status === "paid_off" && (
        <Notice
          tone="success"
          icon="check-decagram-outline"
          title={t("statement.notices.paidOffTitle", { date: formatDate(quota.endDate) })}
          text={t(quota.contemplatedAt ? "statement.notices.paidOff" : "statement.notices.paidOffInDraws")}
        />
      )}
      {quota.status === "cancelled" && (
        <Notice
          tone="neutral"
          icon="close-circle-outline"
          title={t("statement.notices.cancelledTitle")}
          text={t("statement.notices.cancelled")}
        />
      )}
    </>
  );
}
