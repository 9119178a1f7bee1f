import { pressControl, renderApp, setAppState } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { act, screen } from "@testing-library/react-native";

import { TOKENS_STORAGE_KEY } from "./api/client";
import { REVOCATIONS_STORAGE_KEY } from "./api/revocationQueue";
import { writeLockChoice } from "./store/lockChoices";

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

describe("after a rendering error", () => {
  async function renderFailingApp(device) {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    device.api.setResponse("getStatement", {});
    await renderApp(device);
    await screen.findByText("Algo deu errado");
    consoleError.mockRestore();
    device.api.setResponse("getStatement", buildStatement());
  }

  test("the app recovers", async () => {
    await renderFailingApp(new FakeDevice(member));

    await pressControl("Voltar ao início");

    expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
  });

  test("5 minutes in the background still lock the app", async () => {
    const device = new FakeDevice(member);
    await writeLockChoice(device.secureStorage, member.id, true);
    await renderFailingApp(device);
    device.biometrics.result = "cancelled";
    await setAppState("background");
    jest.setSystemTime(Date.now() + 5 * 60_000);
    await setAppState("active");

    await pressControl("Voltar ao início");

    expect(await screen.findByText(/foi cancelada/)).toBeOnTheScreen();
  });
});

test("an open app leaves the session when a live update reveals its revocation", async () => {
  const device = new FakeDevice(member);
  await renderApp(device);
  await screen.findByText("Minhas cotas");
  device.api.setError("getUser", 401, "invalid_session");
  device.api.setError("refreshSession", 401, "invalid_session");

  await act(() => device.liveUpdates.handlers.onInvalidate(["sessions", "users"]));

  expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
});

test("a failure of secure storage at start-up can be retried without losing the session", async () => {
  const device = new FakeDevice(member);
  jest.spyOn(device.secureStorage, "getItem").mockRejectedValueOnce(new Error("keystore unavailable"));
  await renderApp(device);

  await pressControl("Tentar novamente");

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});

test("an unreadable session can be discarded at start-up", async () => {
  const device = new FakeDevice(member);
  await device.secureStorage.setItem(TOKENS_STORAGE_KEY, "not JSON");
  await renderApp(device);

  await pressControl("Sair e entrar de novo");

  expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
});

test("discarding an unreadable session also deletes its unreadable revocations", async () => {
  const device = new FakeDevice(member);
  await device.secureStorage.setItem(TOKENS_STORAGE_KEY, "not JSON");
  await device.secureStorage.setItem(REVOCATIONS_STORAGE_KEY, "not JSON");
  await renderApp(device);

  await pressControl("Sair e entrar de novo");

  await screen.findByRole("button", { name: "Entrar" });
  expect(await device.secureStorage.getItem(REVOCATIONS_STORAGE_KEY)).toBeNull();
});

test("the chosen theme also applies to the system's keyboard and pickers", async () => {
  const device = new FakeDevice(member);
  await renderApp(device);
  await pressControl("Conta", "tab");
  await pressControl(/Tema/);

  await pressControl("Escuro", "radio");

  expect(device.appearance.setTheme).toHaveBeenLastCalledWith("dark");
});

test("start-up deletes the PDFs that were shared earlier", async () => {
  const device = new FakeDevice(member);

  await renderApp(device);

  expect(device.pdfFiles.deleteAll).toHaveBeenCalled();
});
