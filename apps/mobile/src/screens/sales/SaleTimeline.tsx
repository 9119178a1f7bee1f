import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { ProportionBar } from "../../components/statement/ProportionBar";
import { Text } from "../../components/Text";
import { type ColorName, radius, spacing, useColors } from "../../theme";

export interface Milestone {
  state: "done" | "current" | "upcoming" | "failed";
  title: string;
  caption?: string;
  percent?: number;
}

const MARKERS: Record<Milestone["state"], { name: IconName; color: ColorName }> = {
  done: { name: "check-circle", color: "primary" },
  current: { name: "record-circle-outline", color: "primary" },
  upcoming: { name: "circle-outline", color: "outline" },
  failed: { name: "close-circle", color: "error" },
};

export function SaleTimeline({ milestones }: { milestones: Milestone[] }): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {milestones.map(({ state, title, caption, percent }, index) => {
        const hasNext = index < milestones.length - 1;
        return (
          <View key={title} accessible style={styles.milestone}>
            <View style={styles.track}>
              <Icon {...MARKERS[state]} />
              {hasNext && (
                <View style={[styles.line, { backgroundColor: state === "done" ? colors.primary : colors.divider }]} />
              )}
            </View>
            <View style={[styles.text, hasNext && styles.textAboveNext]}>
              <Text variant="bodyStrong" color={state === "upcoming" ? "textSecondary" : "text"}>
                {title}
              </Text>
              {caption !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {caption}
                </Text>
              )}
              {percent !== undefined && (
                <View style={styles.progress}>
                  <ProportionBar segments={[{ color: "primary", percent }]} />
                </View>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  milestone: { flexDirection: "row", gap: spacing.md },
  track: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: radius.pill },
  text: { flex: 1 },
  textAboveNext: { minHeight: 44, paddingBottom: spacing.lg },
  progress: { marginTop: spacing.sm },
});
