import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from "react";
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

/** The system's picker works in the device's time zone, which is also luxon's default. */
function buildPickerOptions({ value, maximumDate, onChange }: CalendarProps) {
  return {
    mode: "date" as const,
    value: DateTime.fromISO(value).toJSDate(),
    maximumDate: DateTime.fromISO(maximumDate).endOf("day").toJSDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(DateTime.fromJSDate(date).toISODate() ?? value),
  };
}

function IosCalendar(props: CalendarProps): ReactNode {
  const theme = useTheme();
  return (
    <DateTimePicker
      aria-label={props.label}
      display="inline"
      locale={props.language}
      themeVariant={theme.dark ? "dark" : "light"}
      accentColor={theme.colors.primary}
      {...buildPickerOptions(props)}
    />
  );
}

/** Opens the dialog once. `<DateTimePicker>` would open it on every render, which resets the date being chosen. */
function AndroidCalendar(props: CalendarProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    function confirmDate(date: string): void {
      props.onChange(date);
      props.onDismiss();
    }
    const options = buildPickerOptions({ ...props, onChange: confirmDate });
    DateTimePickerAndroid.open({ ...options, onDismiss: props.onDismiss });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

export const nativeDatePicker: DatePicker = { Calendar: Platform.OS === "android" ? AndroidCalendar : IosCalendar };
