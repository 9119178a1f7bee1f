import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

export function SectionHeader({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
