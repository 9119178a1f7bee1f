import { getCalendarDay } from "@cotalume/mobile/src/lib/dates";

import { executeSql } from "./database";

const NEXT_ASSEMBLY = `status = 'scheduled' AND group_id = (SELECT id FROM quota_groups WHERE code = ?) ORDER BY date LIMIT 1`;

/** Moves the bid cutoff of the group's next assembly into the past. */
export async function expireBidCutoff(groupCode: string): Promise<void> {
  await executeSql(`UPDATE assemblies SET bid_cutoff = UTC_TIMESTAMP() - INTERVAL 2 SECOND WHERE ${NEXT_ASSEMBLY}`, [
    groupCode,
  ]);
}

/** Moves the group's next assembly into the past and returns its day, by which commands name it. */
export async function startAssembly(groupCode: string): Promise<string> {
  await expireBidCutoff(groupCode);
  await executeSql(`UPDATE assemblies SET date = UTC_TIMESTAMP() WHERE ${NEXT_ASSEMBLY}`, [groupCode]);
  const [assembly] = await executeSql(`SELECT date FROM assemblies WHERE ${NEXT_ASSEMBLY}`, [groupCode]);
  return getCalendarDay(Number(assembly?.date));
}
