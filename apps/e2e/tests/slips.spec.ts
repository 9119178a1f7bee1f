import type { AppDriver } from "../support/AppDriver";
import { executeSql, TODAY_SQL } from "../support/database";
import { expect, test } from "../support/fixtures";
import { runBackOffice } from "../support/server";

async function issueSlipForInstallment5(app: AppDriver): Promise<string> {
  await app.pressControl("Pagar");
  await app.pressControl(/^Parcela 6/, "checkbox");
  await app.pressControl(/^Gerar boleto de/);
  const providerRef = await app.getText(/^\d{17}$/).innerText();
  await app.pressControl("Fechar");
  return providerRef;
}

test("a member pays the outstanding balance and sees the quota paid off without refreshing", async ({ app }) => {
  await app.signIn("member");
  await app.openQuota("1042");
  await app.pressControl("Quitar");
  await app.pressControl("Gerar boleto de R$ 66.080,06");
  const providerRef = await app.getText(/^\d{17}$/).innerText();

  await runBackOffice("payments", "record", providerRef, "--amount", "66.080,06");

  await app.pressControl("Ver cota");
  await expect(app.getText(/Cota quitada em/)).toBeVisible();
});

test("acceptance 2: a slip for two overdue installments adds their late charges", async ({ app, page }) => {
  await executeSql(
    `UPDATE installments SET due_date = ${TODAY_SQL} - INTERVAL IF(seq = 5, 54, 24) DAY
     WHERE seq IN (5, 6) AND paid_at IS NULL AND due_date < ${TODAY_SQL}`,
  );
  await app.signIn("member");

  await app.pressControl("Pagar");
  await app.pressControl("Gerar boleto de R$ 3.443,33");
  await app.pressControl("Copiar código");

  await expect(app.getText("Aguardando pagamento")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^\d{37}0000344333$/);
});

test("acceptance 3: a second slip for an installment cancels the first", async ({ app }) => {
  await app.signIn("member");
  const firstProviderRef = await issueSlipForInstallment5(app);

  await issueSlipForInstallment5(app);

  await app.pressControl("Boletos", "tab");
  await app.pressControl("Cancelados", "radio");
  await app.pressControl(/Cancelado$/);
  await expect(app.getText(firstProviderRef)).toBeVisible();
});
