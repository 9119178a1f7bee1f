import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function QuickAction({ icon, label, onPress, disabled }: QuickActionProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.action}>
      <IconTile icon={icon} size="large" tone={disabled ? "neutral" : "primary"} />
      <Text
        variant="captionStrong"
        color={disabled ? "textSecondary" : "text"}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickActions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", marginBottom: spacing.xs },
  action: { flex: 1, alignItems: "center", gap: spacing.sm },
});
