import { test } from "../support/fixtures";
import { expireReservations, NEW_CLIENT } from "../support/SaleDriver";

const PDF_FILE = { name: "conta.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7".padEnd(1_300_000)) };

test("sale wizard", async ({ app, page, seller, t }) => {
  const pickFileLabel = t("sales.documents.sources.files");
  await seller.signIn();
  await seller.chooseReservation();
  await app.pressControl(/126/, "checkbox");
  await app.captureScreen("wizard-1-reservation", app.getText(t("sales.reservation.title")));

  await seller.continueToStep(2);
  await app.getField(t("fields.cpf")).fill("11111111111");
  await app.pressControl(t("sales.wizard.continue"));
  await app.captureScreen("wizard-2-errors", app.getText(t("validation.cpf")));
  await seller.fillClient();
  await app.captureScreen("wizard-2-client", app.getText(t("sales.client.title")));

  await seller.continueToStep(3);
  await app.pressControl(t("sales.wizard.continue"));
  await app.captureScreen("wizard-3-missing", app.getText(t("sales.documents.missing")));
  await app.pressControl(t("sales.documents.takePhoto"));
  await app.captureScreen("wizard-3-camera-denied", app.getText(t("sales.documents.failures.cameraDenied")));
  await seller.chooseFile(pickFileLabel, { ...PDF_FILE, buffer: Buffer.from("text") });
  await app.captureScreen("wizard-3-unsupported", app.getText(t("sales.documents.failures.unsupportedType")));
  await page.keyboard.press("Escape");
  await app.setOffline(true);
  await seller.takePhoto("id_front");
  await app.captureScreen("wizard-3-documents", app.getText(t("sales.wizard.offline")));
  await app.setOffline(false);
  await app.pressControl(t("sales.documents.pickFile"));
  await seller.chooseFile(pickFileLabel, PDF_FILE);
  await app.pressControl(/PDF · /);
  await app.captureScreen("document-pdf", app.getText(t("sales.documents.pdfTitle")));
  await app.pressControl(t("common.close"));

  await seller.continueToStep(4);
  await app.captureScreen("wizard-4-payment", app.getText(t("sales.payment.total")));
  await seller.continueToStep(5);
  await app.captureScreen("wizard-5-review", app.getText(t("sales.review.quotas")));
  await seller.signSale();
  await app.captureScreen("wizard-5-signature", app.getControl(t("sales.review.submit")));

  await app.pressControl(t("common.close"));
  await seller.chooseReservation();
  await app.captureScreen("wizard-1-quotas-in-use", app.getText(t("sales.reservation.title")));
});

test("a sale in the outbox", async ({ app, page, seller, t }) => {
  await seller.signIn();
  await seller.chooseReservation("2087");
  await seller.continueToStep(2);
  await app.pressControl(t("common.close"));
  await app.setOffline(true);
  await seller.completeSale();
  await app.captureScreen("sale-pending", app.getText(t("sales.progress.offline")));
  await app.pressControl(t("common.back"));
  await app.captureScreen("seller-home-offline", app.getText(/Rafael/));
  await app.openAccountRow(t("account.signOut.action"));
  await app.captureScreen("sign-out-unsent-sales", app.getText(t("sales.signOut.kept")));
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("sales.tab"), "tab");
  await app.captureScreen("sale-list-offline", app.getText(NEW_CLIENT.name));

  await app.pressControl(new RegExp(NEW_CLIENT.name));
  await app.failRequests("/documents");
  await app.setOffline(false);
  await app.captureScreen("sale-awaiting-retry", app.getText(t("sales.progress.awaitingRetry")));
  await app.failRequests("/documents", 507, { code: "document_storage_full" });
  await app.captureScreen("sale-storage-full", app.getText(t("errors.document_storage_full")));
  await page.unrouteAll();
  await app.stallRequests("/sales");
  await app.captureScreen("sale-sending", app.getText(t("sales.sending", { percent: 100 })));
});

test("a sale that returned to draft", async ({ app, page, seller, t }) => {
  await seller.signIn();
  await app.setOffline(true);
  await seller.completeSale();
  await expireReservations();
  await app.setOffline(false);
  await app.captureScreen("sale-reserve-again", app.getControl(t("sales.reserveAgain")));
  await app.pressControl(t("sales.discard.action"));
  await app.captureScreen("sale-discard", app.getText(t("sales.discard.title")));
  await page.reload();
  await app.captureScreen("seller-home-returned-sale", app.getControl(t("home.viewSale")));

  await page.evaluate(() => {
    const rowNames = Object.keys(localStorage).filter((name) => name.startsWith("storage:sale."));
    rowNames.forEach((name) => localStorage.setItem(name, "corrupted"));
  });
  await page.reload();
  await app.captureScreen("seller-home-unreadable-sale", app.getText(t("sales.storage.unreadableHint")));
});

test("submitted sales", async ({ app, page, seller, t }) => {
  await seller.signIn();
  await app.pressControl(t("sales.tab"), "tab");
  await app.captureScreen("sale-list", app.getText("Helena Vilaça"));

  const screensByClient = { Sebastião: "email-failed", Valéria: "approved", Wagner: "rejected", Helena: "submitted" };
  for (const [clientName, screenName] of Object.entries(screensByClient)) {
    await app.pressControl(new RegExp(clientName));
    await app.captureScreen(`sale-${screenName}`, app.getText(t("sales.progress.signature")));
    await app.pressControl(t("common.back"));
  }
  await app.pressControl(/Helena/);
  await app.captureScreen("sale-details", app.getText(t("statement.plan.reserveFund")));
  await app.pressControl(new RegExp(t("sales.documents.kinds.id_front")));
  await app.captureScreen("document-photo", page.getByRole("img"));
  await app.pressControl(t("common.close"));
  await app.pressControl(t("common.back"));

  await app.pressControl(t("sales.period.title"));
  await app.captureScreen("sale-list-period", app.getControl(t("sales.period.apply")));
  await app.pressControl(new RegExp(t("sales.period.endDate")));
  await app.getField(t("sales.period.endDate")).fill("2020-01-31");
  await app.pressControl(t("sales.period.apply"));
  await app.captureScreen("sale-list-empty-period", app.getText(t("sales.period.emptyTitle")));
});
