import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "../../theme";
import { Button } from "../Button";
import type { IconName } from "../Icon";
import { Text } from "../Text";
import { Illustration } from "./Illustration";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An illustration, the reason and the next step. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Text variant="title" align="center" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.xl },
  title: { marginTop: spacing.lg },
  action: { marginTop: spacing.lg, width: "100%", maxWidth: 272 },
});
