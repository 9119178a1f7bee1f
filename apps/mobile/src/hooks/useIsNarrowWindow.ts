import { useWindowDimensions } from "react-native";

const NARROW_WINDOW_WIDTH = 360;

/** True on a small phone or with large text, where a dense row gives its icon's space to the text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
