import type { Translations } from "../pt-BR";

export const formats: Translations["formats"] = {
  monthNames: "January,February,March,April,May,June,July,August,September,October,November,December",
  weekdayNames: "Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday",
  firstDayOfMonth: "1",
  dates: {
    numeric: "{{day}}\u00A0{{shortMonth}}\u00A0{{year}}",
    dayMonth: "{{day}}\u00A0{{shortMonth}}",
    medium: "{{day}}\u00A0{{shortMonth}}\u00A0{{year}}",
    long: "{{day}}\u00A0{{month}}",
    weekday: "{{weekday}}, {{day}}\u00A0{{month}}",
    month: "{{month}}",
    shortMonth: "{{shortMonth}}",
    monthYear: "{{shortMonth}} {{year}}",
    longMonthYear: "{{month}} {{year}}",
    time: "{{time}}",
    todayAtTime: "today at {{time}}",
    yesterdayAtTime: "yesterday at {{time}}",
    onDayMonthAtTime: "on {{day}}\u00A0{{shortMonth}} at {{time}}",
    dayMonthAtTime: "{{day}}\u00A0{{shortMonth}} at {{time}}",
    dateAtTime: "{{day}}\u00A0{{shortMonth}}\u00A0{{year}} at {{time}}",
  },
  thousands: "R$\u00A0{{value}}k",
  millions: "R$\u00A0{{value}}M",
  list: "{{others}} and {{last}}",
  range: "{{first}} to {{last}}",
};
