import { fillField, flushTimers, pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildClientPage, overdueClient } from "@cotalume/fakes/fixtures/portfolio";
import { seller } from "@cotalume/fakes/fixtures/users";
import { createSellerDevice } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

async function openPortfolio(device = new FakeDevice(seller)) {
  await renderApp(device);
  await pressControl("Carteira", "tab");
  await screen.findByText("Marina Albuquerque");
  return device;
}

test("flags an overdue client with the amount", async () => {
  await openPortfolio();

  expect(screen.getByText(/R\$ 3.443,33 em atraso/)).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const device = new FakeDevice(seller);
  const pages = [
    { ...buildClientPage([overdueClient]), nextPage: 2 },
    buildClientPage([{ ...overdueClient, id: "second-client-id", name: "Bruno Sá" }]),
  ];
  device.api.setHandler("listClients", ({ params }) => pages[params.page - 1]);

  await openPortfolio(device);

  expect(await screen.findByText("Bruno Sá")).toBeOnTheScreen();
});

test("asks the server for the chosen filter", async () => {
  const device = await openPortfolio();

  await pressControl("Em atraso · 1", "radio");
  await flushTimers();

  expect(device.api.getRequests("listClients").at(-1).params.filter).toBe("overdue");
});

test("names a search that has no results", async () => {
  const device = await openPortfolio();
  device.api.setResponse("listClients", buildClientPage([]));

  await fillField("Nome, CPF ou cota", "D'Ávila & <Filhos>");

  expect(await screen.findByText(/Nada corresponde a “D'Ávila & <Filhos>”/)).toBeOnTheScreen();
});

test("an empty portfolio leads to a new sale", async () => {
  const device = createSellerDevice();
  device.api.setResponse("listClients", buildClientPage([]));
  await renderApp(device);
  await pressControl("Carteira", "tab");
  await screen.findByText("Sua carteira está vazia");

  await pressControl("Nova venda");

  expect(await screen.findByText("Etapa 1 de 5")).toBeOnTheScreen();
});

test("a filter without clients leads back to all clients", async () => {
  const device = await openPortfolio();
  device.api.setResponse("listClients", buildClientPage([]));
  await pressControl(/^Contemplados/, "radio");

  await pressControl("Ver todos os clientes");

  expect(screen.getByRole("radio", { name: /^Todos/ })).toBeChecked();
});

test("a client's quota is read-only", async () => {
  await openPortfolio();

  await pressControl(/Marina Albuquerque/);
  await pressControl(/Carta de R\$/);

  await screen.findByText("54 dias de atraso");
  expect(screen.queryByRole("button", { name: "Quitar" })).not.toBeOnTheScreen();
});
