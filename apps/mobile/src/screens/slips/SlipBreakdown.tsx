import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { useItemDescription } from "./lineItems";
import type { LineItem, SlipQuote } from "../../api";
import { Amount } from "../../components/Amount";
import { DetailRow } from "../../components/DetailRow";
import { ListRow } from "../../components/ListRow";
import { TextLink } from "../../components/TextLink";
import { spacing } from "../../theme";

function ChargesPerInstallment({ items }: { items: LineItem[] }): ReactNode {
  const { t } = useTranslation();
  const describeItem = useItemDescription();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <TextLink
        label={t(isExpanded ? "slips.breakdown.hideCharges" : "slips.breakdown.showCharges")}
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.charges}>
          {items.map((item) => (
            <View key={item.seq} accessible>
              <Divider bold />
              <ListRow
                title={t("slips.installment", { seq: item.seq })}
                subtitle={describeItem(item)}
                trailing={<Amount cents={item.fee + item.interest} color="error" />}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

interface SlipBreakdownProps extends Pick<SlipQuote, "breakdown" | "items"> {
  /** Adds a subtotal of the installments before the late charges. */
  subtotalLabel?: string;
}

/** What a slip's amount is made of, inside a `<Card>`. */
export function SlipBreakdown({ breakdown, items, subtotalLabel }: SlipBreakdownProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {breakdown.upcomingCount > 0 && (
        <DetailRow
          label={t("slips.breakdown.upcoming", { count: breakdown.upcomingCount })}
          value={<Amount cents={breakdown.upcomingAmount} />}
        />
      )}
      {breakdown.overdueCount === 0 ? (
        <DetailRow label={t("slips.breakdown.lateCharges")} value={<Amount cents={0} />} />
      ) : (
        <>
          <DetailRow
            label={t("slips.breakdown.overdue", { count: breakdown.overdueCount })}
            value={<Amount cents={breakdown.overdueAmount} />}
          />
          {subtotalLabel !== undefined && (
            <DetailRow isEmphasized label={subtotalLabel} value={<Amount cents={breakdown.principal} />} />
          )}
          <Divider bold />
          <DetailRow label={t("slips.breakdown.fee")} value={<Amount cents={breakdown.fee} color="error" />} />
          <DetailRow
            label={t("slips.breakdown.interest")}
            value={<Amount cents={breakdown.interest} color="error" />}
          />
          <ChargesPerInstallment items={items.filter((item) => item.daysOverdue > 0)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  charges: { marginBottom: -spacing.md },
});
