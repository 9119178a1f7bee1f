import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";

test("sign-in", async ({ app, page, t }) => {
  await app.openApp();
  await app.captureScreen("auth-sign-in", app.getControl(t("auth.signIn")));
  await app.pressControl(t("auth.signIn"));
  await app.captureScreen("auth-field-errors", app.getText(t("validation.required")));
  await app.pressControl(t("common.contact.helpAndPrivacy"));
  await app.captureScreen("auth-contact", app.getText(t("common.contact.privacyPolicy")));

  await app.signIn("member", "wrong password");
  await app.captureScreen("auth-wrong-credentials", app.getText(t("errors.invalid_credentials")));
  await app.failRequests("/auth/login", 429, { code: "rate_limited", details: { retryAfterSeconds: 840 } });
  await app.pressControl(t("auth.signIn"));
  await app.captureScreen("auth-rate-limited", app.getText(t("common.retryAfter", { count: 14 })));
  await page.route(`${API_URL}/auth/login`, (route) => route.abort());
  await app.pressControl(t("auth.signIn"));
  await app.captureScreen("auth-unreachable", app.getText(t("errors.network_error")));
});

test("profile choice", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.captureScreen("auth-profile-choice", app.getText(t("auth.profileChoice.title")));
});
