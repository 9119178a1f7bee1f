import { executeSql } from "../support/database";
import { test } from "../support/fixtures";

test("assembly calendar", async ({ app, t }) => {
  await app.signIn("member");
  const nextAssemblyCard = app.getControl(new RegExp(t("assemblies.next", { date: ".*", time: "" })));
  await app.captureScreen("statement-next-assembly", nextAssemblyCard);
  await app.pressControl(t("assemblies.tab"), "tab");
  await app.captureScreen("assemblies", app.getText(t("assemblies.calendar.cutoff")));
  await app.pressControl(t("statement.tab"), "tab");
  await nextAssemblyCard.click();
  await app.captureScreen("assemblies-selected", app.getControl(t("assemblies.placeBid")));
  await app.pressControl(t("assemblies.calendar.previousMonth"));
  await app.captureScreen("assemblies-result", app.getText(t("assemblies.result.draw", { count: 1, numbers: "93" })));
  for (let index = 0; index < 4; index += 1) {
    await app.pressControl(t("assemblies.calendar.nextMonth"));
  }
  await app.captureScreen("assemblies-empty-month", app.getText(t("assemblies.month.emptyTitle")));
  await app.pressControl(new RegExp(t("assemblies.month.emptyTitle")));
  await app.setOffline(true);
  await app.captureScreen("assemblies-offline", app.getText(t("bids.offlineReason")));
});

test("awarded quota", async ({ app, t }) => {
  // The seeded assembly is three days old, which can be in the previous month.
  await executeSql("UPDATE assemblies SET date = UTC_TIMESTAMP() WHERE status = 'held' ORDER BY date DESC LIMIT 1");
  await app.signIn("memberWithBids");
  await app.captureScreen("statement-award", app.getText(t("statement.award.title")));
  await app.pressControl(t("assemblies.tab"), "tab");
  await app.captureScreen("assemblies-award", app.getText(t("assemblies.result.ownQuota", { number: 211 })));
});

test("no assemblies", async ({ app, t }) => {
  await app.signIn("memberWithoutQuotas");
  await app.pressControl(t("assemblies.tab"), "tab");
  await app.captureScreen("assemblies-empty", app.getText(t("assemblies.empty.title")));
});

test("assemblies loading and error", async ({ app, page, t }) => {
  await app.failRequests("/assemblies*");
  await app.signIn("member");
  await app.pressControl(t("assemblies.tab"), "tab");
  await app.captureScreen("assemblies-error", app.getText(t("errors.internal_error")));
  await app.stallRequests("/assemblies*");
  await app.pressControl(t("common.retry"));
  await app.captureScreen("assemblies-loading", page.getByLabel(t("common.loading")));
});
