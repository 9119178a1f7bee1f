import { test } from "../support/fixtures";

test("account", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.pressControl(new RegExp(t("auth.profileChoice.member")));
  await app.pressControl(t("account.tab"), "tab");
  await app.captureScreen("account", app.getText(t("common.switchToProfile.seller")));
  await app.pressControl(new RegExp(t("account.theme")));
  await app.captureScreen("account-theme", app.getControl(t("account.themes.dark"), "radio"));
  await app.pressControl(t("account.themes.system"), "radio");
  await app.pressControl(t("account.signOut.action"));
  await app.captureScreen("account-sign-out", app.getText(t("account.signOut.message")));
});
