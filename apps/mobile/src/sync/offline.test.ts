import { flushTimers, pressControl, renderApp, restartApp, setAppState, setOnline, signOut } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { balanceSlip } from "@cotalume/fakes/fixtures/slips";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { buildTokens, member } from "@cotalume/fakes/fixtures/users";
import { act, screen } from "@testing-library/react-native";

import { TOKENS_STORAGE_KEY } from "../api/client";
import { addDays } from "../lib/dates";

async function syncMember() {
  const device = new FakeDevice(member);
  await renderApp(device);
  await screen.findByText("Minhas cotas");
  await flushTimers();
  return device;
}

async function restartOffline(device) {
  await setOnline(device, false);
  await restartApp(device);
}

describe("after a cold start with no connection", () => {
  test("the statement says when it was last updated", async () => {
    await restartOffline(await syncMember());

    expect(await screen.findByText(/Sem conexão. Atualizado hoje às 12:00/)).toBeOnTheScreen();
  });

  test("installments open although they were never visited", async () => {
    await restartOffline(await syncMember());

    await pressControl(/Grupo 2087/);

    expect(await screen.findByText("54 dias de atraso")).toBeOnTheScreen();
  });

  test("an issued slip opens although it was never visited", async () => {
    await restartOffline(await syncMember());

    await pressControl("Boletos", "tab");
    await pressControl(/Quitação/);

    expect(await screen.findByText(/00190.00009/)).toBeOnTheScreen();
  });

  test.each([
    ["23:59", 0, /00190.00009/],
    ["00:00", 1, /Este boleto venceu/],
  ])("at %s in Brasília, %i days after its due date, an issued slip shows %s", async (time, dayCount, expectedText) => {
    const device = await syncMember();
    jest.setSystemTime(Date.parse(`${addDays(balanceSlip.dueDate, dayCount)}T${time}-03:00`));
    await restartOffline(device);

    await pressControl("Boletos", "tab");
    await pressControl(/Quitação/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("a slip past its due date is listed as expired", async () => {
    const device = await syncMember();
    jest.setSystemTime(Date.parse(addDays(balanceSlip.dueDate, 2)));
    await restartOffline(device);

    await pressControl("Boletos", "tab");

    expect(await screen.findByRole("button", { name: /Quitação/ })).toHaveTextContent(/Vencido/);
  });

  test("sign-out deletes the tokens", async () => {
    const device = await syncMember();
    await restartOffline(device);

    await signOut();

    expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
  });

  test("slip actions are disabled with the reason", async () => {
    await restartOffline(await syncMember());

    await pressControl(/Grupo 2087/);

    expect(await screen.findByRole("button", { name: "Quitar" })).toBeDisabled();
    expect(screen.getByText(/Boletos e lances precisam de internet/)).toBeOnTheScreen();
  });
});

describe("a session that was signed out with no connection", () => {
  const { refreshToken } = buildTokens(member);

  async function signOutOffline() {
    const device = await syncMember();
    await setOnline(device, false);
    await signOut();
    return device;
  }

  test("is revoked on reconnecting", async () => {
    const device = await signOutOffline();

    await setOnline(device, true);
    await flushTimers();

    expect(device.api.getRequests("signOut")).toMatchObject([{ body: { refreshToken } }]);
  });

  test("is revoked at the next start", async () => {
    const device = await signOutOffline();
    device.connectivity.isOnline = true;

    await restartApp(device);
    await flushTimers();

    expect(device.api.getRequests("signOut")).toMatchObject([{ body: { refreshToken } }]);
  });

  test("is not restored while its revocation is pending", async () => {
    await restartApp(await signOutOffline());

    expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
  });

  test("leaves no token on the phone once it is revoked", async () => {
    const device = await signOutOffline();

    await setOnline(device, true);
    await flushTimers();

    expect(JSON.stringify([...device.secureStorage.values])).not.toContain(refreshToken);
  });
});

describe("the stored cache", () => {
  test.each([member.cpf, "Marina", "29333332", buildTokens(member).refreshToken])(
    "does not contain %s in plain text",
    async (text) => {
      const device = await syncMember();

      expect(device.storage.values.has("persist:api")).toBe(true);
      expect(JSON.stringify([...device.storage.values])).not.toContain(text);
    },
  );

  test("is fetched again when it cannot be decrypted", async () => {
    const device = await syncMember();
    await device.secureStorage.setItem("cache.key", await device.crypto.generateKey());

    await restartApp(device);

    expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
  });

  test("does not end the session when it is discarded offline", async () => {
    const device = await syncMember();
    await device.secureStorage.removeItem("cache.key");

    await restartOffline(device);

    expect(await screen.findByRole("tab", { name: "Cotas" })).toBeOnTheScreen();
  });

  test("holds nothing of the user after sign-out", async () => {
    const device = await syncMember();

    await signOut();

    const key = await device.secureStorage.getItem("cache.key");
    const ciphertexts = [...device.storage.values].filter(([name]) => name.startsWith("persist:"));
    const texts = await Promise.all(ciphertexts.map(([, ciphertext]) => device.crypto.decryptText(ciphertext, key)));
    expect(texts.join()).not.toMatch(/Marina|29333332/);
  });
});

describe("the statement is fetched again", () => {
  test.each([
    ["on a live update", (device) => act(() => device.liveUpdates.handlers.onInvalidate(["statement"]))],
    ["when the socket reconnects", (device) => act(() => device.liveUpdates.handlers.onReconnect())],
    ["when the phone reconnects", (device) => setOnline(device, false).then(() => setOnline(device, true))],
    ["on returning to the foreground", () => setAppState("active")],
  ])("%s", async (_name, triggerEvent) => {
    const device = await syncMember();
    device.api.setResponse("getStatement", buildStatement({ outstandingBalance: 1_00 }));

    await triggerEvent(device);

    expect(await screen.findByText("R$ 1,00")).toBeOnTheScreen();
  });
});
