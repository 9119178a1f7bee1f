import { flushTimers, pressControl, renderApp, setOnline } from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildQuotas, buildReservation, openGroup } from "@cotalume/fakes/fixtures/reservations";
import { createSellerDevice } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

async function openGroupForm(device = createSellerDevice()) {
  device.api.setResponse("reserveQuotas", buildReservation());
  await renderApp(device);
  await pressControl("Nova reserva");
  await pressControl(/Carta de R\$/, "radio");
  return device;
}

async function chooseQuotas(numbers) {
  await pressControl("Escolher cotas", "tab");
  for (const number of numbers) {
    await pressControl(`Cota ${number}`, "checkbox");
  }
}

test("asks the server for the chosen credit value and term", async () => {
  const device = await openGroupForm();

  await pressControl("Valor da carta");
  await pressControl("Até R$ 100 mil", "radio");
  await pressControl("Prazo");
  await pressControl("61 a 120 meses", "radio");
  await flushTimers();

  expect(device.api.getRequests("listOpenGroups").at(-1).params).toEqual({
    maxCreditValue: 100_000_00,
    minTermMonths: 61,
    maxTermMonths: 120,
    page: 1,
  });
});

test("reserves a quantity", async () => {
  const device = await openGroupForm();

  await pressControl("Aumentar");
  await pressControl("Reservar 2 cotas");
  await flushTimers();

  expect(device.api.getRequests("reserveQuotas")).toMatchObject([{ body: { groupId: openGroup.id, quantity: 2 } }]);
});

test("the quantity stops at the group's available quotas", async () => {
  await openGroupForm();

  await pressControl("Aumentar");
  await pressControl("Aumentar");

  expect(screen.getByRole("button", { name: "Aumentar" })).toBeDisabled();
});

test("an eleventh quota cannot be chosen", async () => {
  const device = createSellerDevice();
  const numbers = Array.from({ length: 11 }, (_, index) => index + 1);
  device.api.setResponse("listOpenGroups", buildPage([{ group: openGroup, availableCount: 11 }]));
  device.api.setResponse("listAvailableQuotas", buildPage(buildQuotas(numbers)));
  await openGroupForm(device);

  await chooseQuotas(numbers.slice(0, 10));

  expect(screen.getByRole("checkbox", { name: "Cota 11" })).toBeDisabled();
});

describe("when chosen quotas were taken", () => {
  async function reserveTakenQuotas() {
    const device = await openGroupForm();
    device.api.setError("reserveQuotas", 409, "quotas_taken", { quotaIds: ["quota-198", "quota-213"] });
    await chooseQuotas([198, 201, 213]);
    await pressControl("Reservar 3 cotas");
    return device;
  }

  test("names them", async () => {
    await reserveTakenQuotas();

    expect(await screen.findByText(/As cotas 198 e 213 não estão mais livres/)).toBeOnTheScreen();
  });

  test("keeps the others selected", async () => {
    const device = await reserveTakenQuotas();

    await pressControl("Reservar 1 cota");
    await flushTimers();

    expect(device.api.getRequests("reserveQuotas")[1].body.quotaIds).toEqual(["quota-201"]);
  });
});

test("a retry after a lost response repeats the request, although its own quotas are no longer available", async () => {
  const device = await openGroupForm();
  await pressControl("Aumentar");
  device.api.setTimeout("reserveQuotas");
  device.api.setResponse("listOpenGroups", buildPage([{ group: openGroup, availableCount: 1 }]));
  await pressControl("Reservar 2 cotas");
  await flushTimers();

  await pressControl("Reservar 2 cotas");
  await flushTimers();

  const [firstRequest, secondRequest] = device.api.getRequests("reserveQuotas");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test("reserving is disabled offline", async () => {
  const device = await openGroupForm();

  await setOnline(device, false);

  expect(screen.getByRole("button", { name: "Reservar 1 cota" })).toBeDisabled();
});
