import { executeSql } from "../support/database";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";

test("statement and quota sections", async ({ app, t }) => {
  await app.signIn("member");
  await app.captureScreen("statement", app.getText(t("statement.myQuotas")));
  await app.captureScreen("statement-end", app.getText(t("statement.totalPaid")));

  await app.openQuota("1042");
  await app.captureScreen("quota-installments", app.getText(t("statement.installments.status.next")));
  await app.pressControl(t("statement.sections.history"), "tab");
  await app.captureScreen("quota-history", app.getText(t("statement.history.hint")));
  await app.pressControl(t("statement.sections.plan"), "tab");
  await app.captureScreen("quota-plan", app.getText(t("statement.plan.total")));
});

test("quota statuses", async ({ app, t }) => {
  await app.signIn("member");
  await app.openQuota("2087");
  await app.captureScreen("quota-overdue", app.getControl(t("statement.installments.filters.all"), "radio"));
  await app.pressControl(t("common.back"));
  await app.openQuota("1107");
  await app.captureScreen("quota-contemplated", app.getText(t("statement.notices.contemplatedTitle")));
  await app.pressControl(t("common.back"));
  await app.openQuota("0930");
  await app.captureScreen("quota-paid-off", app.getText(t("statement.notices.paidOff")));
  await app.pressControl(t("statement.installments.filters.unpaid", { total: 0 }), "radio");
  await app.captureScreen("quota-nothing-to-pay", app.getText(t("statement.installments.noneUnpaid.message")));
});

test("bids of a cancelled quota", async ({ app, t }) => {
  await executeSql("UPDATE quotas SET status = 'cancelled' WHERE number = 117 AND status = 'active'");
  await app.signIn("member");
  await app.openQuota("1042");
  await app.captureScreen("quota-cancelled-with-bids", app.getText(t("bids.list.title")));
  await app.pressControl(new RegExp(t("bids.list.title")));
  await app.captureScreen("bid-history", app.getText(t("bids.status.lost")));
});

test("large amounts and a cancelled quota", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.chooseProfile("member");
  await app.captureScreen("statement-large-amounts", app.getText(t("statement.myQuotas")));
  await app.openQuota("3015");
  await app.captureScreen("quota-large-amounts", app.getText(t("statement.notices.underReviewTitle")));
  await app.pressControl(t("statement.sections.history"), "tab");
  await app.captureScreen("quota-history-large-amounts", app.getText(t("statement.history.hint")));
  await app.pressControl(t("statement.actions.payOff"));
  await app.captureScreen("slip-form-large-amounts", app.getText(t("slips.breakdown.fee")));
  await app.getText(t("slips.generate.submit", { amount: "R$" })).click();
  await app.captureScreen("slip-issued-large-amounts", app.getControl(t("slips.detail.copy")));
  await app.pressControl(t("common.close"));
  await app.pressControl(t("common.back"));
  await app.openQuota("1107");
  await app.captureScreen("quota-cancelled", app.getText(t("statement.notices.cancelledTitle")));
});

test("member without quotas", async ({ app, t }) => {
  await app.signIn("memberWithoutQuotas");
  await app.captureScreen("statement-empty", app.getText(t("statement.empty.title")));
  await app.pressControl(t("slips.tab"), "tab");
  await app.captureScreen("slip-list-empty", app.getText(t("slips.list.emptyTitles.all")));
});

test("offline statement", async ({ app, t }) => {
  await app.signIn("member");
  await app.openQuota("2087");
  await app.getText(t("statement.installments.status.next")).waitFor();
  await app.setOffline(true);
  await app.captureScreen("quota-offline", app.getText(t("statement.offlineReason")));
  await app.pressControl(t("common.back"));
  await app.captureScreen("statement-offline", app.getText(t("slips.offlineReason")));

  await app.failRequests("/quotas");
  await app.setOffline(false);
  await app.captureScreen("statement-refresh-failed", app.getText(t("common.refreshFailed")));
});

test("loading, timeout, error and crash", async ({ app, page, t }) => {
  await app.stallRequests("/quotas");
  await app.signIn("member");
  await app.captureScreen("statement-loading", app.getText(t("common.greeting", { name: "Marina" })));
  await app.captureScreen("statement-timeout", app.getText(t("errors.timeout")));
  await app.failRequests("/quotas");
  await page.reload();
  await app.captureScreen("statement-error", app.getText(t("errors.internal_error")));
  await page.route(`${API_URL}/quotas`, (route) => route.fulfill({ json: {} }));
  await app.pressControl(t("common.retry"));
  await app.captureScreen("crash", app.getText(t("common.crash.message")));
});
