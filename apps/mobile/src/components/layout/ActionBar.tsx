import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset } from "./useBottomInset";
import { spacing, useColors } from "../../theme";
import { useSnackbarAnchor } from "../SnackbarHost";

/** Pins a screen's primary action above the home bar and the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const anchorSnackbar = useSnackbarAnchor();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: spacing.md + bottomInset,
  };

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View onLayout={anchorSnackbar} style={[styles.bar, barStyle]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg, borderTopWidth: 1 },
});
