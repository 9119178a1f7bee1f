import { DateTime } from "luxon";

// Brasília time has had no daylight saving since 2019. A fixed offset avoids Hermes's unreliable time zone support.
const BRASILIA_ZONE = "UTC-3";

/** A calendar day ("2027-01-15"), an ISO instant, or milliseconds since the epoch. */
export type DateValue = string | number;

/** An instant is converted to Brasília time; a calendar day keeps its date in every device time zone. */
export function parseDateTime(value: DateValue): DateTime {
  return typeof value === "number"
    ? DateTime.fromMillis(value, { zone: BRASILIA_ZONE })
    : DateTime.fromISO(value, { zone: BRASILIA_ZONE });
}

export function countDaysBetween(start: DateValue, end: DateValue): number {
  return parseDateTime(end).startOf("day").diff(parseDateTime(start).startOf("day"), "days").days;
}
