import type { CryptoService } from "@cotalume/mobile/src/device/crypto";

const NONCE_LENGTH = 12;

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", decodeBase64(key), "AES-GCM", false, ["encrypt", "decrypt"]);
}

async function encryptBytes(bytes: Uint8Array<ArrayBuffer>, key: string): Promise<Uint8Array<ArrayBuffer>> {
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
  const encrypted = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, await importKey(key), bytes);
  return Uint8Array.from([...iv, ...new Uint8Array(encrypted)]);
}

async function decryptBytes(ciphertext: Uint8Array<ArrayBuffer>, key: string): Promise<Uint8Array<ArrayBuffer>> {
  const algorithm = { name: "AES-GCM", iv: ciphertext.slice(0, NONCE_LENGTH) };
  return new Uint8Array(await crypto.subtle.decrypt(algorithm, await importKey(key), ciphertext.slice(NONCE_LENGTH)));
}

/** AES-GCM through Web Crypto. */
export const browserCrypto: CryptoService = {
  generateId: () => crypto.randomUUID(),
  generateKey: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(32))),
  encryptBytes,
  decryptBytes,
  encryptText: async (text, key) => encodeBase64(await encryptBytes(new TextEncoder().encode(text), key)),
  decryptText: async (ciphertext, key) => new TextDecoder().decode(await decryptBytes(decodeBase64(ciphertext), key)),
};
