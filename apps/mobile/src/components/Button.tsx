import { Children, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { MIN_TOUCH_SIZE, radius, spacing, typography, useColors } from "../theme";
import { type IconName, renderIcon } from "./Icon";
import { renderSpinner } from "./states/Spinner";

const PAPER_MODES = { primary: "contained", danger: "contained", tonal: "contained-tonal", text: "text" } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof PAPER_MODES;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const dangerColors = variant === "danger" && { buttonColor: colors.error, textColor: colors.errorContainer };

  return (
    <PaperButton
      mode={PAPER_MODES[variant]}
      icon={isLoading ? renderSpinner : icon && (({ color }) => renderIcon(icon, 20, color))}
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.2}
      style={[styles.button, style]}
      contentStyle={size === "small" ? styles.smallContent : styles.content}
      labelStyle={size === "small" ? typography.bodyStrong : typography.heading}
      {...dangerColors}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.button },
  content: { minHeight: 52, marginHorizontal: -spacing.md },
  smallContent: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: -spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  rowItem: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
