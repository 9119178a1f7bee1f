import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import type { Bid, Quota } from "../../api";
import { Amount } from "../../components/Amount";
import { DetailRow } from "../../components/DetailRow";
import { Notice } from "../../components/Notice";
import { type StatusAppearance, StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { spacing } from "../../theme";

export const BID_APPEARANCES: Record<Bid["status"], StatusAppearance> = {
  submitted: { icon: "clock-outline", tone: "info" },
  cancelled: { icon: "close-circle", tone: "neutral" },
  winner: { icon: "trophy", tone: "success" },
  lost: { icon: "minus-circle", tone: "warning" },
};

/** Belongs in a `<Card>` or a `<Dialog>`. */
export function BidReceipt({ quota, bid }: { quota: Quota; bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const isAwaitingPayment = bid.status === "winner" && bid.paidAt === null && quota.status === "contemplated";

  return (
    <>
      <View accessible style={styles.figure}>
        <StatusBadge label={t(`bids.status.${bid.status}`)} {...BID_APPEARANCES[bid.status]} />
        <Text variant="display">{formatPercent(bid.percent)}</Text>
        <Amount variant="barTitle" color="primary" cents={bid.valueCents} />
      </View>
      {isAwaitingPayment && <Notice tone="success" icon="trophy-outline" text={t("bids.receipt.awaitingPayment")} />}
      <Divider bold />
      <DetailRow label={t("bids.details.protocol")} value={bid.protocolNumber} />
      <DetailRow
        label={t("bids.details.quota")}
        value={t("common.quotaLabel", { group: quota.groupCode, number: quota.number })}
      />
      <DetailRow label={t("bids.details.assembly")} value={formatDate(bid.assemblyDate, "dateAtTime")} />
      <DetailRow label={t("bids.details.submittedAt")} value={formatDate(bid.createdAt, "dateAtTime")} />
      {bid.cancelledAt !== null && (
        <DetailRow label={t("bids.details.cancelledAt")} value={formatDate(bid.cancelledAt, "dateAtTime")} />
      )}
      {bid.paidAt !== null && <DetailRow label={t("bids.details.paidAt")} value={formatDate(bid.paidAt)} />}
      <Text variant="caption" color="textSecondary">
        {t("bids.receipt.serverTime")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", gap: spacing.xs },
});
