import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { type ColorName, MIN_TOUCH_SIZE, radius, useColors } from "../theme";
import type { IconName } from "./Icon";
import { renderSpinner } from "./states/Spinner";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  containerColor?: ColorName;
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = "text",
  containerColor,
  isLoading,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <PaperIconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      containerColor={containerColor && colors[containerColor]}
      icon={isLoading ? renderSpinner : icon}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radius.pill },
});
