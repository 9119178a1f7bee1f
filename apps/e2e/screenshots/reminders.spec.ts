import { test } from "../support/fixtures";
import { setNotificationPermission } from "../support/notifications";

test("reminder prompt and settings", async ({ app, t }) => {
  await app.signIn("member");
  await app.captureScreen("reminders-prompt", app.getControl(t("common.notNow")));
  await app.pressControl(t("reminders.prompt.allow"));
  await app.pressControl(t("account.tab"), "tab");
  await app.captureScreen("reminders-settings", app.getText(t("reminders.assembly.settingHint")));
});

test("blocked notifications", async ({ app, page, t }) => {
  await setNotificationPermission(page, "blocked");
  await app.signIn("member");
  await app.pressControl(t("account.tab"), "tab");
  await app.captureScreen("reminders-blocked", app.getControl(t("common.openPhoneSettings")));
});
