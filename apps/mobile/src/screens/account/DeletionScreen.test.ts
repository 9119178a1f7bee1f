import { pressControl, renderApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const request = { id: "request-id", protocolNumber: "3F9A01C7", status: "received", createdAt: "2027-01-08T15:00:00Z" };

async function openDeletion(openRequest = null) {
  const device = new FakeDevice(member);
  device.api.setResponse("getDeletionState", { openRequest });
  device.api.setResponse("requestDeletion", request);
  await renderApp(device);
  await pressControl("Conta", "tab");
  await pressControl("Solicitar exclusão de dados");
  await screen.findByText("O que é mantido");
  return device;
}

test("says what remains before sending anything", async () => {
  const device = await openDeletion();

  await pressControl("Solicitar exclusão");

  expect(screen.getByText(/Contratos, dívidas e registros exigidos por lei são mantidos/)).toBeOnTheScreen();
  expect(device.api.getRequests("requestDeletion")).toEqual([]);
});

test("shows the protocol number after the confirmation", async () => {
  await openDeletion();

  await pressControl("Solicitar exclusão");
  await pressControl("Confirmar pedido");

  expect(await screen.findByText("3F9A01C7")).toBeOnTheScreen();
});

test("shows an open request in place of the action", async () => {
  await openDeletion(request);

  expect(screen.getByText("3F9A01C7")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Solicitar exclusão" })).not.toBeOnTheScreen();
});

test("reports a failed request in the dialog", async () => {
  const device = await openDeletion();
  device.api.setTimeout("requestDeletion");

  await pressControl("Solicitar exclusão");
  await pressControl("Confirmar pedido");

  expect(await screen.findByText(/demorou mais de 15 segundos/)).toBeOnTheScreen();
});

test("disables the request offline", async () => {
  await setOnline(await openDeletion(), false);

  expect(screen.getByRole("button", { name: "Solicitar exclusão" })).toBeDisabled();
});
