import { pressControl, renderApp } from "@cotalume/fakes/app";
import { clientStatement } from "@cotalume/fakes/fixtures/portfolio";
import { balanceSlip } from "@cotalume/fakes/fixtures/slips";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { createSellerDevice } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

async function openClient(overrides = {}) {
  const device = createSellerDevice();
  device.api.setResponse("getClientStatement", { ...clientStatement, ...overrides });
  await renderApp(device);
  await pressControl("Carteira", "tab");
  await pressControl(/Marina Albuquerque/);
  await screen.findByText("Cotas que você vendeu");
  return device;
}

test("calls the client", async () => {
  const device = await openClient();

  await pressControl("Ligar para Marina");

  expect(device.links.openUrl).toHaveBeenCalledWith("tel:+5511933334444");
});

test("sends a slip by e-mail", async () => {
  const device = await openClient();
  device.api.setResponse("sendClientSlip", { recipient: "marina@example.com", slips: [balanceSlip] });

  await pressControl("Enviar boleto");
  await pressControl("Enviar por e-mail");

  expect(await screen.findByText("Boleto a caminho de marina@example.com")).toBeOnTheScreen();
});

test("explains why a slip was not sent", async () => {
  const device = await openClient();
  device.api.setError("sendClientSlip", 429, "rate_limited", { retryAfterSeconds: 120 });

  await pressControl("Enviar boleto");
  await pressControl("Enviar por e-mail");

  expect(await screen.findByText(/Tente de novo em 2 minutos/)).toBeOnTheScreen();
});

test.each([
  ["a client without an e-mail address", { client: { ...clientStatement.client, email: null } }],
  ["a paid-off quota", { statement: buildStatement({ status: "paid_off", overdueCount: 0, nextInstallment: null }) }],
])("offers no slip for %s", async (_name, overrides) => {
  await openClient(overrides);

  expect(screen.queryByRole("button", { name: "Enviar boleto" })).not.toBeOnTheScreen();
});
