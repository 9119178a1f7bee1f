import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Text } from "../Text";

interface HeadlineProps {
  badge: ReactNode;
  caption: string;
  /** The main figure or name. */
  children: ReactNode;
}

/** The centred top of a detail screen. */
export function Headline({ badge, caption, children }: HeadlineProps): ReactNode {
  return (
    <View accessible style={styles.headline}>
      <View style={styles.badge}>{badge}</View>
      {children}
      <Text color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.sm },
  badge: { marginBottom: spacing.xs },
});
