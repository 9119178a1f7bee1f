import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
