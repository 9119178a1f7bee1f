import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import type { Plan, Quota } from "../../api";
import { Amount } from "../../components/Amount";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { Content } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/SectionHeader";
import { InstallmentComposition } from "../../components/statement/InstallmentComposition";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";

function InstallmentCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  return (
    <Card>
      <SectionHeader title={t("statement.plan.composition")} />
      <InstallmentComposition installment={plan.installment} />
      <Divider bold />
      <DetailRow
        isEmphasized
        label={t("statement.plan.installment")}
        value={<Amount cents={plan.installment.amount} />}
      />
      {plan.lastInstallment !== plan.installment.amount && (
        <Text variant="caption" color="textSecondary">
          {t("statement.plan.lastInstallment", { amount: formatCurrency(plan.lastInstallment) })}
        </Text>
      )}
    </Card>
  );
}

function TermCard({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { termMonths } = quota.plan;
  return (
    <Card>
      <DetailRow label={t("statement.plan.term")} value={t("common.months", { count: termMonths })} />
      <DetailRow
        label={t("statement.plan.paidInstallments")}
        value={t("common.partOfTotal", { part: quota.paidCount, total: termMonths })}
      />
      {quota.bidCredit > 0 && (
        <DetailRow label={t("statement.plan.bidCredit")} value={<Amount cents={quota.bidCredit} />} />
      )}
      {quota.status !== "cancelled" && (
        <DetailRow label={t("statement.plan.endDate")} value={formatDate(quota.endDate)} />
      )}
    </Card>
  );
}

function TotalCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <Card>
      <DetailRow label={t("statement.creditValue")} value={<Amount cents={plan.total.commonFund} />} />
      <DetailRow
        label={`${t("statement.plan.adminFee")} (${formatPercent(plan.adminFeePct)})`}
        value={<Amount cents={plan.total.adminFee} />}
      />
      <DetailRow
        label={`${t("statement.plan.reserveFund")} (${formatPercent(plan.reserveFundPct)})`}
        value={<Amount cents={plan.total.reserveFund} />}
      />
      <Divider bold />
      <DetailRow isEmphasized label={t("statement.plan.total")} value={<Amount cents={plan.total.amount} />} />
    </Card>
  );
}

export function PlanSummary({ quota }: { quota: Quota }): ReactNode {
  return (
    <Content>
      <InstallmentCard plan={quota.plan} />
      <TermCard quota={quota} />
      <TotalCard plan={quota.plan} />
    </Content>
  );
}
