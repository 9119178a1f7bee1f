import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CalendarProps } from "react-native-calendars";

import type { Assembly } from "../../api";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useFormatters } from "../../i18n/formatters";
import { getCalendarDay, getToday } from "../../lib/dates";
import { MIN_TOUCH_SIZE, radius, useColors } from "../../theme";

const ROW_HEIGHT = 42;

type MarkedDates = NonNullable<CalendarProps["markedDates"]>;
type CalendarDayProps = ComponentProps<NonNullable<CalendarProps["dayComponent"]>>;

/** A day with several events names them all and takes the colours of the one marked last. */
export function useMarkedDates(assemblies: Assembly[]): MarkedDates {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const colors = useColors();
  const markedDates: MarkedDates = {};

  function markDay(value: string, label: string, marking: MarkedDates[string]): void {
    const day = getCalendarDay(value);
    const accessibilityLabel = `${markedDates[day]?.accessibilityLabel ?? formatDate(day, "weekday")}, ${label}`;
    markedDates[day] = { ...markedDates[day], ...marking, accessibilityLabel };
  }

  const markings = {
    cutoff: { marked: true, color: colors.warningContainer, textColor: colors.warning },
    held: { marked: true, color: colors.primaryContainer, textColor: colors.primary },
    scheduled: { marked: true, color: colors.primary, textColor: colors.onPrimary },
  };
  markDay(getToday(), t("assemblies.calendar.today"), { today: true });
  assemblies.forEach(({ bidCutoff }) => markDay(bidCutoff, t("assemblies.calendar.cutoff"), markings.cutoff));
  assemblies.forEach(({ date, status }) => markDay(date, t("assemblies.calendar.assembly"), markings[status]));
  return markedDates;
}

/** Only a day with an event is a button. */
export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactNode {
  const colors = useColors();
  const { marked, today, color = colors.surface, textColor = colors.text, accessibilityLabel } = marking;

  const circle = (
    <View style={[styles.circle, { backgroundColor: color, borderColor: today ? colors.text : color }]}>
      <Text variant={marked || today ? "bodyStrong" : "body"} maxFontSizeMultiplier={1.3} style={{ color: textColor }}>
        {date?.day}
      </Text>
    </View>
  );

  if (!marked) {
    return <View style={styles.cell}>{circle}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={(MIN_TOUCH_SIZE - ROW_HEIGHT) / 2}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      {circle}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", height: ROW_HEIGHT },
  circle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
