import { pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

test("a new installation ignores tokens left in the keychain", async () => {
  const device = new FakeDevice(member);
  device.storage.values.clear();

  await renderApp(device);

  expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
});

test("a 401 on refresh leads to sign-in with the reason", async () => {
  const device = new FakeDevice(member);
  device.api.setError("getStatement", 401, "invalid_session");
  device.api.setError("refreshSession", 401, "invalid_session");

  await renderApp(device);

  expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
  expect(screen.getByText(/Sua sessão terminou/)).toBeOnTheScreen();
});

test("the app recovers from a rendering error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const device = new FakeDevice(member);
  device.api.setResponse("getStatement", {});
  await renderApp(device);
  await screen.findByText("Algo deu errado");
  consoleError.mockRestore();
  device.api.setResponse("getStatement", buildStatement());

  await pressControl("Voltar ao início");

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});
