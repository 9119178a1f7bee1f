import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps {
  value: number;
  max: number;
  onChange(value: number): void;
}

/** Chooses a count from 1 to `max`. */
export function Stepper({ value, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t("common.decrease")}
        color="primary"
        containerColor="primaryContainer"
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="display" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t("common.increase")}
        color="primary"
        containerColor="primaryContainer"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.lg },
  value: { minWidth: 72 },
});
