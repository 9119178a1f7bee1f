import type { ComponentProps, ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useBottomInset } from "./useBottomInset";
import { type Refresh, useRefreshControl } from "./useRefreshControl";
import { spacing } from "../../theme";

// Keeps the focused field and its error clear of the action bar that sits on the keyboard.
export const KEYBOARD_CLEARANCE = 128;

/** Stacks its children with the screen's side padding and the gap between cards. */
export function Content({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  return <View style={[styles.content, style]}>{children}</View>;
}

interface ScrollContentProps extends Pick<ComponentProps<typeof ScrollView>, "ref" | "onLayout"> {
  /** Spans the screen's width and scrolls with the content. */
  header?: ReactNode;
  onRefresh?: Refresh;
  children: ReactNode;
}

export function ScrollContent({ header, onRefresh, children, ...props }: ScrollContentProps): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.fill, { paddingBottom: bottomInset }]}
      {...props}
    >
      {header}
      <Content style={styles.fill}>{children}</Content>
    </ScrollView>
  );
}

/** Scrolling content with text fields. */
export function FormContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <Content>{children}</Content>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  fill: { flexGrow: 1 },
});
