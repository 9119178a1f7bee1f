import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Plan } from "../../api";
import { useFormatters } from "../../i18n/formatters";
import { Amount } from "../Amount";
import { DetailRow } from "../DetailRow";

/** The terms of one quota, inside a `<Card>`. */
export function PlanFacts({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <>
      <DetailRow label={t("statement.creditValue")} value={<Amount cents={plan.creditValue} />} />
      <DetailRow label={t("statement.plan.installment")} value={<Amount cents={plan.installment.amount} />} />
      <DetailRow label={t("statement.plan.term")} value={t("common.months", { count: plan.termMonths })} />
      <DetailRow label={t("statement.plan.adminFee")} value={formatPercent(plan.adminFeePct)} />
      <DetailRow label={t("statement.plan.reserveFund")} value={formatPercent(plan.reserveFundPct)} />
    </>
  );
}
