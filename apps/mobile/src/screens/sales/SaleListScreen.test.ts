import { fillField, flushTimers, pressControl, renderApp } from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildSale, saleClient } from "@cotalume/fakes/fixtures/sales";
import { createSellerDevice, storeLocalSale } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

async function openSales(arrangeDevice = () => undefined) {
  const device = createSellerDevice();
  device.api.setTimeout("submitSale");
  device.api.setResponse("listSales", buildPage([buildSale({ id: "server-id", clientName: "Helena Prado" })]));
  await storeLocalSale(device);
  await storeLocalSale(device, {
    id: "draft-id",
    status: "draft",
    client: { ...saleClient, name: "Davi Prado" },
    // Still 2026-12-31 in Brasília.
    createdAt: "2027-01-01T02:30:00Z",
  });
  arrangeDevice(device);
  await renderApp(device);
  await pressControl("Vendas", "tab");
  return device;
}

async function listClientNames() {
  await flushTimers();
  return screen.queryAllByText(/ Prado$/).map((text) => text.props.children);
}

test("lists the phone's sales before the server's", async () => {
  await openSales();

  expect(await listClientNames()).toEqual(["Joana Prado", "Davi Prado", "Helena Prado"]);
});

test("lists a sale once when its acknowledgement was lost", async () => {
  await openSales(({ api }) => api.setResponse("listSales", buildPage([buildSale()])));

  expect(await listClientNames()).toEqual(["Joana Prado", "Davi Prado"]);
});

test("lists the phone's sales when the server fails", async () => {
  await openSales(({ api }) => api.setError("listSales", 500, "internal_error"));

  expect(await listClientNames()).toEqual(["Joana Prado", "Davi Prado"]);
  expect(screen.getByText(/O serviço está com problemas/)).toBeOnTheScreen();
});

test.each([
  ["Rascunhos", "Davi Prado"],
  ["Aguardando envio", "Joana Prado"],
  ["Enviadas", "Helena Prado"],
])("the filter %s lists only %s", async (filterLabel, expectedName) => {
  await openSales();

  await pressControl(filterLabel, "radio");

  expect(await listClientNames()).toEqual([expectedName]);
});

test("asks the server for the chosen status and dates", async () => {
  const device = await openSales();
  await pressControl("Recusadas", "radio");

  await pressControl("Filtrar por período");
  await pressControl(/Data inicial/);
  await fillField("Data inicial", "2026-11-20");
  await pressControl("Aplicar período");
  await flushTimers();

  expect(device.api.getRequests("listSales").at(-1).params).toEqual({
    status: "rejected",
    startDate: "2026-11-20",
    endDate: "2027-01-08",
    page: 1,
  });
});

test("a period applies to the phone's sales in Brasília time", async () => {
  await openSales(({ api }) => api.setResponse("listSales", buildPage([])));

  await pressControl("Filtrar por período");
  await pressControl("Mês passado");
  await pressControl("Aplicar período");

  expect(await listClientNames()).toEqual(["Davi Prado"]);
});

test("an end date before the start date moves the start date", async () => {
  await openSales();
  await pressControl("Filtrar por período");

  await pressControl(/Data final/);
  await fillField("Data final", "2026-10-05");

  expect(screen.getByRole("button", { name: /Data inicial/ })).toHaveTextContent(/05\/10\/2026/);
});
