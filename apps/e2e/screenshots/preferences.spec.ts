import { test } from "../support/fixtures";

test("payment preferences and direct debit", async ({ app, t }) => {
  await app.signIn("member");
  await app.openAccountRow(t("preferences.title"));
  await app.captureScreen("preferences", app.getText(t("preferences.digitalSlip.hint")));
  await app.pressControl(t("preferences.digitalSlip.title"), "switch");
  await app.captureScreen("preferences-slip-email", app.getText(t("preferences.digitalSlip.message")));
  await app.pressControl(t("common.cancel"));

  for (const status of ["requested", "refused", "none"] as const) {
    await app.pressControl(new RegExp(t(`preferences.debit.status.${status}`)));
    await app.captureScreen(`debit-${status}`, app.getText(t(`preferences.debit.headlines.${status}`)));
    await app.pressControl(t("common.back"));
  }

  await app.pressControl(new RegExp(t("preferences.debit.status.none")));
  await app.pressControl(t("preferences.debit.request"));
  await app.captureScreen("debit-field-errors", app.getText(t("validation.accountDigit")));
  await app.pressControl(t("common.back"));
  await app.setOffline(true);
  await app.captureScreen("preferences-offline", app.getText(t("preferences.offlineReason")));
});

test("active direct debit", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.chooseProfile("member");
  await app.openAccountRow(t("preferences.title"));
  await app.pressControl(new RegExp(t("preferences.debit.status.active")));
  await app.captureScreen("debit-active", app.getText(t("preferences.debit.headlines.active")));
  await app.pressControl(t("preferences.debit.cancel"));
  await app.captureScreen("debit-cancel", app.getText(t("preferences.debit.cancelMessage")));
});

test("payment preferences without quotas", async ({ app, t }) => {
  await app.signIn("memberWithoutQuotas");
  await app.openAccountRow(t("preferences.title"));
  await app.captureScreen("preferences-empty", app.getText(t("preferences.empty.title")));
});
