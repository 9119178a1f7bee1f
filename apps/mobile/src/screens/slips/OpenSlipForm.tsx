import { memo, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { sumItems, useItemDescription } from "./lineItems";
import { SlipForm, SlipTotal, type SlipTypeFormProps } from "./SlipForm";
import { useSlipDraft } from "./useSlipDraft";
import type { LineItem } from "../../api";
import { Amount } from "../../components/Amount";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { SelectionRow } from "../../components/SelectionRow";
import { spacing } from "../../theme";

/** The overdue installments or, without any, the next one. */
function getDefaultInstallmentIds(items: LineItem[]): string[] {
  const overdueItems = items.filter((item) => item.daysOverdue > 0);
  return (overdueItems.length > 0 ? overdueItems : items).map((item) => item.installmentId);
}

interface InstallmentOptionProps {
  item: LineItem;
  isSelected: boolean;
  onToggle(installmentId: string): void;
}

const InstallmentOption = memo(function InstallmentOption({
  item,
  isSelected,
  onToggle,
}: InstallmentOptionProps): ReactNode {
  const { t } = useTranslation();
  const describeItem = useItemDescription();
  return (
    <>
      <Divider bold />
      <SelectionRow
        role="checkbox"
        isSelected={isSelected}
        title={t("slips.installment", { seq: item.seq })}
        subtitle={describeItem(item)}
        trailing={<Amount cents={item.total} color={item.daysOverdue > 0 ? "error" : "text"} />}
        onPress={() => onToggle(item.installmentId)}
      />
    </>
  );
});

function ChargeTotals({ items }: { items: LineItem[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow
        label={t("common.installmentCount", { count: items.length })}
        value={<Amount cents={sumItems(items, "amount")} />}
      />
      <DetailRow label={t("slips.breakdown.fee")} value={<Amount cents={sumItems(items, "fee")} color="error" />} />
      <DetailRow
        label={t("slips.breakdown.interest")}
        value={<Amount cents={sumItems(items, "interest")} color="error" />}
      />
    </Card>
  );
}

export function OpenSlipForm({ quota, fullQuote: { items } }: SlipTypeFormProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(() => getDefaultInstallmentIds(items));
  const toggleInstallment = useCallback((toggledId: string) => {
    setSelectedIds((ids) => (ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId]));
  }, []);

  const selectedItems = items.filter((item) => selectedIds.includes(item.installmentId));
  const installmentIds = selectedItems.map((item) => item.installmentId);
  const totalCents = sumItems(selectedItems, "total");
  const draft = useSlipDraft(quota.id, installmentIds.length > 0 ? { type: "open", installmentIds } : null, totalCents);

  const summary = (
    <Card>
      <SlipTotal label={t("slips.open.total")} quota={quota} cents={totalCents} />
      <View style={styles.options}>
        {items.map((item) => (
          <InstallmentOption
            key={item.seq}
            item={item}
            isSelected={selectedItems.includes(item)}
            onToggle={toggleInstallment}
          />
        ))}
      </View>
    </Card>
  );

  return (
    <SlipForm draft={draft} summary={summary}>
      {selectedItems.some((item) => item.daysOverdue > 0) && <ChargeTotals items={selectedItems} />}
    </SlipForm>
  );
}

const styles = StyleSheet.create({
  options: { marginBottom: -spacing.md },
});
