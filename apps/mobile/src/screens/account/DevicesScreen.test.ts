import { pressControl, renderApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { seller } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const times = { createdAt: "2026-12-01T15:00:00Z", refreshedAt: "2027-01-07T22:40:00Z" };
const currentSession = { id: "current-id", deviceName: "Test phone", ...times };
const otherSession = { id: "other-id", deviceName: "Moto G", ...times };

let device;

beforeEach(async () => {
  device = new FakeDevice(seller);
  device.api.setResponse("listSessions", { currentSessionId: "current-id", sessions: [otherSession, currentSession] });
  await renderApp(device);
  await pressControl("Conta", "tab");
  await pressControl("Aparelhos conectados");
  await screen.findByText("Moto G");
});

test("shows when another device was last used", () => {
  expect(screen.getByText(/Último acesso ontem às 19:40/)).toBeOnTheScreen();
});

test("offers no revocation of the current device", () => {
  expect(screen.queryByRole("button", { name: "Desconectar Test phone" })).not.toBeOnTheScreen();
});

test("removes a revoked device from the list", async () => {
  device.api.setResponse("revokeSession", "");
  device.api.setResponse("listSessions", { currentSessionId: "current-id", sessions: [currentSession] });

  await pressControl("Desconectar Moto G");
  await pressControl("Desconectar");

  await screen.findByText("Nenhum outro aparelho");
  expect(device.api.getRequests("revokeSession")).toMatchObject([{ url: "/me/sessions/other-id" }]);
});

test("disables revocation offline", async () => {
  await setOnline(device, false);

  expect(screen.getByRole("button", { name: "Desconectar Moto G" })).toBeDisabled();
});
