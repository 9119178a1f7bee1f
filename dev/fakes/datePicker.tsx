import type { CalendarProps, DatePicker } from "@cotalume/mobile/src/device/datePicker";
import type { ReactNode } from "react";
import { TextInput } from "react-native";

/** A test chooses a day by filling this field with its ISO date. */
function FakeCalendar({ label, value, onChange }: CalendarProps): ReactNode {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export const fakeDatePicker: DatePicker = { Calendar: FakeCalendar };
