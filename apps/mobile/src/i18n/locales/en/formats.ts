import type { Translations } from "../pt-BR";

export const formats: Translations["formats"] = {
  monthNames: "January,February,March,April,May,June,July,August,September,October,November,December",
  weekdayNames: "Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday",
  firstDayOfMonth: "1",
  dates: {
    numeric: "{{day}} {{shortMonth}} {{year}}",
    dayMonth: "{{day}} {{shortMonth}}",
    medium: "{{day}} {{shortMonth}} {{year}}",
    long: "{{day}} {{month}}",
    weekday: "{{weekday}}, {{day}} {{month}}",
    month: "{{month}}",
    shortMonth: "{{shortMonth}}",
    monthYear: "{{shortMonth}} {{year}}",
    longMonthYear: "{{month}} {{year}}",
    time: "{{time}}",
    todayAtTime: "today at {{time}}",
    yesterdayAtTime: "yesterday at {{time}}",
    onDayMonthAtTime: "on {{day}} {{shortMonth}} at {{time}}",
    dayMonthAtTime: "{{day}} {{shortMonth}} at {{time}}",
    dateAtTime: "{{day}} {{shortMonth}} {{year}} at {{time}}",
  },
  thousands: "R$\u00A0{{value}}k",
  millions: "R$\u00A0{{value}}M",
  list: "{{others}} and {{last}}",
  range: "{{first}} to {{last}}",
};
