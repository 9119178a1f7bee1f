import { type ComponentRef, type Ref, useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from "react-native";

import { spacing, useIsMotionReduced } from "../../theme";

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface ScrollIntoView {
  scrollProps: { ref: Ref<ComponentRef<typeof ScrollView>>; onLayout: LayoutHandler };
  onTargetLayout: LayoutHandler;
}

/** Scrolls just far enough to show the target view, each time that `trigger` becomes a new object. */
export function useScrollIntoView(trigger: object | undefined): ScrollIntoView {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useIsMotionReduced();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [target, setTarget] = useState<LayoutRectangle>();

  useEffect(() => {
    if (trigger && target && viewportHeight > 0) {
      const overflow = target.y + target.height + spacing.md - viewportHeight;
      ref.current?.scrollTo({ y: Math.max(0, Math.min(overflow, target.y)), animated: !isMotionReduced });
    }
  }, [trigger, target, viewportHeight, isMotionReduced]);

  return {
    scrollProps: { ref, onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height) },
    onTargetLayout: (event) => setTarget(event.nativeEvent.layout),
  };
}
