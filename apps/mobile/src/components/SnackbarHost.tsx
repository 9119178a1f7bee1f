import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectIsLocked } from "../store/lockSlice";
import { selectSnackbar, snackbarDismissed } from "../store/snackbarSlice";
import { radius, spacing } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const SetAnchorHeightContext = createContext<(height: number) => void>(() => undefined);

/** Returns the `onLayout` of a bar at the bottom of the screen. The snackbar stays above it while the screen is focused. */
export function useSnackbarAnchor(): (event: LayoutChangeEvent) => void {
  const setAnchorHeight = use(SetAnchorHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setAnchorHeight(height);
    return () => setAnchorHeight(0);
  }, [isFocused, height, setAnchorHeight]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

function AnchoredSnackbar({ anchorHeight }: { anchorHeight: number }): ReactNode {
  const dispatch = useAppDispatch();
  const { text, kind, messageCount, isVisible } = useAppSelector(selectSnackbar);
  const isLocked = useAppSelector(selectIsLocked);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomInset = useSafeAreaInsets().bottom;
  // Paper adds the bottom inset, which both heights already include.
  const bottom = Math.max(0, anchorHeight - bottomInset) + Math.max(0, keyboardHeight - bottomInset);
  if (isLocked) {
    return null;
  }

  return (
    <Snackbar
      key={messageCount}
      visible={isVisible}
      duration={kind === "success" ? Snackbar.DURATION_SHORT : Snackbar.DURATION_MEDIUM}
      onDismiss={() => dispatch(snackbarDismissed())}
      pointerEvents="none"
      wrapperStyle={{ bottom }}
      style={styles.snackbar}
    >
      <View style={styles.content}>
        <Icon name={kind === "success" ? "check" : "alert-circle-outline"} color="background" />
        <Text color="background" style={styles.text}>
          {text}
        </Text>
      </View>
    </Snackbar>
  );
}

export function SnackbarHost({ children }: { children: ReactNode }): ReactNode {
  const [anchorHeight, setAnchorHeight] = useState(0);
  return (
    <SetAnchorHeightContext value={setAnchorHeight}>
      {children}
      <AnchoredSnackbar anchorHeight={anchorHeight} />
    </SetAnchorHeightContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.button },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
