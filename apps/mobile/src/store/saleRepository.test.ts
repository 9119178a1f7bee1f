import { FakeDevice } from "@cotalume/fakes/device";
import { photoBytes, saleClient } from "@cotalume/fakes/fixtures/sales";
import { seller } from "@cotalume/fakes/fixtures/users";
import { storeLocalSale } from "@cotalume/fakes/sales";

import { SaleRepository } from "./saleRepository";

const ROW_NAME = `sale.${seller.id}.sale-id`;

async function createRepositoryWithSale() {
  const device = new FakeDevice();
  const sale = await storeLocalSale(device);
  return { device, sale, repository: new SaleRepository(device) };
}

test("a row holds none of the client's data in plain text", async () => {
  const { device } = await createRepositoryWithSale();

  expect(Buffer.from(device.storage.values.get(ROW_NAME), "base64").toString()).not.toContain(saleClient.cpf);
});

test("a document's file does not hold its content in plain text", async () => {
  const { device } = await createRepositoryWithSale();

  expect(Buffer.concat([...device.fileStorage.files.values()]).toString()).not.toContain("photo of a document");
});

test("reads a document back", async () => {
  const { repository, sale } = await createRepositoryWithSale();

  expect(await repository.readDocument(sale, sale.documents[0].id)).toEqual(photoBytes);
});

test("another seller's key does not decrypt a row", async () => {
  const { device, repository } = await createRepositoryWithSale();
  await device.storage.setItem("sale.other-seller.sale-id", device.storage.values.get(ROW_NAME));

  expect(await repository.loadSales("other-seller")).toEqual({ sales: [], unreadableIds: ["sale-id"] });
});

test.each(["secureStorage", "storage"])("a failure of %s does not mark a sale as unreadable", async (serviceName) => {
  const { device, repository } = await createRepositoryWithSale();
  jest.spyOn(device[serviceName], "getItem").mockRejectedValueOnce(new Error("temporarily unavailable"));

  await expect(repository.loadSales(seller.id)).rejects.toThrow("temporarily unavailable");
});

test("loading one seller's sales keeps another seller's files", async () => {
  const { device, repository } = await createRepositoryWithSale();

  await repository.loadSales("other-seller");

  expect(device.fileStorage.files.size).toBe(2);
});

test("concurrent updates both apply", async () => {
  const { repository, sale } = await createRepositoryWithSale();

  const [, result] = await Promise.all([
    repository.updateSale(sale, (stored) => ({ ...stored, step: "client" })),
    repository.updateSale(sale, (stored) => ({ ...stored, queueIndex: 7 })),
  ]);

  expect(result).toMatchObject({ step: "client", queueIndex: 7 });
});

test("an update does not recreate a deleted sale", async () => {
  const { device, repository, sale } = await createRepositoryWithSale();
  await repository.deleteSale(sale);

  await repository.updateSale(sale, () => sale);

  expect(device.storage.values.size).toBe(0);
});

test("removing a document deletes only its file", async () => {
  const { device, repository, sale } = await createRepositoryWithSale();

  await repository.updateSale(sale, (stored) => ({ ...stored, documents: stored.documents.slice(1) }));

  expect(await device.fileStorage.listFileNames()).toEqual([`${ROW_NAME}.sale-id-address_proof`]);
});

test("loading deletes a file that no row names", async () => {
  const { device, repository, sale } = await createRepositoryWithSale();
  await repository.writeDocument(sale, "orphan", photoBytes);

  await repository.loadSales(seller.id);

  expect(await device.fileStorage.listFileNames()).not.toContain(`${ROW_NAME}.orphan`);
});

describe.each([
  ["cannot be decrypted", async () => "corrupted"],
  [
    "has a newer version",
    async (device) =>
      device.crypto.encryptText('{"version":2}', await device.secureStorage.getItem(`sales.key.${seller.id}`)),
  ],
])("a row that %s", (_name, buildRow) => {
  async function createRepositoryWithUnreadableRow() {
    const context = await createRepositoryWithSale();
    const row = await buildRow(context.device);
    await context.device.storage.setItem(ROW_NAME, row);
    return { ...context, row };
  }

  test("does not hide the others", async () => {
    const { device, repository } = await createRepositoryWithUnreadableRow();
    const otherSale = await storeLocalSale(device, { id: "other-id" });

    expect(await repository.loadSales(seller.id)).toEqual({ sales: [otherSale], unreadableIds: ["sale-id"] });
  });

  test("keeps its documents", async () => {
    const { device, repository } = await createRepositoryWithUnreadableRow();

    await repository.loadSales(seller.id);

    expect(device.fileStorage.files.size).toBe(2);
  });

  test("is never overwritten", async () => {
    const { device, repository, sale, row } = await createRepositoryWithUnreadableRow();

    await expect(repository.updateSale(sale, () => sale)).rejects.toThrow();
    await expect(repository.createSale(sale)).rejects.toThrow();

    expect(device.storage.values.get(ROW_NAME)).toBe(row);
  });
});
