import { credentials, test } from "../support/fixtures";

test("details form and its pending review", async ({ app, t }) => {
  await app.signIn("member");
  await app.openAccountRow(t("details.title"));
  await app.captureScreen("details-applied", app.getText(t("details.readOnly")));
  await app.pressControl(new RegExp(t("fields.maritalStatus")));
  await app.captureScreen("details-marital-status", app.getControl(t("fields.maritalStatuses.divorced"), "radio"));
  await app.pressControl(t("fields.maritalStatuses.divorced"), "radio");

  await app.getField(t("fields.cep")).fill("0402202");
  await app.pressControl(t("details.submit"));
  await app.getText(t("validation.cep")).waitFor();
  await app.captureScreen("details-field-error", app.getField(t("fields.city")));
  await app.pressControl(t("common.back"));
  await app.captureScreen("details-unsaved", app.getText(t("common.unsavedChanges.message")));
  await app.pressControl(t("common.unsavedChanges.keepEditing"));

  await app.getField(t("fields.cep")).fill("04022020");
  await app.getField(t("fields.email")).fill("marina.albuquerque@example.com");
  await app.getField(t("details.password")).fill("wrong-password");
  await app.pressControl(t("details.submit"));
  await app.captureScreen("details-wrong-password", app.getText(t("validation.wrongPassword")));
  await app.getField(t("details.password")).fill(credentials.password);
  await app.pressControl(t("details.submit"));
  await app.captureScreen("details-submitted", app.getText(t("details.pending.title")));
});

test("pending details change", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.chooseProfile("member");
  await app.openAccountRow(t("details.title"));
  await app.captureScreen("details-pending", app.getText(t("details.pending.title")));
  await app.pressControl(t("details.pending.cancel"));
  await app.captureScreen("details-cancel", app.getText(t("details.pending.cancelMessage")));
});

test("rejected details change", async ({ app, t }) => {
  await app.signIn("memberWithoutQuotas");
  await app.openAccountRow(t("details.title"));
  await app.captureScreen("details-rejected", app.getControl(t("details.rejected.action")));
  await app.setOffline(true);
  await app.captureScreen("details-offline", app.getText(t("details.offlineReason")));
});

test("details loading and error", async ({ app, page, t }) => {
  await app.failRequests("/me/details");
  await app.signIn("member");
  await app.openAccountRow(t("details.title"));
  await app.captureScreen("details-error", app.getText(t("errors.internal_error")));
  await app.stallRequests("/me/details");
  await app.pressControl(t("common.retry"));
  await app.captureScreen("details-loading", page.getByLabel(t("common.loading")));
});
