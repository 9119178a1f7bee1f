import type { DeviceServices } from "../device/services";
import type { SecureStorage } from "../device/storage";
import { createSerialQueue } from "../lib/serialQueue";

type StorageServices = Pick<DeviceServices, "crypto" | "secureStorage" | "storage">;

/** A stored value was read, but cannot be decrypted or interpreted. */
export class UnreadableValueError extends Error {}

/** Returns a function that resolves to the key under `keyName` in secure storage, creating the key on first use. */
export function createKeyLoader({ crypto, secureStorage }: StorageServices, keyName: string): () => Promise<string> {
  let keyPromise: Promise<string> | undefined;

  async function loadOrCreateKey(): Promise<string> {
    const storedKey = await secureStorage.getItem(keyName);
    if (storedKey !== null) {
      return storedKey;
    }
    const newKey = await crypto.generateKey();
    await secureStorage.setItem(keyName, newKey);
    return newKey;
  }

  return () =>
    (keyPromise ??= loadOrCreateKey().catch((error: unknown) => {
      keyPromise = undefined;
      throw error;
    }));
}

/** `getItem` rejects with `UnreadableValueError` if a value cannot be decrypted. */
export function createEncryptedStorage(
  { crypto, storage }: StorageServices,
  loadKey: () => Promise<string>,
): SecureStorage {
  // Encrypting a large value takes longer than a small one, so without a queue an older write could finish last.
  const enqueueWrite = createSerialQueue();

  return {
    async getItem(key) {
      const ciphertext = await storage.getItem(key);
      if (ciphertext === null) {
        return null;
      }
      return crypto.decryptText(ciphertext, await loadKey()).catch((cause: unknown) => {
        throw new UnreadableValueError(`the value of key=${key} cannot be decrypted`, { cause });
      });
    },
    setItem: (key, value) =>
      enqueueWrite(async () => storage.setItem(key, await crypto.encryptText(value, await loadKey()))),
    removeItem: (key) => enqueueWrite(() => storage.removeItem(key)),
  };
}
