import type { TFunction } from "i18next";

import type { AppDriver } from "../support/AppDriver";
import { expireBidCutoff } from "../support/assemblies";
import { executeSql } from "../support/database";
import { test } from "../support/fixtures";

async function openOffer(app: AppDriver, t: TFunction, groupCode = "1042"): Promise<void> {
  await app.signIn("member");
  await app.openQuota(groupCode);
  await app.pressControl(new RegExp(`^(${t("statement.actions.bid")}|${t("bids.historyTitle")})$`));
}

test("bid form, receipt and cancellation", async ({ app, t }) => {
  await openOffer(app, t);
  const field = app.getField(t("bids.form.label"));
  await app.captureScreen("bid-form-empty", field);
  await field.fill("75");
  await field.blur();
  await app.captureScreen("bid-form-error", field);
  await app.pressControl("25%", "radio");
  await app.captureScreen("bid-form", field);
  await app.captureScreen("bid-list", app.getControl(new RegExp(t("bids.status.cancelled"))));
  await app.pressControl(t("bids.form.review"));
  await app.captureScreen("bid-confirmation", app.getText(t("bids.confirmation.title")));
  await app.pressControl(new RegExp(t("bids.confirmation.submit", { percent: "" })));
  await app.captureScreen("bid-receipt", app.getText(t("bids.details.protocol")));
  await app.pressControl(t("bids.cancellation.action"));
  await app.captureScreen("bid-cancellation", app.getControl(t("bids.cancellation.keep")));
  await expireBidCutoff("1042");
  await app.pressControl(t("bids.cancellation.confirm"));
  await app.captureScreen("bid-cancellation-refused", app.getText(t("bids.receipt.cutoffPassed")));
  await app.pressControl(new RegExp(t("bids.status.cancelled")));
  await app.captureScreen("bid-receipt-cancelled", app.getText(t("bids.receipt.title")));
});

test("bid form without history, offline", async ({ app, t }) => {
  await executeSql("UPDATE assemblies SET awards = '[]'");
  await openOffer(app, t);
  await app.captureScreen("bid-form-no-history", app.getText(t("bids.chart.emptyMessage")));
  await app.setOffline(true);
  await app.captureScreen("bid-offline", app.getText(t("bids.offlineReason")));
});

test("winning bid", async ({ app, t }) => {
  await openOffer(app, t, "1107");
  await app.captureScreen("bid-winner", app.getText(t("bids.receipt.awaitingPayment")));
});

const BLOCKED_OFFERS = [
  { reason: "bid_quota_overdue", groupCode: "2087", prepareData: () => Promise.resolve() },
  { reason: "bid_quota_not_active", groupCode: "1107", prepareData: () => executeSql("DELETE FROM bids") },
  { reason: "bid_cutoff_passed", groupCode: "1042", prepareData: () => expireBidCutoff("1042") },
  {
    reason: "bid_assembly_not_scheduled",
    groupCode: "1042",
    prepareData: () => executeSql("UPDATE assemblies SET status = 'held'"),
  },
  {
    reason: "bid_maximum_too_low",
    groupCode: "1042",
    prepareData: () => executeSql("UPDATE installments SET amount_cents = 100 WHERE paid_at IS NULL"),
  },
] as const;

for (const { reason, groupCode, prepareData } of BLOCKED_OFFERS) {
  test(`offer blocked by ${reason}`, async ({ app, t }) => {
    await prepareData();
    await openOffer(app, t, groupCode);
    await app.captureScreen(reason.replaceAll("_", "-"), app.getText(t(`errors.${reason}`)));
  });
}

test("bid loading and error", async ({ app, page, t }) => {
  await app.failRequests("/bids*");
  await openOffer(app, t);
  await app.captureScreen("bid-error", app.getText(t("errors.internal_error")));
  await app.stallRequests("/bids*");
  await app.pressControl(t("common.retry"));
  await app.captureScreen("bid-loading", page.getByLabel(t("common.loading")));
});
