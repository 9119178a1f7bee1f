import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import type { Quota } from "../../api";
import { useFormatters } from "../../i18n/formatters";
import { spacing } from "../../theme";
import { Amount } from "../Amount";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { ProportionBar } from "./ProportionBar";
import { QuotaStatusBadge } from "./QuotaStatusBadge";

function QuotaSummary({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatPercent } = useFormatters();
  const isOverdue = quota.overdueCount > 0;
  const next = quota.nextInstallment;

  return (
    <>
      <View>
        <View style={styles.spread}>
          <Text variant="caption" color="textSecondary">
            {t("common.quotaLabel", { group: quota.groupCode, number: quota.number })}
          </Text>
          <QuotaStatusBadge status={isOverdue ? "overdue" : quota.status} />
        </View>
        <Text variant="heading">
          {t("statement.card.creditValue", { amount: formatCurrency(quota.plan.creditValue) })}
        </Text>
      </View>
      <ProportionBar
        segments={[
          { color: quota.status === "cancelled" ? "outline" : "primary", percent: Number(quota.percentPaid) },
          { color: "error", percent: Number(quota.percentOverdue) },
        ]}
      />
      <View style={styles.spread}>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{formatPercent(quota.percentPaid)}</Text> {t("statement.paidSuffix")}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isOverdue && next
            ? t("statement.card.nextSummary", {
                date: formatDate(next.dueDate, "dayMonth"),
                amount: formatCurrency(next.amount),
              })
            : t("statement.card.paidCount", { paid: quota.paidCount, total: quota.plan.termMonths })}
        </Text>
      </View>
      {quota.contemplatedAt !== null && (
        <Text variant="captionStrong" color="warning">
          {t("statement.statusLine.contemplated", { date: formatDate(quota.contemplatedAt) })}
        </Text>
      )}
      {quota.paymentUnderReview > 0 && (
        <Text variant="captionStrong" color="info">
          {t("statement.card.paymentUnderReview", { amount: formatCurrency(quota.paymentUnderReview) })}
        </Text>
      )}
      <Divider bold style={styles.divider} />
    </>
  );
}

function NextPayment({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getFigure(): { label: string; cents: number } {
    if (quota.overdueCount > 0) {
      return { label: t("statement.card.overdue", { count: quota.overdueCount }), cents: quota.overdueTotal };
    }
    if (quota.nextInstallment) {
      const date = formatDate(quota.nextInstallment.dueDate, "dayMonth");
      return { label: t("statement.card.next", { date }), cents: quota.nextInstallment.amount };
    }
    return { label: t("statement.totalPaid"), cents: quota.paidAmount };
  }

  const { label, cents } = getFigure();
  return (
    <View style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount cents={cents} color={quota.overdueCount > 0 ? "error" : "text"} />
    </View>
  );
}

interface QuotaCardProps {
  quota: Quota;
  onPress(): void;
  /** A button beside the amount due. */
  action?: ReactNode;
}

export function QuotaCard({ quota, onPress, action }: QuotaCardProps): ReactNode {
  const footer = (
    <View style={styles.footer}>
      <NextPayment quota={quota} />
      {action || <Icon name="chevron-right" />}
    </View>
  );

  // Screen readers cannot reach a button inside another, so a footer with an action stays outside the pressable area.
  return (
    <Card style={styles.stack}>
      <Touchable onPress={onPress} style={styles.stack}>
        <QuotaSummary quota={quota} />
        {!action && footer}
      </Touchable>
      {action && footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  divider: { marginVertical: spacing.xs },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  figure: { flex: 1 },
});
