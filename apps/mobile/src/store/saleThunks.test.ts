import { saleClient } from "@cotalume/fakes/fixtures/sales";
import { createSellerDevice, createSellerStore, loadStoredSales, storeLocalSale } from "@cotalume/fakes/sales";

import { selectLocalSales } from "./localSalesSlice";
import { queueSale, updateDraft } from "./saleThunks";
import { endSession } from "./sessionThunks";

let device;

beforeEach(() => {
  device = createSellerDevice();
});

describe("queueing a draft", () => {
  test("puts it after the sales already queued", async () => {
    const draft = await storeLocalSale(device, { status: "draft" });
    await storeLocalSale(device, { id: "earlier", queueIndex: 3 });
    const store = await createSellerStore(device);

    await store.dispatch(queueSale(draft));

    expect(await loadStoredSales(device)).toMatchObject([{ id: draft.id, queueIndex: 4 }, { queueIndex: 3 }]);
  });

  test("normalizes the client's data", async () => {
    const client = { ...saleClient, cpf: "390.533.447-05", email: "Joana@Example.com " };
    const draft = await storeLocalSale(device, { status: "draft", client });
    const store = await createSellerStore(device);

    await store.dispatch(queueSale(draft));

    expect(await loadStoredSales(device)).toMatchObject([{ client: saleClient }]);
  });

  test("requires its signature", async () => {
    const draft = await storeLocalSale(device, { status: "draft", acceptedAt: null });
    const store = await createSellerStore(device);

    await expect(store.dispatch(queueSale(draft))).rejects.toThrow("has no acceptedAt");
  });
});

test("a late draft update leaves a queued sale unchanged", async () => {
  const sale = await storeLocalSale(device);
  const store = await createSellerStore(device);

  await store.dispatch(updateDraft(sale, () => ({ documents: [] })));

  expect(await loadStoredSales(device)).toEqual([sale]);
});

test("a write that finishes after sign-out does not reach the state", async () => {
  const draft = await storeLocalSale(device, { status: "draft" });
  const store = await createSellerStore(device);
  const write = store.dispatch(updateDraft(draft, () => ({ step: "client" })));

  await Promise.all([store.dispatch(endSession("signedOut")), write]);

  expect(selectLocalSales(store.getState())).toEqual([]);
});
