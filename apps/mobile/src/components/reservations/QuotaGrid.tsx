import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useQuotaLabels } from "./useQuotaLabels";
import type { QuotaReference } from "../../api";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useColors } from "../../theme";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type CellState = "selected" | "selectable" | "disabled";

const CELL_COLORS: Record<CellState, Record<"background" | "border" | "text", ColorName>> = {
  selected: { background: "primary", border: "primary", text: "onPrimary" },
  selectable: { background: "surface", border: "divider", text: "text" },
  disabled: { background: "neutralContainer", border: "neutralContainer", text: "textSecondary" },
};

interface QuotaGridProps {
  quotas: QuotaReference[];
  selectedQuotas: QuotaReference[];
  canSelect(quota: QuotaReference): boolean;
  /** Receives the selection in the order of the quotas' numbers. */
  onChange(selectedQuotas: QuotaReference[]): void;
}

export function QuotaGrid({ quotas, selectedQuotas, canSelect, onChange }: QuotaGridProps): ReactNode {
  const colors = useColors();
  const { formatQuotas } = useQuotaLabels();
  const width = useIsNarrowWindow() ? "25%" : "20%";

  function getCellState(quota: QuotaReference): CellState {
    if (selectedQuotas.some(({ id }) => id === quota.id)) {
      return "selected";
    }
    return canSelect(quota) ? "selectable" : "disabled";
  }

  function toggleQuota(quota: QuotaReference): void {
    const otherQuotas = selectedQuotas.filter(({ id }) => id !== quota.id);
    const selection = getCellState(quota) === "selected" ? otherQuotas : [...otherQuotas, quota];
    onChange(selection.sort((first, second) => first.number - second.number));
  }

  return (
    <View style={styles.grid}>
      {quotas.map((quota) => {
        const state = getCellState(quota);
        const { background, border, text } = CELL_COLORS[state];
        return (
          <Touchable
            key={quota.id}
            role="checkbox"
            aria-label={formatQuotas([quota])}
            aria-checked={state === "selected"}
            disabled={state === "disabled"}
            onPress={() => toggleQuota(quota)}
            style={[styles.touchTarget, { width }]}
          >
            <View style={[styles.cell, { backgroundColor: colors[background], borderColor: colors[border] }]}>
              <Text variant="bodyStrong" color={text} maxFontSizeMultiplier={1.4}>
                {quota.number}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  touchTarget: { padding: spacing.xs },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
