import { useTheme } from "react-native-paper";

import { type Colors, darkColors, lightColors } from "./colors";

export type { ColorName, Tone } from "./colors";
export { MIN_TOUCH_SIZE, radius, spacing } from "./metrics";
export { type TextVariant, typography } from "./typography";

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}

export function useIsMotionReduced(): boolean {
  return useTheme().animation.scale === 0;
}
