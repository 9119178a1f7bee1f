import type { Assembly } from "../../api";
import { getCalendarDay, getMonthStart } from "../../lib/dates";

/** The days that the calendar marks for `assembly`. They can be in different months. */
export function listAssemblyDays(assembly: Assembly): string[] {
  return [getCalendarDay(assembly.bidCutoff), getCalendarDay(assembly.date)];
}

/** `assemblies` is sorted latest first. Returns the month's scheduled ones, earliest first, then its held ones. */
export function listMonthAssemblies(assemblies: Assembly[], monthStart: string): Assembly[] {
  const monthAssemblies = assemblies.filter((assembly) =>
    listAssemblyDays(assembly).some((day) => getMonthStart(day) === monthStart),
  );
  return [
    ...monthAssemblies.filter(({ status }) => status === "scheduled").reverse(),
    ...monthAssemblies.filter(({ status }) => status === "held"),
  ];
}
