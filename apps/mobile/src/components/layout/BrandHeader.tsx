import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { type ColorName, radius, spacing, useColors } from "../../theme";
import { HeadlineAmount } from "../Amount";
import { Text } from "../Text";

/** The dark panel at the top of a `<Screen tone="brand">`. */
export function BrandHeader({ children }: { children?: ReactNode }): ReactNode {
  const backgroundColor = useColors().header;
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.header, { backgroundColor }]}>
      <View style={[styles.overscrollArea, { backgroundColor, height, top: -height }]} />
      {children}
    </View>
  );
}

export function HeaderFigure({ label, cents }: { label: string; cents: number }): ReactNode {
  return (
    <View accessible>
      <Text color="onHeaderSecondary">{label}</Text>
      <HeadlineAmount cents={cents} color="onHeader" />
    </View>
  );
}

export function HeaderFacts({ facts }: { facts: { label: string; value: string; color?: ColorName }[] }): ReactNode {
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value, color = "onHeader" }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" color="onHeaderSecondary">
            {label}
          </Text>
          <Text variant="bodyStrong" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    marginBottom: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  overscrollArea: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.sm },
  fact: { flexGrow: 1 },
});
