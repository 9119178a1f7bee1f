import { createEncryptedStorage, createKeyLoader, UnreadableValueError } from "./encryptedStorage";
import type { LocalSale, SaleKey } from "./localSale";
import type { DeviceServices } from "../device/services";
import type { SecureStorage } from "../device/storage";
import type { Bytes } from "../lib/documents";
import { createSerialQueue } from "../lib/serialQueue";

const ROW_VERSION = 1;

interface SaleRow {
  version: number;
  sale: LocalSale;
}

export interface StoredSales {
  sales: LocalSale[];
  /** Rows that cannot be decrypted or have an unknown version. They and their documents are left untouched. */
  unreadableIds: string[];
}

export class UnreadableDocumentError extends Error {}

function getSellerPrefix(sellerId: string): string {
  return `sale.${sellerId}.`;
}

function getRowName({ sellerId, id }: SaleKey): string {
  return getSellerPrefix(sellerId) + id;
}

function getFilePrefix(key: SaleKey): string {
  return `${getRowName(key)}.`;
}

function listDocumentFileNames(sale: LocalSale): string[] {
  return sale.documents.map((document) => getFilePrefix(sale) + document.id);
}

/** A keystore or database failure can be transient, so it must not lead the seller to discard an intact row. */
function ignoreUnreadableValue(error: unknown): null {
  if (error instanceof UnreadableValueError) {
    return null;
  }
  throw error;
}

/**
 * Stores drafts and queued sales: one row per sale and one file per document, encrypted with a key per seller.
 * Nothing deletes that key, so the sales outlive sign-out and cache resets.
 */
export class SaleRepository {
  private readonly keyLoaders = new Map<string, () => Promise<string>>();
  // The wizard and the outbox both read, change and write rows.
  private readonly enqueueOperation = createSerialQueue();

  constructor(private readonly services: DeviceServices) {}

  loadSales(sellerId: string): Promise<StoredSales> {
    return this.enqueueOperation(async () => {
      const storedSales = await this.readRows(sellerId);
      await this.deleteOrphanedFiles(sellerId, storedSales);
      return storedSales;
    });
  }

  createSale(sale: LocalSale): Promise<void> {
    return this.enqueueOperation(async () => {
      if ((await this.readRow(sale)) !== null) {
        throw new Error(`a sale with id=${sale.id} is already stored`);
      }
      await this.writeRow(sale);
    });
  }

  /** Returns the stored result, or null if the sale was deleted. Deletes the files of documents that were removed. */
  updateSale(key: SaleKey, applyChange: (sale: LocalSale) => LocalSale): Promise<LocalSale | null> {
    return this.enqueueOperation(async () => {
      const storedSale = await this.readRow(key);
      if (storedSale === null) {
        return null;
      }
      const sale = applyChange(storedSale);
      await this.writeRow(sale);
      if (sale.documents !== storedSale.documents) {
        const [oldNames, newNames] = [listDocumentFileNames(storedSale), listDocumentFileNames(sale)];
        await this.deleteFiles((name) => oldNames.includes(name) && !newNames.includes(name));
      }
      return sale;
    });
  }

  deleteSale(key: SaleKey): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.getRowStorage(key).removeItem(getRowName(key));
      await this.deleteFiles((name) => name.startsWith(getFilePrefix(key)));
    });
  }

  /** Precedes the update that adds the document, so that a row never names a missing file. */
  async writeDocument(key: SaleKey, documentId: string, bytes: Bytes): Promise<void> {
    const { crypto, fileStorage } = this.services;
    const loadKey = this.getKeyLoader(key);
    await fileStorage.writeFile(getFilePrefix(key) + documentId, await crypto.encryptBytes(bytes, await loadKey()));
  }

  async readDocument(key: SaleKey, documentId: string): Promise<Bytes> {
    const { crypto, fileStorage } = this.services;
    const loadKey = this.getKeyLoader(key);
    try {
      return await crypto.decryptBytes(await fileStorage.readFile(getFilePrefix(key) + documentId), await loadKey());
    } catch (cause) {
      throw new UnreadableDocumentError(`documentId=${documentId} is missing or cannot be decrypted`, { cause });
    }
  }

  private getKeyLoader({ sellerId }: SaleKey): () => Promise<string> {
    const loadKey = this.keyLoaders.get(sellerId) ?? createKeyLoader(this.services, `sales.key.${sellerId}`);
    this.keyLoaders.set(sellerId, loadKey);
    return loadKey;
  }

  private getRowStorage(key: SaleKey): SecureStorage {
    return createEncryptedStorage(this.services, this.getKeyLoader(key));
  }

  private async readRows(sellerId: string): Promise<StoredSales> {
    const prefix = getSellerPrefix(sellerId);
    const rowNames = (await this.services.storage.getAllKeys()).filter((name) => name.startsWith(prefix));
    const ids = rowNames.map((name) => name.slice(prefix.length));
    const rows = await Promise.all(ids.map((id) => this.readRow({ sellerId, id }).catch(ignoreUnreadableValue)));
    return {
      sales: rows.filter((sale) => sale !== null),
      unreadableIds: ids.filter((_id, index) => rows[index] === null),
    };
  }

  private async readRow(key: SaleKey): Promise<LocalSale | null> {
    const text = await this.getRowStorage(key).getItem(getRowName(key));
    if (text === null) {
      return null;
    }
    const { version, sale }: SaleRow = JSON.parse(text);
    if (version !== ROW_VERSION) {
      throw new UnreadableValueError(`the sale with id=${key.id} has version=${version}, expected ${ROW_VERSION}`);
    }
    return sale;
  }

  private writeRow(sale: LocalSale): Promise<void> {
    const row: SaleRow = { version: ROW_VERSION, sale };
    return this.getRowStorage(sale).setItem(getRowName(sale), JSON.stringify(row));
  }

  /** A file has no row when the app was killed between the two writes. */
  private deleteOrphanedFiles(sellerId: string, { sales, unreadableIds }: StoredSales): Promise<void> {
    const usedPrefixes = [
      ...sales.flatMap(listDocumentFileNames),
      ...unreadableIds.map((id) => getFilePrefix({ sellerId, id })),
    ];
    return this.deleteFiles(
      (name) => name.startsWith(getSellerPrefix(sellerId)) && !usedPrefixes.some((prefix) => name.startsWith(prefix)),
    );
  }

  /** A file that cannot be deleted is an orphan at the next start-up, which tries again. */
  private async deleteFiles(isObsolete: (name: string) => boolean): Promise<void> {
    const { fileStorage } = this.services;
    const names = await fileStorage.listFileNames().catch(() => []);
    await Promise.allSettled(names.filter(isObsolete).map((name) => fileStorage.deleteFile(name)));
  }
}
