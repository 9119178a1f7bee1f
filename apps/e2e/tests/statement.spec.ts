import { readFileSync } from "node:fs";

import { expect, test } from "../support/fixtures";

test.describe("in English", () => {
  test.use({ locale: "en-US" });

  test("acceptance 1: a member with no quotas sees the empty statement", async ({ app }) => {
    await app.signIn("memberWithoutQuotas");

    await expect(app.getText("No quotas linked to your CPF")).toBeVisible();
  });
});

test("the statement is shared as a PDF", async ({ app, page }) => {
  await app.signIn("member");
  await app.openQuota("1042");

  const download = page.waitForEvent("download");
  await app.pressControl("Compartilhar extrato em PDF");

  expect(readFileSync(await (await download).path(), "latin1")).toMatch(/^%PDF/);
});

test("a 240-month plan renders only the rows near the screen", async ({ app, page }) => {
  await app.signIn("bothProfiles");
  await app.chooseProfile("member");
  await app.openQuota("3015");
  await app.pressControl("Todas", "radio");

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getText("Parcela 240 de 240")).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^Parcela \d+ de 240$/).count()).toBeLessThan(60);
});
