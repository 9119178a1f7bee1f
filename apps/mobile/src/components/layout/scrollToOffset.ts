import type { ComponentRef, RefObject } from "react";
import { AccessibilityInfo, type ScrollView } from "react-native";

/** Animates the scroll, unless the system's reduced motion setting is on. */
export async function scrollToOffset(
  scrollView: RefObject<ComponentRef<typeof ScrollView> | null>,
  offset: { x?: number; y?: number },
): Promise<void> {
  const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
  scrollView.current?.scrollTo({ ...offset, animated: !isMotionReduced });
}
