import { flushTimers, pressControl, renderApp, restartApp, setOnline } from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildReservation } from "@cotalume/fakes/fixtures/reservations";
import { createSellerDevice, storeLocalSale } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

async function openReservation(device) {
  await renderApp(device);
  await pressControl(/Cotas 204, 205 e 206/);
}

test("shows each quota's expiry offline although it was never visited", async () => {
  const device = createSellerDevice();
  await renderApp(device);
  await flushTimers();
  await setOnline(device, false);
  await restartApp(device);

  await pressControl(/Cotas 204, 205 e 206/);

  expect(await screen.findAllByText("Até 08/01 às 15:20")).toHaveLength(3);
});

test("releases the reservation after a confirmation", async () => {
  const device = createSellerDevice();
  await openReservation(device);
  const releasedReservation = buildReservation([204], { status: "released", quotas: [] });
  device.api.setResponse("releaseReservation", releasedReservation);
  device.api.setResponse("getReservation", releasedReservation);
  device.api.setResponse("listReservations", buildPage([]));

  await pressControl("Liberar reserva");
  await pressControl("Liberar cotas");

  expect(await screen.findByText("Liberada")).toBeOnTheScreen();
});

test("warns before releasing a reservation that an unsent sale uses", async () => {
  const device = createSellerDevice();
  await storeLocalSale(device, { status: "draft" });
  await openReservation(device);

  await pressControl("Liberar reserva");

  expect(await screen.findByText(/Uma venda ainda não enviada usa esta reserva/)).toBeOnTheScreen();
});

test("starts a sale with this reservation selected", async () => {
  const device = createSellerDevice();
  device.api.setResponse("listReservations", buildPage([buildReservation([418]), buildReservation()]));
  await openReservation(device);

  await pressControl("Iniciar venda");

  expect(await screen.findByRole("checkbox", { name: "Cota 204" })).toBeChecked();
});
