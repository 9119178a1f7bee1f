import type { CryptoService } from "@cotalume/mobile/src/device/crypto";
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

function encryptBytes(bytes: Uint8Array, key: string): Buffer<ArrayBuffer> {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(key, "base64"), nonce);
  return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}

function decryptBytes(ciphertext: Uint8Array, key: string): Buffer<ArrayBuffer> {
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, "base64"), ciphertext.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(ciphertext.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]);
}

/** Real AES-GCM. It uses no thread pool, so fake timers order every write. */
export const nodeCrypto: CryptoService = {
  generateId: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString("base64"),
  encryptBytes: async (bytes, key) => Uint8Array.from(encryptBytes(bytes, key)),
  decryptBytes: async (ciphertext, key) => Uint8Array.from(decryptBytes(ciphertext, key)),
  encryptText: async (text, key) => encryptBytes(Buffer.from(text), key).toString("base64"),
  decryptText: async (ciphertext, key) => decryptBytes(Buffer.from(ciphertext, "base64"), key).toString(),
};
