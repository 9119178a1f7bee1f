import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AssemblyActions } from "./AssemblyActions";
import { AssemblyResult } from "./AssemblyResult";
import type { Assembly, Quota } from "../../api";
import { Card } from "../../components/Card";
import { type StatusAppearance, StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { getCalendarDay, getToday, parseDateTime } from "../../lib/dates";
import { radius, spacing, useColors } from "../../theme";

const BORDER_WIDTH = 2;
const APPEARANCES: Record<Assembly["status"], StatusAppearance> = {
  scheduled: { icon: "clock-outline", tone: "info" },
  held: { icon: "check-circle", tone: "success" },
};

function DateTile({ assembly }: { assembly: Assembly }): ReactNode {
  const { formatDate } = useFormatters();
  const colors = useColors();
  const tone = assembly.status === "scheduled" ? "primary" : "neutral";
  return (
    <View style={[styles.dateTile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="heading" color={tone}>
        {parseDateTime(assembly.date).day}
      </Text>
      <Text variant="captionStrong" color={tone}>
        {formatDate(assembly.date, "shortMonth")}
      </Text>
    </View>
  );
}

interface AssemblyCardProps {
  assembly: Assembly;
  /** The member's quotas in the assembly's group. */
  quotas: Quota[];
  isSelected: boolean;
}

export function AssemblyCard({ assembly, quotas, isSelected }: AssemblyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const colors = useColors();
  const isOver = assembly.status === "held" || getCalendarDay(assembly.date) < getToday();

  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}>
      <View accessible style={styles.summary}>
        <DateTile assembly={assembly} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong">
              {t("assemblies.title", { group: assembly.groupCode, time: formatDate(assembly.date, "time") })}
            </Text>
            <StatusBadge label={t(`assemblies.status.${assembly.status}`)} {...APPEARANCES[assembly.status]} />
          </View>
          <Text variant="caption" color="textSecondary">
            {assembly.onlineUrl === null ? assembly.location : t("assemblies.online")}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("assemblies.cutoff", { date: formatDate(assembly.bidCutoff, "dayMonthAtTime") })}
          </Text>
        </View>
      </View>
      {isOver ? (
        <AssemblyResult assembly={assembly} quotas={quotas} />
      ) : (
        <AssemblyActions assembly={assembly} quotas={quotas} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The actions can be empty, so they bring their own margin.
  card: { gap: 0, padding: spacing.lg - BORDER_WIDTH, borderWidth: BORDER_WIDTH },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  dateTile: { alignItems: "center", minWidth: 48, padding: spacing.sm, borderRadius: radius.field },
  text: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
