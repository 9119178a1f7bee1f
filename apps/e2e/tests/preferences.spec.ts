import { executeSql } from "../support/database";
import { expect, test } from "../support/fixtures";
import { runBackOffice } from "../support/server";

test("a requested direct debit becomes active with the bank's reply", async ({ app }) => {
  await app.signIn("member");
  await app.openAccountRow("Preferências de pagamento");
  await app.pressControl(/Não cadastrado/);
  await app.getField("Código do banco").fill("001");
  await app.getField("Agência").fill("42");
  await app.getField("Conta").fill("12345");
  await app.getField("Dígito").fill("x");
  await app.pressControl("Solicitar débito automático");
  await expect(app.getText("12345-X")).toBeVisible();

  const [debit] = await executeSql(
    "SELECT HEX(debit_request_id) AS id FROM payment_preferences ORDER BY debit_changed_at DESC",
  );
  await runBackOffice("debits", "record-reply", debit?.id, "active");

  await expect(app.getText("Parcelas debitadas no vencimento")).toBeVisible();
});
