import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { type StatusAppearance, StatusBadge } from "./StatusBadge";
import { Text } from "./Text";

interface StatusHeadlineProps extends StatusAppearance {
  label: string;
  title: string;
  message: string;
}

/** The top of a screen that reports a request's status: a badge, what it means and what to do next. */
export function StatusHeadline({ title, message, ...badgeProps }: StatusHeadlineProps): ReactNode {
  return (
    <View style={styles.headline}>
      <StatusBadge {...badgeProps} />
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: spacing.sm, padding: spacing.sm },
});
