import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { SlipBreakdown } from "./SlipBreakdown";
import { SlipForm, SlipTotal, type SlipTypeFormProps } from "./SlipForm";
import { useSlipDraft } from "./useSlipDraft";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";

export function BalanceSlipForm({ quota, fullQuote }: SlipTypeFormProps): ReactNode {
  const { t } = useTranslation();
  const draft = useSlipDraft(quota.id, { type: "balance" }, fullQuote.amount);

  const summary = (
    <Card>
      <SlipTotal label={t("slips.balance.total")} quota={quota} cents={fullQuote.amount} />
      <Divider bold />
      <SlipBreakdown
        breakdown={fullQuote.breakdown}
        items={fullQuote.items}
        subtotalLabel={t("statement.outstandingBalance")}
      />
    </Card>
  );

  return (
    <SlipForm draft={draft} summary={summary}>
      {quota.contemplatedAt === null && <Notice text={t("slips.balance.doesNotReleaseCredit")} />}
    </SlipForm>
  );
}
