import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, LocaleConfig } from "react-native-calendars";

import { CalendarDay, useMarkedDates } from "./CalendarDay";
import type { Assembly } from "../../api";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Legend } from "../../components/Legend";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/formatters";
import { getMonthStart } from "../../lib/dates";
import { spacing } from "../../theme";

// The library reads its theme only on mount, so it holds nothing that changes with the appearance.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function WeekdayHeader(): ReactNode {
  const { t } = useTranslation();
  const initials = t("assemblies.calendar.weekdayInitials").split(",");
  return (
    <View aria-hidden style={styles.weekdays}>
      {initials.map((initial, index) => (
        <Text key={index} variant="caption" color="textSecondary" align="center" style={styles.flexible}>
          {initial}
        </Text>
      ))}
    </View>
  );
}

/** The library announces each month to screen readers, with the names of its global locale. */
function useCalendarLocale(): void {
  const { t, i18n } = useTranslation();
  useEffect(() => {
    const monthNames = t("formats.monthNames").split(",");
    LocaleConfig.locales[i18n.language] = { ...LocaleConfig.locales[""], monthNames };
    LocaleConfig.defaultLocale = i18n.language;
  }, [t, i18n.language]);
}

interface AssemblyCalendarProps {
  assemblies: Assembly[];
  monthStart: string;
  onChangeMonth(monthStart: string): void;
  onSelectDay(day: string): void;
}

export function AssemblyCalendar({
  assemblies,
  monthStart,
  onChangeMonth,
  onSelectDay,
}: AssemblyCalendarProps): ReactNode {
  const { t } = useTranslation();
  const monthName = useFormatters().formatDate(monthStart, "longMonthYear");
  const markedDates = useMarkedDates(assemblies);
  useCalendarLocale();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t("assemblies.calendar.previousMonth")}
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <Text variant="heading" role="heading" align="center" style={styles.flexible}>
          {monthName.charAt(0).toUpperCase() + monthName.slice(1)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t("assemblies.calendar.nextMonth")}
          onPress={() => onChangeMonth(getMonthStart(monthStart, 1))}
        />
      </View>
      <Calendar
        initialDate={monthStart}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelectDay(dateString)}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        hideExtraDays
        disableMonthChange
      />
      <Legend
        items={[
          { color: "primary", label: t("assemblies.calendar.assembly") },
          { color: "accent", label: t("assemblies.calendar.cutoff") },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  flexible: { flex: 1 },
  weekdays: { flexDirection: "row", paddingBottom: spacing.xs },
});
