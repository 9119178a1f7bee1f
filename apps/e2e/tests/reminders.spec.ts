import { parseDateTime } from "@cotalume/mobile/src/lib/dates";

import { executeSql, TODAY_SQL } from "../support/database";
import { expect, test } from "../support/fixtures";
import { launchFromNotification, setNotificationPermission, waitForNotification } from "../support/notifications";

const MINUTE_MS = 60_000;

test.beforeEach(({ page }) => setNotificationPermission(page, "granted"));

test("acceptance 10: opening the app schedules the reminder of a quota due in 3 days", async ({ app, page }) => {
  // The seed's due day is earlier when the month in which the group started lacks that day.
  await executeSql(
    `UPDATE installments SET due_date = ${TODAY_SQL} + INTERVAL 3 DAY WHERE DATEDIFF(due_date, ${TODAY_SQL}) BETWEEN 0 AND 3`,
  );
  const launchTime = Date.now();
  const fireAt = parseDateTime(launchTime).startOf("day").set({ hour: 9 }).toMillis();

  await app.signIn("member");

  const { triggerAt } = await waitForNotification(page, /^Grupo 1107/);
  // Before 09:00 in Brasília it fires at that time, and afterwards a minute after the sync.
  expect(triggerAt).toBeGreaterThanOrEqual(Math.max(fireAt, launchTime + MINUTE_MS));
  expect(triggerAt).toBeLessThanOrEqual(Math.max(fireAt, Date.now() + MINUTE_MS));
});

test("a due reminder opens its quota from a cold start", async ({ app, page }) => {
  await app.signIn("member");

  await launchFromNotification(page, await waitForNotification(page, /^Grupo 1107/));

  await expect(page.getByRole("heading", { name: /Grupo 1107/ })).toBeVisible();
});

test("an assembly reminder opens the calendar from a cold start", async ({ app, page }) => {
  await app.signIn("member");

  await launchFromNotification(page, await waitForNotification(page, /^Lances até/));

  await expect(page.getByRole("tab", { name: "Assembleias", selected: true })).toBeVisible();
});
