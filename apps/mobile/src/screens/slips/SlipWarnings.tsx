import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SlipPreview } from "../../api";
import { Notice } from "../../components/Notice";
import { useFormatters } from "../../i18n/formatters";

/** Everything that could make the member pay an installment twice. */
export function SlipWarnings({ preview }: { preview: SlipPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <>
      {preview.replacedSlips.map((slip) => (
        <Notice
          key={slip.id}
          tone="warning"
          icon="swap-horizontal"
          text={t("slips.warnings.replaces", { amount: formatCurrency(slip.amount) })}
          action={{
            label: t("slips.warnings.viewCurrent"),
            onPress: () => navigation.navigate("SlipDetail", { slipId: slip.id }),
          }}
        />
      ))}
      {preview.clearingSlips.map((slip) => (
        <Notice
          key={slip.id}
          tone="warning"
          icon="progress-clock"
          text={t("slips.warnings.clearing", {
            amount: formatCurrency(slip.amount),
            date: formatDate(slip.dueDate, "dayMonth"),
          })}
        />
      ))}
      {preview.isDirectDebitActive && (
        <Notice tone="warning" icon="bank-outline" text={t("slips.warnings.directDebit")} />
      )}
    </>
  );
}
