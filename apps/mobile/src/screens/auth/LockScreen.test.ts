import {
  fillField,
  flushTimers,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
} from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildTokens, member, seller } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

import { TOKENS_STORAGE_KEY } from "../../api/client";
import { writeLockChoice } from "../../store/lockChoices";

const LOCK_TITLE = "Aplicativo bloqueado";
const MINUTE_MS = 60_000;

let device;

beforeEach(async () => {
  device = new FakeDevice(member);
  device.biometrics.result = "cancelled";
  await writeLockChoice(device.secureStorage, member.id, true);
});

async function startLockedApp() {
  await renderApp(device);
  await flushTimers();
}

async function unlockApp() {
  device.biometrics.result = "success";
  await pressControl("Desbloquear");
  await flushTimers();
  device.biometrics.result = "cancelled";
}

async function backgroundApp(durationMs) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState("active");
  await flushTimers();
}

async function submitPassword() {
  await pressControl("Entrar com senha");
  await fillField("CPF ou e-mail", member.cpf);
  await fillField("Senha", "secret password");
  await pressControl("Entrar");
  await flushTimers();
}

describe("at a cold start", () => {
  test("the prompt opens by itself", async () => {
    device.biometrics.result = "success";

    await renderApp(device);

    expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
  });

  test("the tokens are not read before the unlock", async () => {
    const getItem = jest.spyOn(device.secureStorage, "getItem");

    await startLockedApp();

    expect(getItem).not.toHaveBeenCalledWith(TOKENS_STORAGE_KEY);
  });

  test("nothing uses the network before the unlock", async () => {
    const sendRequest = jest.spyOn(device.server, "adapter");
    const subscribeToConnectivity = jest.spyOn(device.connectivity, "subscribe");

    await startLockedApp();

    expect(sendRequest).not.toHaveBeenCalled();
    expect(subscribeToConnectivity).not.toHaveBeenCalled();
    expect(device.liveUpdates.handlers).toBeNull();
  });

  test.each([
    ["cancelled", /foi cancelada/],
    ["lockedOut", /Muitas tentativas/],
    ["noScreenLock", /sem código de bloqueio/],
    ["failed", /Não foi possível confirmar/],
  ])("the result %s keeps the lock and gives the reason", async (result, expectedText) => {
    device.biometrics.result = result;

    await startLockedApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("after an unlock", () => {
  beforeEach(async () => {
    await startLockedApp();
    await unlockApp();
  });

  test("a restart with no connection unlocks the cached data", async () => {
    await setOnline(device, false);
    await restartApp(device);

    await unlockApp();

    expect(screen.getByText(/Sem conexão. Atualizado hoje/)).toBeOnTheScreen();
  });

  test("a discarded cache does not switch the lock off", async () => {
    await device.secureStorage.removeItem("cache.key");

    await restartApp(device);

    expect(await screen.findByText(/foi cancelada/)).toBeOnTheScreen();
  });

  test("the data is hidden in the background", async () => {
    await setAppState("background");

    expect(screen.getByText("Minhas cotas", { includeHiddenElements: true })).not.toBeVisible();
  });

  test("less than 5 minutes in another app does not lock", async () => {
    await backgroundApp(5 * MINUTE_MS - 1);

    expect(screen.getByText("Minhas cotas")).toBeVisible();
  });

  test("5 minutes in the background lock the data away from screen readers", async () => {
    await backgroundApp(5 * MINUTE_MS);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Minhas cotas")).not.toBeOnTheScreen();
  });

  test("setting the clock back locks", async () => {
    await backgroundApp(-60 * MINUTE_MS);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("locking closes the window of an open dialog", async () => {
    await pressControl("Conta", "tab");
    await pressControl("Sair da conta");

    await backgroundApp(5 * MINUTE_MS);

    expect(screen.queryByText("Sair da conta?", { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test("the open screen and its input survive the lock", async () => {
    await pressControl("Conta", "tab");
    await pressControl("Alterar senha");
    await fillField("Nova senha", "unsaved text");
    await backgroundApp(5 * MINUTE_MS);

    await unlockApp();

    expect(screen.getByLabelText("Nova senha")).toHaveDisplayValue("unsaved text");
  });

  test("a wrong password is sent once and keeps the lock", async () => {
    device.api.setError("signIn", 401, "invalid_credentials");
    device.api.setResponse("refreshSession", buildTokens(member, 2));
    await backgroundApp(5 * MINUTE_MS);

    await submitPassword();
    await pressControl("Voltar");

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(device.api.getRequests("signIn")).toHaveLength(1);
  });

  test("another user does not see a snackbar that the lock interrupted", async () => {
    device.api.setResponse("signIn", buildTokens(seller));
    await pressControl("Boletos", "tab");
    await pressControl(/Quitação/);
    await pressControl("Copiar código");
    await backgroundApp(5 * MINUTE_MS);
    device.api.setResponse("getUser", seller);

    await submitPassword();

    await screen.findByRole("tab", { name: "Carteira" });
    expect(screen.queryByText("Código copiado")).not.toBeOnTheScreen();
  });

  test("another user's password replaces the locked screens", async () => {
    device.api.setResponse("signIn", buildTokens(seller));
    await backgroundApp(5 * MINUTE_MS);
    device.api.setResponse("getUser", seller);

    await submitPassword();

    expect(await screen.findByRole("tab", { name: "Carteira" })).toBeOnTheScreen();
  });
});

describe("a password sign-in at the lock", () => {
  async function signIn(user) {
    device.api.setResponse("signIn", buildTokens(user, 2));
    device.api.setResponse("getUser", user);
    await startLockedApp();
    await submitPassword();
  }

  test("revokes the locked session", async () => {
    await signIn(member);

    expect(device.api.getRequests("signOut")).toMatchObject([
      { body: { refreshToken: buildTokens(member).refreshToken } },
    ]);
  });

  test("keeps the lock on for the same user", async () => {
    await signIn(member);

    await backgroundApp(5 * MINUTE_MS);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("does not apply the lock to another user", async () => {
    await signIn(seller);

    await restartApp(device);

    expect(await screen.findByRole("tab", { name: "Carteira" })).toBeOnTheScreen();
  });
});
