import { executeSql } from "../support/database";
import { credentials, expect, test } from "../support/fixtures";
import { runBackOffice } from "../support/server";

test.beforeEach(async ({ app }) => {
  await app.signIn("member");
  await app.openAccountRow("Meus dados");
});

test("acceptance 6: a 7-digit CEP shows a field error and nothing is sent", async ({ app, page }) => {
  const requestMethods: string[] = [];
  page.on("request", (request) => requestMethods.push(request.method()));

  await app.getField("CEP").fill("0402202");
  await app.pressControl("Enviar para análise");

  await expect(app.getText("O CEP tem 8 dígitos.")).toBeVisible();
  await expect(app.getField("CEP")).toBeFocused();
  expect(requestMethods).not.toContain("PUT");
});

test("a new e-mail address stays pending until the back office applies it", async ({ app }) => {
  await app.getField("E-mail").fill("Nova@Example.com");
  await app.getField("Sua senha").fill(credentials.password);
  await app.pressControl("Enviar para análise");
  await expect(app.getText(/continuam indo para marina@example.com/)).toBeVisible();

  const [change] = await executeSql("SELECT HEX(id) AS id FROM profile_changes ORDER BY created_at DESC");
  await runBackOffice("details", "apply", change?.id);

  await expect(app.getField("E-mail")).toHaveValue("nova@example.com");
});
