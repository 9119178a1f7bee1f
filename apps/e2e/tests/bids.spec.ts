import type { AppDriver } from "../support/AppDriver";
import { expireBidCutoff, startAssembly } from "../support/assemblies";
import { executeSql } from "../support/database";
import { expect, test } from "../support/fixtures";
import { runBackOffice } from "../support/server";

// The seed gives the quota two earlier bids.
const PROTOCOL_NUMBER = "1042-117-0003";

async function submitBid(app: AppDriver): Promise<void> {
  await app.signIn("member");
  await app.openQuota("1042");
  await app.pressControl("Ofertar lance");
  await app.getField("Percentual do lance").fill("32,5");
  await app.pressControl("Revisar lance");
  await app.pressControl("Ofertar lance de 32,50%");
  await app.getText(PROTOCOL_NUMBER).waitFor();
}

function listBidRows(): Promise<unknown[]> {
  return executeSql("SELECT status FROM bids WHERE protocol_number = ?", [PROTOCOL_NUMBER]);
}

test.describe("in English", () => {
  test.use({ locale: "en-US" });

  test("acceptance 4: a bid of 75% on a quota that is 30% paid is rejected", async ({ app }) => {
    await app.signIn("member");
    await app.openQuota("1042");
    await app.pressControl("Bid");

    await app.getField("Bid percent").fill("75");
    await app.pressControl("Review bid");

    await expect(app.getText(/maximum 70\.00%/)).toBeVisible();
    expect(await listBidRows()).toEqual([]);
  });
});

test("acceptance 5: a cancellation after the cutoff is refused and the bid stays submitted", async ({ app }) => {
  await submitBid(app);
  await app.pressControl("Cancelar lance");
  await expireBidCutoff("1042");

  await app.pressControl("Sim, cancelar");

  await expect(app.getText("O limite para cancelar já passou. Seu lance concorre nesta assembleia.")).toBeVisible();
  expect(await listBidRows()).toEqual([{ status: "submitted" }]);
});

test("a bid whose response is lost ends in its receipt", async ({ app, page }) => {
  await page.route("**/bids", async (route) => {
    await route.fetch();
    await route.abort();
  });

  await submitBid(app);

  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(await listBidRows()).toEqual([{ status: "submitted" }]);
});

test("a winning bid's award and payment reach the open statement", async ({ app }) => {
  await submitBid(app);
  await app.pressControl("Voltar");
  await app.pressControl("Voltar");

  await runBackOffice("assemblies", "record-result", "1042", await startAssembly("1042"), "--bid", "117", "--yes");
  await expect(app.getText("Parabéns, sua cota foi contemplada!")).toBeVisible();

  await runBackOffice("bids", "record-payment", PROTOCOL_NUMBER);
  await expect(app.getText("34 de 60 parcelas")).toBeVisible();
});
