import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { announceText } from "../hooks/useAnnouncement";
import { spacing } from "../theme";

interface StepperProps {
  value: number;
  max: number;
  onChange(value: number): void;
}

/** Chooses a count from 1 to `max`. */
export function Stepper({ value, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();

  function changeValue(newValue: number): void {
    onChange(newValue);
    announceText(String(newValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t("common.decrease")}
        color="primary"
        containerColor="primaryContainer"
        disabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="display" align="center" accessibilityLiveRegion="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t("common.increase")}
        color="primary"
        containerColor="primaryContainer"
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.lg },
  value: { minWidth: 72 },
});
