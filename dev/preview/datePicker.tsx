import type { CalendarProps, DatePicker } from "@cotalume/mobile/src/device/datePicker";
import type { ReactNode } from "react";

function BrowserCalendar({ label, value, maximumDate, onChange }: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={value}
      min="2000-01-01"
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}

export const browserDatePicker: DatePicker = { Calendar: BrowserCalendar };
