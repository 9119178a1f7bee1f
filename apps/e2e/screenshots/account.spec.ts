import { createApiSession } from "../support/api";
import { credentials, test } from "../support/fixtures";

test("account", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.chooseProfile("member");
  await app.pressControl(t("account.tab"), "tab");
  await app.captureScreen("account", app.getText(t("common.switchToProfile.seller")));
  await app.pressControl(new RegExp(t("account.theme")));
  await app.captureScreen("account-theme", app.getControl(t("account.themes.dark"), "radio"));
  await app.pressControl(t("account.themes.system"), "radio");
  await app.pressControl(t("account.signOut.action"));
  await app.captureScreen("account-sign-out", app.getText(t("account.signOut.message")));
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("common.switchToProfile.seller"));
  await app.captureScreen("seller-home-both-profiles", app.getText(t("home.creditSold", { month: "" })));
  await app.pressControl(t("account.tab"), "tab");
  await app.captureScreen("account-seller", app.getText(t("common.switchToProfile.member")));
});

test("password change", async ({ app, t }) => {
  await app.signIn("member");
  await app.openAccountRow(t("account.password.change"));
  await app.captureScreen("account-password", app.getText(t("account.password.currentHint")));
  await app.getField(t("account.password.current")).fill("wrong password");
  await app.saveNewPassword("a new password");
  await app.captureScreen("account-password-wrong", app.getText(t("validation.wrongPassword")));
  await app.getField(t("account.password.current")).fill(credentials.password);
  await app.pressControl(t("auth.newPassword.save"));
  await app.captureScreen("account-password-saved", app.getText(t("account.password.savedMessage")));
});

test("devices", async ({ app, request, t }) => {
  await app.signIn("member");
  await app.openAccountRow(t("account.devices.title"));
  await app.captureScreen("account-devices-empty", app.getText(t("account.devices.emptyTitle")));
  for (const deviceName of ["iPhone 15", "Galaxy A54 5G"]) {
    await createApiSession(request, "member", deviceName);
  }
  await app.captureScreen("account-devices", app.getText("Galaxy A54 5G"));
  await app.pressControl(t("account.devices.revokeDevice", { name: "iPhone 15" }));
  await app.captureScreen("account-devices-revoke", app.getText(t("account.devices.revokeMessage")));
  await app.pressControl(t("common.cancel"));
  await app.setOffline(true);
  await app.captureScreen("account-devices-offline", app.getText(t("account.devices.offlineReason")));
});

test("data deletion", async ({ app, t }) => {
  await app.signIn("member");
  await app.openAccountRow(t("account.deletion.action"));
  await app.captureScreen("account-deletion", app.getText(t("account.deletion.introduction")));
  await app.pressControl(t("account.deletion.request"));
  await app.captureScreen("account-deletion-confirm", app.getText(t("account.deletion.confirmMessage")));
  await app.pressControl(t("account.deletion.confirm"));
  await app.captureScreen("account-deletion-received", app.getText(t("account.deletion.received")));
});
