import { pressControl, renderApp } from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildReservation } from "@cotalume/fakes/fixtures/reservations";
import { createSellerDevice } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

test("an ended reservation shows the day on which it was made, in Brasília time", async () => {
  const device = createSellerDevice();
  await renderApp(device);
  await pressControl("Reservas ativas: 1");
  const reservation = buildReservation([77], { status: "expired", createdAt: "2027-01-03T02:30:00Z" });
  device.api.setResponse("listReservations", buildPage([reservation]));

  await pressControl("Expiradas", "radio");

  expect(await screen.findByText("Cota 77 Feita em 02/01/2027")).toBeOnTheScreen();
});
