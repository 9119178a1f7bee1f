import type { SaleRequest } from "@cotalume/mobile/src/api/generated";
import { createAppStore } from "@cotalume/mobile/src/store/createStore";
import { buildDraft, type LocalSale, REQUIRED_DOCUMENT_KINDS } from "@cotalume/mobile/src/store/localSale";
import { localSalesLoaded } from "@cotalume/mobile/src/store/localSalesSlice";
import { SaleRepository } from "@cotalume/mobile/src/store/saleRepository";

import { FakeDevice } from "./device";
import { buildQuotas, buildReservation } from "./fixtures/reservations";
import { buildSale, photoBytes, saleClient, uploadedDocument } from "./fixtures/sales";
import { seller } from "./fixtures/users";

/** Makes the server accept every document and sale. */
export function acceptSales({ api }: FakeDevice): void {
  api.setResponse("uploadDocument", uploadedDocument);
  api.setHandler("getSale", ({ url }) => buildSale({ id: url.replace("/sales/", "") }));
  // The fake API does not type request bodies.
  api.setHandler("submitSale", ({ body }) => buildSale({ id: (body as SaleRequest).id }));
}

export function createSellerDevice(): FakeDevice {
  const device = new FakeDevice(seller);
  acceptSales(device);
  return device;
}

/** Stores a complete and signed sale of quota 204, queued unless `overrides` says otherwise. */
export async function storeLocalSale(device: FakeDevice, overrides: Partial<LocalSale> = {}): Promise<LocalSale> {
  const { id = "sale-id" } = overrides;
  const { id: reservationId, expiresAt, group } = buildReservation();
  const sale: LocalSale = {
    ...buildDraft({ id, sellerId: seller.id }, { reservationId, expiresAt, group, quotas: buildQuotas([204]) }),
    status: "pending_sync",
    step: "review",
    client: saleClient,
    documents: REQUIRED_DOCUMENT_KINDS.map((kind) => ({
      id: `${id}-${kind}`,
      kind,
      mime: "image/jpeg",
      sizeBytes: photoBytes.length,
      isUploaded: false,
    })),
    acceptedAt: "2027-01-08T14:30:00.000Z",
    ...overrides,
  };

  const repository = new SaleRepository(device);
  await Promise.all(sale.documents.map((document) => repository.writeDocument(sale, document.id, photoBytes)));
  await repository.createSale(sale);
  return sale;
}

export async function loadStoredSales(device: FakeDevice): Promise<LocalSale[]> {
  return (await new SaleRepository(device).loadSales(seller.id)).sales;
}

/** Creates the app's store with the seller's stored sales loaded, and with no screen or outbox running. */
export async function createSellerStore(device: FakeDevice): ReturnType<typeof createAppStore> {
  const store = await createAppStore(device);
  store.dispatch(localSalesLoaded({ sales: await loadStoredSales(device), unreadableIds: [] }));
  return store;
}
