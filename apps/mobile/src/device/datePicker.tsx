import DateTimePicker from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import type { ComponentType, ReactNode } from "react";
import { Platform } from "react-native";
import { useTheme } from "react-native-paper";

/** Dates are calendar days, such as "2027-01-15". */
export interface CalendarProps {
  label: string;
  language: string;
  value: string;
  maximumDate: string;
  onChange(date: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** While mounted, it is an inline calendar on iOS and a dialog on Android. */
  Calendar: ComponentType<CalendarProps>;
}

function NativeCalendar({ label, language, value, maximumDate, onChange, onDismiss }: CalendarProps): ReactNode {
  const theme = useTheme();

  function selectDate(date: Date): void {
    onChange(DateTime.fromJSDate(date).toISODate() ?? value);
    // Android's dialog has closed by now. The iOS calendar also reports a change of month, so it stays open.
    if (Platform.OS === "android") {
      onDismiss();
    }
  }

  // The system's picker works in the device's time zone, which is also luxon's default.
  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display="inline"
      locale={language}
      themeVariant={theme.dark ? "dark" : "light"}
      accentColor={theme.colors.primary}
      value={DateTime.fromISO(value).toJSDate()}
      maximumDate={DateTime.fromISO(maximumDate).endOf("day").toJSDate()}
      onValueChange={(_event, date) => selectDate(date)}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDatePicker: DatePicker = { Calendar: NativeCalendar };
