import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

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
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  ...pressableProps
}: ListRowProps): ReactNode {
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
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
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
  trailing: { alignItems: "flex-end", maxWidth: "55%" },
});
