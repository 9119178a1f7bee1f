import { DateTime } from "luxon";

// Brasília time has had no daylight saving since 2019. A fixed offset avoids Hermes's unreliable time zone support.
const BRASILIA_ZONE = "UTC-3";

/** A calendar day ("2027-01-15"), an ISO instant, or milliseconds since the epoch. */
export type DateValue = string | number;

/** Two calendar days, both included. */
export interface Period {
  startDate: string;
  endDate: string;
}

/** An instant is converted to Brasília time; a calendar day keeps its date in every device time zone. */
export function parseDateTime(value: DateValue): DateTime {
  return typeof value === "number"
    ? DateTime.fromMillis(value, { zone: BRASILIA_ZONE })
    : DateTime.fromISO(value, { zone: BRASILIA_ZONE });
}

export function countDaysBetween(start: DateValue, end: DateValue): number {
  return parseDateTime(end).startOf("day").diff(parseDateTime(start).startOf("day"), "days").days;
}

/** Returns the calendar day of `value` in Brasília, such as "2027-01-15". */
export function getCalendarDay(value: DateValue): string {
  return parseDateTime(value).toISODate() ?? "";
}

export function getToday(): string {
  return getCalendarDay(Date.now());
}

/** Returns the first calendar day of the month that is `monthOffset` months after that of `value`. */
export function getMonthStart(value: DateValue, monthOffset = 0): string {
  return getCalendarDay(parseDateTime(value).startOf("month").plus({ months: monthOffset }).toMillis());
}

/** Returns a calendar day. */
export function addDays(value: DateValue, days: number): string {
  return getCalendarDay(parseDateTime(value).plus({ days }).toMillis());
}
