import { test } from "../support/fixtures";

test("payoff slip", async ({ app, t }) => {
  await app.signIn("member");
  await app.openQuota("2087");
  await app.pressControl(t("statement.actions.payOff"));
  await app.captureScreen("slip-form-balance", app.getText(t("slips.breakdown.fee")));
  await app.pressControl(t("slips.breakdown.showCharges"));
  await app.captureScreen("slip-form-balance-charges", app.getText(t("slips.installment", { seq: 6 })));
  await app.getText(t("slips.generate.submit", { amount: "R$" })).click();
  await app.captureScreen("slip-issued", app.getControl(t("slips.detail.copy")));
  await app.pressControl(t("slips.detail.copy"));
  await app.captureScreen("slip-copied", app.getText(t("slips.detail.copied")));
  await app.setOffline(true);
  await app.captureScreen("slip-offline", app.getText(t("slips.detail.offlineReason")));
});

test("installment and anticipation forms", async ({ app, page, t }) => {
  await app.signIn("member");
  await app.pressControl(t("statement.actions.pay"));
  await app.getText(t("slips.warnings.viewCurrent")).waitFor();
  await app.captureScreen("slip-form-open", app.getText(t("slips.installment", { seq: 5 })));
  await app.pressControl(t("slips.types.anticipation"), "tab");
  await app.pressControl("12");
  await app.captureScreen("slip-form-anticipation", app.getControl("12"));
  await app.setOffline(true);
  await app.captureScreen("slip-form-offline", app.getText(t("slips.offlineReason")));
  await app.setOffline(false);
  await app.stallRequests("/slips/preview");
  await app.pressControl(t("slips.types.balance"), "tab");
  await app.captureScreen("slip-form-loading", page.getByLabel(t("common.loading")));
});

test("slow and refused slip requests", async ({ app, t }) => {
  const submitButton = app.getText(t("slips.generate.submit", { amount: "R$" }));
  await app.signIn("member");
  await app.openQuota("1042");
  await app.pressControl(t("statement.actions.payOff"));
  await app.failRequests("/slips", 409, { code: "slip_amount_changed" });
  await submitButton.click();
  await app.captureScreen("slip-form-total-changed", app.getText(t("errors.slip_amount_changed")));
  await app.stallRequests("/slips");
  await submitButton.click();
  await app.captureScreen("slip-form-submitting", submitButton);
  await app.failRequests("/slips/preview", 409, { code: "nothing_to_pay" });
  await app.pressControl(t("slips.types.anticipation"), "tab");
  await app.captureScreen("slip-form-empty", app.getText(t("errors.nothing_to_pay")));
});

test("slip list and statuses", async ({ app, t }) => {
  await app.signIn("member");
  await app.pressControl(t("slips.tab"), "tab");
  await app.captureScreen("slip-list", app.getText(t("slips.types.open")));
  for (const status of ["paid", "expired", "cancelled"] as const) {
    await app.pressControl(new RegExp(`${t(`slips.status.${status}`)}$`));
    await app.captureScreen(`slip-${status}`, app.getControl(t("slips.detail.viewQuota")));
    await app.pressControl(t("common.close"));
  }
  await app.setOffline(true);
  await app.captureScreen("slip-list-offline", app.getText(t("common.offlineTitle")));
});
