import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Installment, Quota } from "../../api";
import { Amount } from "../../components/Amount";
import { Avatar } from "../../components/Avatar";
import { ListRow } from "../../components/ListRow";
import { type StatusAppearance, StatusLabel } from "../../components/StatusBadge";
import { useFormatters } from "../../i18n/formatters";
import { countDaysBetween } from "../../lib/dates";

const APPEARANCES: Record<Installment["status"] | "next", StatusAppearance> = {
  open: { icon: "calendar-blank-outline", tone: "neutral" },
  next: { icon: "clock-outline", tone: "primary" },
  overdue: { icon: "alert-circle", tone: "error" },
  paid: { icon: "check-circle", tone: "success" },
  anticipated: { icon: "fast-forward", tone: "success" },
};

interface InstallmentRowProps {
  installment: Installment;
  quota: Quota;
  today: string;
}

export const InstallmentRow = memo(function InstallmentRow({
  installment,
  quota,
  today,
}: InstallmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { seq, dueDate, paidAt } = installment;
  const status = installment.status === "open" && seq === quota.nextInstallment?.seq ? "next" : installment.status;

  function getSubtitle(): string {
    if (paidAt !== null) {
      return t("statement.installments.paidOn", { date: formatDate(paidAt) });
    }
    if (status === "overdue") {
      return t("common.daysOverdue", { count: countDaysBetween(dueDate, today) });
    }
    if (status === "next") {
      return t("statement.installments.dueIn", { count: countDaysBetween(today, dueDate) });
    }
    return t("statement.installments.position", { seq, total: quota.plan.termMonths });
  }

  return (
    <View accessible>
      <ListRow
        leading={<Avatar label={String(seq)} tone={APPEARANCES[status].tone} isDecorative={false} />}
        title={formatDate(dueDate, "medium")}
        subtitle={getSubtitle()}
        trailing={
          <>
            <Amount cents={installment.amount} />
            <StatusLabel label={t(`statement.installments.status.${status}`)} {...APPEARANCES[status]} />
          </>
        }
      />
    </View>
  );
});
