import { createApiSession } from "../support/api";
import { executeSql } from "../support/database";
import { API_URL } from "../support/environment";
import { credentials, expect, test } from "../support/fixtures";
import { runBackOffice } from "../support/server";

const { member, memberWithoutPassword } = credentials.logins;

test("a first access by e-mailed code sets the password for later sign-ins", async ({ app }) => {
  await app.completeFirstAccess(memberWithoutPassword, "my first password");
  await app.openAccountRow("Sair da conta");
  await app.pressControl("Sair");

  await app.signIn("memberWithoutPassword", "my first password");

  await expect(app.getText("Nenhuma cota vinculada ao seu CPF")).toBeVisible();
});

test("an e-mailed code signs in without a password", async ({ app }) => {
  await app.openApp();
  await app.requestCode("auth.signInByCode", member.email);

  await app.enterEmailedCode(member.email);

  await expect(app.getText("Minhas cotas")).toBeVisible();
});

test("an open app returns to sign-in when another device changes the password", async ({ app, request }) => {
  await app.signIn("member");
  await expect(app.getText("Minhas cotas")).toBeVisible();
  const headers = await createApiSession(request, "member");

  await request.put(`${API_URL}/me/password`, {
    headers,
    data: { currentPassword: credentials.password, newPassword: "another password" },
  });

  await expect(app.getText(/Sua sessão terminou/)).toBeVisible();
});

test.describe("in English", () => {
  test.use({ locale: "en-US" });

  test("acceptance 11: a confirmed deletion request is received, with its protocol number", async ({ app }) => {
    await app.signIn("member");
    await app.pressControl("Account", "tab");

    await app.pressControl("Request data deletion");
    await app.pressControl("Request deletion");
    await app.pressControl("Confirm request");

    await expect(app.getText("Request received")).toBeVisible();
    expect(await executeSql("SELECT status FROM deletion_requests")).toEqual([{ status: "received" }]);
    expect(await runBackOffice("deletions", "list")).toContain(await app.getText(/^[0-9A-F]{8}$/).innerText());
  });
});
