import { API_URL } from "../support/environment";
import { credentials, test } from "../support/fixtures";

test("sign-in", async ({ app, page, t }) => {
  await app.openApp();
  await app.captureScreen("auth-sign-in", app.getControl(t("auth.signIn")));
  await app.pressControl(t("auth.signIn"));
  await app.captureScreen("auth-field-errors", app.getText(t("validation.required")));
  await app.pressControl(t("auth.privacyAndHelp"));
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

test("one-time code", async ({ app, t }) => {
  const codeField = app.getField(t("auth.code.label"));
  await app.openApp();
  await app.pressControl(t("auth.firstAccess"));
  await app.captureScreen("auth-code-request", app.getControl(t("auth.codeRequest.send")));

  await app.openApp();
  await app.requestCode("auth.signInByCode", "unknown@example.com");
  await codeField.fill("402");
  await app.captureScreen("auth-code-entry", codeField);
  await codeField.fill("402118");
  await app.captureScreen("auth-code-wrong", app.getText(t("auth.code.remainingAttempts", { count: 4 })));
  await app.failRequests("/auth/verify", 401, { code: "code_attempts_exceeded" });
  await codeField.fill("402119");
  await app.captureScreen("auth-code-blocked", app.getText(t("errors.code_attempts_exceeded")));

  await app.openApp();
  await app.requestCode("auth.signInByCode", credentials.logins.member.cpf);
  await app.failRequests("/auth/verify", 401, { code: "code_expired" });
  await codeField.fill("402118");
  await app.captureScreen("auth-code-expired", app.getText(t("errors.code_expired")));
});

test("new password", async ({ app, t }) => {
  const { cpf, email } = credentials.logins.memberWithoutPassword;
  await app.openApp();
  await app.requestCode("auth.firstAccess", cpf);
  await app.enterEmailedCode(email);
  await app.captureScreen("auth-new-password", app.getText(t("auth.newPassword.firstTitle")));
  await app.failRequests("/me/password", 403, { code: "current_password_required" });
  await app.saveNewPassword("a new password");
  await app.captureScreen("auth-new-password-expired", app.getText(t("auth.newPassword.expired")));
});

test("biometric unlock", async ({ app, t }) => {
  app.biometricAvailability = "available";
  await app.signIn("member");
  await app.captureScreen("lock-offer", app.getText(t("lock.offer.title")));
  app.acceptNextBiometricPrompt();
  await app.pressControl(t("lock.offer.accept"));
  await app.pressControl(t("account.tab"), "tab");
  await app.captureScreen("lock-setting", app.getText(t("lock.availability.available")));

  await app.pressControl(t("account.signOut.action"));
  await app.backgroundApp(10 * 60_000);
  await app.captureScreen("lock-cancelled", app.getText(t("lock.failures.cancelled")));
  await app.pressControl(t("lock.usePassword"));
  await app.captureScreen("lock-sign-in", app.getControl(t("common.back")));

  app.biometricAvailability = "noHardware";
  await app.openApp();
  await app.captureScreen("lock-no-screen-lock", app.getText(t("lock.failures.noScreenLock")));
});

test("start-up error", async ({ app, t }) => {
  await app.failStorageReads();
  await app.openApp();
  await app.captureScreen("auth-startup-error", app.getText(t("auth.startupError.title")));
});
