import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, type TextVariant, type Tone, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

interface StatusProps extends StatusAppearance {
  label: string;
}

/** A status without a background, for the line under an amount. */
export function StatusLabel({
  icon,
  tone,
  label,
  variant = "caption",
}: StatusProps & { variant?: TextVariant }): ReactNode {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant={variant} color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge(props: StatusProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${props.tone}Container`] }]}>
      <StatusLabel variant="captionStrong" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  label: { flexShrink: 1 },
  badge: { maxWidth: "100%", paddingVertical: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radius.chip },
});
