import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectIsLocked } from "../store/lockSlice";
import { selectSnackbar, snackbarDismissed } from "../store/snackbarSlice";
import { radius, spacing } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

// Clears the tab bar and a pinned action.
const BOTTOM_OFFSET = 76;

export function SnackbarHost(): ReactNode {
  const dispatch = useAppDispatch();
  const { text, kind, messageCount, isVisible } = useAppSelector(selectSnackbar);
  const isLocked = useAppSelector(selectIsLocked);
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
      wrapperStyle={styles.wrapper}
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

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.button },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
