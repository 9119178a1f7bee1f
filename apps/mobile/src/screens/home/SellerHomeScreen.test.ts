import { flushTimers, pressControl, renderApp, restartApp, setOnline } from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildReservation } from "@cotalume/fakes/fixtures/reservations";
import { createSellerDevice, storeLocalSale } from "@cotalume/fakes/sales";
import { act, screen } from "@testing-library/react-native";

test("shows the month's credit after a cold start with no connection", async () => {
  const device = createSellerDevice();
  await renderApp(device);
  await flushTimers();

  await setOnline(device, false);
  await restartApp(device);

  expect(await screen.findByText("R$ 740.000,00")).toBeOnTheScreen();
});

test.each([
  ["Reservas ativas: 1", "Convertidas"],
  ["Rascunhos: 0", "Nenhum rascunho"],
  ["Aguardando envio: 0", "Nada aguardando envio"],
  ["Clientes: 48", "Marina Albuquerque"],
])("the count %s opens its list", async (countLabel, expectedText) => {
  await renderApp(createSellerDevice());

  await pressControl(countLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["2027-01-07T01:20:00Z", "41 h"],
  ["2027-01-08T15:00:00Z", "3 h 20 min"],
  ["2027-01-08T18:19:00Z", "1 min"],
  ["2027-01-08T18:20:00Z", "Expirada"],
])("at %s the countdown reads %s", async (currentTime, expectedLabel) => {
  await renderApp(createSellerDevice());
  await screen.findByText("Cotas 204, 205 e 206");

  jest.setSystemTime(Date.parse(currentTime));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("fetches every page of active reservations", async () => {
  const device = createSellerDevice();
  const pages = [{ ...buildPage([buildReservation()]), nextPage: 2 }, buildPage([buildReservation([418])])];
  device.api.setHandler("listReservations", ({ params }) => pages[params.page - 1]);

  await renderApp(device);

  expect(await screen.findByText("Cota 418")).toBeOnTheScreen();
});

test("keeps the drafts reachable when the server fails", async () => {
  const device = createSellerDevice();
  device.api.setError("getSellerSummary", 500, "internal_error");
  await storeLocalSale(device, { status: "draft" });

  await renderApp(device);

  await screen.findByText(/O serviço está com problemas/);
  expect(screen.getByRole("button", { name: "Rascunhos: 1" })).toBeOnTheScreen();
});
