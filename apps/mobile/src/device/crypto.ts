import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, randomUUID } from "expo-crypto";

import type { Bytes } from "../lib/documents";

/** AES-256-GCM. Keys are base64; a ciphertext is the nonce, the encrypted bytes and the tag. */
export interface CryptoService {
  generateId(): string;
  generateKey(): Promise<string>;
  /** Returns the ciphertext as base64. */
  encryptText(text: string, key: string): Promise<string>;
  /** Rejects if `ciphertext` was altered or encrypted with another key. */
  decryptText(ciphertext: string, key: string): Promise<string>;
  encryptBytes(bytes: Bytes, key: string): Promise<Bytes>;
  /** Rejects as `decryptText` does. */
  decryptBytes(ciphertext: Bytes, key: string): Promise<Bytes>;
}

function importKey(key: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(key, "base64");
}

export const nativeCrypto: CryptoService = {
  generateId: randomUUID,

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded("base64");
  },

  async encryptText(text, key) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await importKey(key));
    return sealedData.combined("base64");
  },

  async decryptText(ciphertext, key) {
    const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await importKey(key));
    return new TextDecoder().decode(bytes);
  },

  async encryptBytes(bytes, key) {
    const sealedData = await aesEncryptAsync(bytes, await importKey(key));
    return new Uint8Array(await sealedData.combined());
  },

  async decryptBytes(ciphertext, key) {
    return new Uint8Array(await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await importKey(key)));
  },
};
