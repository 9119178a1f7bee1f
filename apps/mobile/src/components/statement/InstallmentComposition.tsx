import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Plan } from "../../api";
import { type ColorName, radius, spacing, useColors } from "../../theme";
import { Amount } from "../Amount";
import { Text } from "../Text";
import { ProportionBar } from "./ProportionBar";

const PARTS = [
  { key: "commonFund", color: "primary" },
  { key: "adminFee", color: "accent" },
  { key: "reserveFund", color: "info" },
] as const satisfies { key: keyof Plan["installment"]; color: ColorName }[];

/** How an installment divides among the funds, inside a `<Card>`. */
export function InstallmentComposition({ installment }: Pick<Plan, "installment">): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <>
      <ProportionBar
        segments={PARTS.map(({ key, color }) => ({ color, percent: (100 * installment[key]) / installment.amount }))}
      />
      {PARTS.map(({ key, color }) => (
        <View key={key} accessible style={styles.part}>
          <View style={[styles.marker, { backgroundColor: colors[color] }]} />
          <Text color="textSecondary" style={styles.label}>
            {t(`statement.plan.${key}`)}
          </Text>
          <Amount cents={installment[key]} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  marker: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flex: 1 },
});
