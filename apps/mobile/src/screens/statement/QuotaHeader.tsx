import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PaidRing } from "./PaidRing";
import type { Quota } from "../../api";
import { BrandHeader, HeaderFacts, HeaderFigure } from "../../components/layout/BrandHeader";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { spacing } from "../../theme";

function QuotaFacts({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatPercent } = useFormatters();
  const creditValue = { label: t("statement.creditValue"), value: formatCurrency(quota.plan.creditValue) };

  if (quota.status === "cancelled") {
    const paidCount = t("common.partOfTotal", { part: quota.paidCount, total: quota.plan.termMonths });
    return <HeaderFacts facts={[creditValue, { label: t("statement.plan.paidInstallments"), value: paidCount }]} />;
  }
  return (
    <HeaderFacts
      facts={[
        creditValue,
        { label: t("statement.paidAmount"), value: formatCurrency(quota.paidAmount) },
        {
          label: t("statement.quotaStatus.overdue"),
          value: formatPercent(quota.percentOverdue),
          color: quota.overdueCount > 0 ? "accent" : "onHeader",
        },
      ]}
    />
  );
}

export function QuotaHeader({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getStatusLine(): string {
    const status = t(`statement.quotaStatus.${quota.status}`);
    if (quota.contemplatedAt === null) {
      return quota.status === "cancelled" ? status : t("statement.statusLine.notContemplated", { status });
    }
    const date = formatDate(quota.contemplatedAt);
    return quota.status === "contemplated"
      ? t("statement.statusLine.contemplated", { date })
      : t("statement.statusLine.contemplatedEarlier", { status, date });
  }

  return (
    <BrandHeader>
      <View style={styles.summary}>
        <View style={styles.figure}>
          {quota.status === "cancelled" ? (
            <HeaderFigure label={t("statement.totalPaid")} cents={quota.paidAmount} />
          ) : (
            <HeaderFigure label={t("statement.outstandingBalance")} cents={quota.outstandingBalance} />
          )}
          <Text variant="caption" color="onHeaderSecondary">
            {getStatusLine()}
          </Text>
        </View>
        <PaidRing percentPaid={quota.percentPaid} />
      </View>
      <QuotaFacts quota={quota} />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  figure: { flex: 1 },
});
