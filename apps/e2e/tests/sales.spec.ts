import { executeSql } from "../support/database";
import { expect, test } from "../support/fixtures";
import { waitForEmail } from "../support/mail";
import { expireReservations, NEW_CLIENT } from "../support/SaleDriver";
import { runBackOffice } from "../support/server";

test("acceptance 8: an offline sale is submitted and e-mailed on reconnecting", async ({ app, seller }) => {
  await seller.signIn();
  await app.setOffline(true);
  await seller.completeSale();
  await expect(app.getText("Aguardando envio")).toBeVisible();

  await app.setOffline(false);

  await expect(app.getText(/^Enviada$/)).toBeVisible();
  await expect(app.getText("E-mail enviado")).toBeVisible();
  const { attachmentNames } = await waitForEmail(NEW_CLIENT.email, /Sua proposta/);
  expect(attachmentNames.map((name) => name.split("-")[0])).toEqual(["proposta", "boleto", "boleto", "boleto"]);
});

test("acceptance 9: a sale whose reservation expired returns to draft", async ({ app, seller }) => {
  await seller.signIn();
  await app.setOffline(true);
  await seller.completeSale();
  await expireReservations();

  await app.setOffline(false);

  await expect(app.getText(/^Rascunho$/)).toBeVisible();
  await expect(app.getControl("Reservar de novo")).toBeVisible();
});

test("a returned draft is submitted with a new reservation", async ({ app, seller }) => {
  await seller.signIn();
  await app.setOffline(true);
  await seller.completeSale();
  await expireReservations();
  await app.setOffline(false);

  await app.pressControl("Reservar de novo");
  await app.pressControl("Reservar 3 cotas");
  for (const step of [2, 3, 4, 5]) {
    await seller.continueToStep(step);
  }
  await seller.signSale();
  await seller.submitSale();

  await expect(app.getText(/^Enviada$/)).toBeVisible();
});

test("an approved sale leads to the new member's first sign-in and statement", async ({ app, seller }) => {
  await seller.signIn();
  await seller.completeSale();
  await expect(app.getText(/^Enviada$/)).toBeVisible();

  const [sale] = await executeSql("SELECT HEX(id) AS id FROM sales ORDER BY created_at DESC");
  await runBackOffice("sales", "approve", sale?.id);
  await expect(app.getText("Proposta aprovada")).toBeVisible();
  await waitForEmail(NEW_CLIENT.email, /veja como acessar/);

  await app.pressControl("Voltar");
  await app.openAccountRow("Sair da conta");
  await app.pressControl("Sair");
  await app.getControl("Entrar").waitFor();
  await app.completeFirstAccess(NEW_CLIENT);

  await expect(app.getText("Olá, Joana")).toBeVisible();
  // Three quotas of R$ 80.000,00 at 18%.
  await expect(app.getText("R$ 283.200,00")).toBeVisible();
});
