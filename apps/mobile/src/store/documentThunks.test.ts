import { createSellerDevice, createSellerStore, loadStoredSales, storeLocalSale } from "@cotalume/fakes/sales";

import { captureDocument } from "./documentThunks";

test("a failed picker leaves no pending document in the draft", async () => {
  const device = createSellerDevice();
  const draft = await storeLocalSale(device, { status: "draft" });
  const store = await createSellerStore(device);
  device.documentPicker.pickDocument.mockRejectedValue(new Error("no camera app"));

  await expect(store.dispatch(captureDocument(draft, { kind: "id_back" }, "camera"))).rejects.toThrow("no camera app");

  expect(await loadStoredSales(device)).toMatchObject([{ pendingDocument: null }]);
});
