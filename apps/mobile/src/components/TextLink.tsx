import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, MIN_TOUCH_SIZE, spacing } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextLinkProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
}

/** A secondary action that lines up with the text around it. */
export function TextLink({ label, onPress, icon = "chevron-right", color = "primary" }: TextLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
});
