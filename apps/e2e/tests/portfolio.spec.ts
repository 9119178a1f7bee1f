import { createApiSession } from "../support/api";
import { API_URL } from "../support/environment";
import { credentials, expect, test } from "../support/fixtures";
import { waitForEmail } from "../support/mail";

test("acceptance 12: a client of another seller is not found", async ({ request }) => {
  const ownerHeaders = await createApiSession(request, "seller");
  const clientPage = await (await request.get(`${API_URL}/portfolio?search=Carla`, { headers: ownerHeaders })).json();
  const headers = await createApiSession(request, "otherSeller");

  const response = await request.get(`${API_URL}/portfolio/${clientPage.items[0].id}`, { headers });

  expect(response.status()).toBe(404);
});

test("a search without accents finds a client", async ({ app }) => {
  await app.signIn("seller");
  await app.pressControl("Carteira", "tab");

  await app.getField("Nome, CPF ou cota").fill("tomas sa");

  await expect(app.getText("Tomás Sá")).toBeVisible();
});

test("a slip sent from the portfolio reaches the client's registered address", async ({ app }) => {
  await app.signIn("seller");
  await app.pressControl("Carteira", "tab");
  await app.pressControl(/Marina Albuquerque/);

  await app.pressControl("Enviar boleto");
  await app.pressControl("Enviar por e-mail");

  const email = await waitForEmail(credentials.logins.member.email, /boleto/i);
  expect(email.attachmentNames).toHaveLength(1);
});
