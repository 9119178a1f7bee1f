import { flushTimers, pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const TIMEOUT_TEXT = /demorou mais de 15 segundos/;

let device;

beforeEach(async () => {
  device = new FakeDevice(member);
  device.api.setResponse("getDeletionState", { openRequest: null });
  await renderApp(device);
  await pressControl("Conta", "tab");
  await pressControl("Solicitar exclusão de dados");
  await pressControl("Solicitar exclusão");
});

test("stays open while its request is in flight", async () => {
  device.api.setHandler("requestDeletion", () => new Promise(() => undefined));
  await pressControl("Confirmar pedido");

  await pressControl("Fechar");

  expect(screen.getByRole("button", { name: "Confirmar pedido" })).toBeOnTheScreen();
});

describe("reopened after a failure", () => {
  beforeEach(async () => {
    device.api.setTimeout("requestDeletion");
    await pressControl("Confirmar pedido");
    await screen.findByText(TIMEOUT_TEXT);
    await pressControl("Cancelar");
    await pressControl("Solicitar exclusão");
  });

  test("does not show that failure", () => {
    expect(screen.queryByText(TIMEOUT_TEXT)).not.toBeOnTheScreen();
  });

  test("shows the next failure", async () => {
    await pressControl("Confirmar pedido");
    await flushTimers();

    expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
  });
});
