import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import { type ColorName, spacing } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps extends Pick<AccessibilityProps, "role" | "aria-checked"> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Shown under the title and the subtitle. */
  footer?: ReactNode;
  /** Takes the place of `trailing`, or moves under the text in a narrow window. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** A pressable row has a chevron by default. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = "textSecondary",
  footer,
  badge,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  ...pressableProps
}: ListRowProps): ReactNode {
  const isBadgeUnderText = useIsNarrowWindow() && badge !== undefined;
  const trailingContent = isBadgeUnderText ? trailing : (badge ?? trailing);
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {footer}
        {isBadgeUnderText && <View style={styles.badge}>{badge}</View>}
      </View>
      {trailingContent && <View style={styles.trailing}>{trailingContent}</View>}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 56, paddingVertical: spacing.md },
  text: { flex: 1 },
  badge: { alignItems: "flex-start", marginTop: spacing.xs },
  trailing: { alignItems: "flex-end", maxWidth: "55%" },
});
