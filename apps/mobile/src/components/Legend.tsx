import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, radius, spacing, useColors } from "../theme";
import { Text } from "./Text";

/** Names the colours of a chart or a calendar. */
export function Legend({ items }: { items: { color: ColorName; label: string }[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {items.map(({ color, label }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.marker, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.lg },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  marker: { width: 8, height: 8, borderRadius: radius.pill },
});
