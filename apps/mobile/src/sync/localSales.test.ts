import { FakeApiError } from "@cotalume/fakes/api";
import { fillField, flushTimers, pressControl, renderApp, restartApp, setOnline, signOut } from "@cotalume/fakes/app";
import { photoBytes, uploadedDocument } from "@cotalume/fakes/fixtures/sales";
import { buildTokens, seller } from "@cotalume/fakes/fixtures/users";
import {
  acceptSales,
  createSellerDevice,
  createSellerStore,
  loadStoredSales,
  storeLocalSale,
} from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

import { restoreLocalSales } from "./localSales";
import { selectLocalSales } from "../store/localSalesSlice";
import { endSession } from "../store/sessionThunks";

const otherSeller = { ...seller, id: "other-seller-id", name: "Sônia Vasconcelos" };

async function signIn(device, user) {
  await fillField("CPF ou e-mail", user.email);
  await fillField("Senha", "password");
  acceptSales(device);
  device.api.setResponse("signIn", buildTokens(user));
  device.api.setResponse("getUser", user);
  await pressControl("Entrar");
  await screen.findByRole("tab", { name: "Vendas" });
  await flushTimers();
}

async function switchUser(device, user) {
  await signOut();
  await signIn(device, user);
}

/** Starts with a draft, and a queued sale whose first upload is unanswered until `respondToUpload` is called. */
async function startWithUnsentSales() {
  const device = createSellerDevice();
  let respondToUpload;
  device.api.setHandler("uploadDocument", () => new Promise((resolve) => (respondToUpload = resolve)));
  await storeLocalSale(device);
  await storeLocalSale(device, { id: "draft-id", status: "draft" });
  await renderApp(device);
  await flushTimers();
  return { device, respondToUpload };
}

test("sign-out warns of unsent sales", async () => {
  await startWithUnsentSales();

  await pressControl("Conta", "tab");
  await pressControl("Sair da conta");

  expect(await screen.findByText(/2 vendas ainda não foram enviadas/)).toBeOnTheScreen();
});

test("sign-out deletes the decrypted copy of a document that is being uploaded", async () => {
  const { device } = await startWithUnsentSales();

  await signOut();

  expect(device.temporaryFiles.files.size).toBe(0);
});

test("a load that finishes after sign-out does not reach the state", async () => {
  const device = createSellerDevice();
  await storeLocalSale(device);
  const store = await createSellerStore(device);

  await Promise.all([store.dispatch(restoreLocalSales(seller.id)), store.dispatch(endSession("signedOut"))]);

  expect(selectLocalSales(store.getState())).toEqual([]);
});

describe("a second user of the phone", () => {
  test("sees none of the first user's sales", async () => {
    const { device } = await startWithUnsentSales();

    await switchUser(device, otherSeller);
    await pressControl("Vendas", "tab");

    expect(await screen.findByText("Nenhuma venda ainda")).toBeOnTheScreen();
  });

  test.each([
    ["succeeds", () => uploadedDocument],
    ["gets a 401", () => Promise.reject(new FakeApiError(401, "invalid_session"))],
  ])("sends none of them when the first user's upload %s late", async (_name, buildResponse) => {
    const { device, respondToUpload } = await startWithUnsentSales();
    await switchUser(device, otherSeller);

    respondToUpload(buildResponse());
    await flushTimers();

    const requests = [...device.api.getRequests("uploadDocument"), ...device.api.getRequests("submitSale")];
    expect(requests).toMatchObject([{ authorization: `Bearer ${buildTokens(seller).accessToken}` }]);
  });

  test("does not see a sale whose upload succeeds late", async () => {
    const { device, respondToUpload } = await startWithUnsentSales();
    await switchUser(device, otherSeller);

    respondToUpload(uploadedDocument);
    await flushTimers();

    expect(screen.getByRole("button", { name: "Aguardando envio: 0" })).toBeOnTheScreen();
  });

  test("leaves them for the first user's next session", async () => {
    const { device } = await startWithUnsentSales();
    await switchUser(device, otherSeller);

    await switchUser(device, seller);

    expect(device.api.getRequests("submitSale")).toMatchObject([{ body: { id: "sale-id" } }]);
    expect(await loadStoredSales(device)).toMatchObject([{ id: "draft-id" }]);
  });
});

test("a queued sale outlives a session that was revoked while the phone was offline", async () => {
  const device = createSellerDevice();
  await storeLocalSale(device);
  await setOnline(device, false);
  await renderApp(device);
  device.api.setError("uploadDocument", 401, "invalid_session");
  device.api.setError("refreshSession", 401, "invalid_session");
  await setOnline(device, true);

  await signIn(device, seller);

  expect(device.api.getRequests("submitSale")).toMatchObject([{ body: { id: "sale-id" } }]);
});

test("unsent sales outlive the loss of the cache's key", async () => {
  const { device } = await startWithUnsentSales();
  await device.secureStorage.removeItem("cache.key");

  await restartApp(device);

  expect(await screen.findByRole("button", { name: "Rascunhos: 1" })).toBeOnTheScreen();
});

test("start-up deletes the temporary files of a killed process", async () => {
  const device = createSellerDevice();
  await device.temporaryFiles.createFile(photoBytes);

  await renderApp(device);
  await flushTimers();

  expect(device.temporaryFiles.files.size).toBe(0);
});

test("a failed load can be retried", async () => {
  const device = createSellerDevice();
  await storeLocalSale(device, { status: "draft" });
  jest.spyOn(device.storage, "getAllKeys").mockRejectedValueOnce(new Error("database is locked"));
  await renderApp(device);

  await pressControl("Tentar novamente");

  expect(await screen.findByRole("button", { name: "Rascunhos: 1" })).toBeOnTheScreen();
});

describe("an unreadable sale", () => {
  const ROW_NAME = `sale.${seller.id}.unreadable-id`;

  async function startWithUnreadableSale() {
    const device = createSellerDevice();
    await device.storage.setItem(ROW_NAME, "corrupted");
    await renderApp(device);
    return device;
  }

  test("is reported", async () => {
    await startWithUnreadableSale();

    expect(await screen.findByText(/Uma venda guardada neste aparelho não pôde ser lida/)).toBeOnTheScreen();
  });

  test("is deleted when the seller confirms", async () => {
    const device = await startWithUnreadableSale();

    await pressControl("Descartar o que está ilegível");
    await pressControl("Descartar");
    await flushTimers();

    expect(device.storage.values.has(ROW_NAME)).toBe(false);
  });
});
