import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, radius, useColors } from "../../theme";

/** Decorative: the figures beside it carry the same information. */
export function ProportionBar({ segments }: { segments: { color: ColorName; percent: number }[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.neutralContainer }]}>
      {segments
        .filter((segment) => segment.percent > 0)
        .map(({ color, percent }) => (
          <View key={color} style={[styles.segment, { width: `${percent}%`, backgroundColor: colors[color] }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", gap: 2, height: 8, borderRadius: radius.pill, overflow: "hidden" },
  segment: { flexShrink: 1, minWidth: 4 },
});
