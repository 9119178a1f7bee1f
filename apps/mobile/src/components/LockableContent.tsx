import { createContext, type ReactNode, useEffect, useMemo } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Logo } from "./Logo";
import { SystemSheetOverlay } from "./SystemSheetOverlay";
import { useAppSelector } from "../store/hooks";
import { selectIsLocked, selectLock } from "../store/lockSlice";
import { useColors } from "../theme";

/** For dialogs, whose native windows lie above the lock screen and must hide themselves. */
export const LockContext = createContext({ isLocked: false, isHidden: false });

/**
 * Hides its children while the app is locked, and keeps them mounted so that their state survives.
 * They are also hidden in the background, or their last frame would show until the lock screen renders.
 */
export function LockableContent({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const isLocked = useAppSelector(selectIsLocked);
  const isHidden = useAppSelector(selectLock).backgroundedAt !== null || isLocked;
  const hasSystemSheet = useAppSelector(selectLock).systemSheetIds.length > 0;
  // Under a picker, iOS would dismiss the picker instead of the dialog, whose empty window would block every touch.
  const areDialogsLocked = isLocked && !hasSystemSheet;
  const lockState = useMemo(() => ({ isLocked: areDialogsLocked, isHidden }), [areDialogsLocked, isHidden]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <LockContext value={lockState}>
      {/* A collapsable view would be created on hiding, which would move the native screens to a new parent. */}
      <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {isHidden && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.header }]}>
          <Logo />
        </View>
      )}
      {isHidden && hasSystemSheet && <SystemSheetOverlay isLocked={isLocked} />}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  overlay: { alignItems: "center", justifyContent: "center" },
});
