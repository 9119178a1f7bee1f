import { nodeCrypto } from "@cotalume/fakes/crypto";
import { photoBytes } from "@cotalume/fakes/fixtures/sales";

import { nativeCrypto } from "./crypto";

// expo-crypto is inert under Jest. As in its native module, a string argument is base64.
jest.mock("expo-crypto", () => {
  const { randomBytes, subtle } = jest.requireActual("node:crypto");
  const decodeInput = (input) => Buffer.from(input, "base64");
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: (key, encoding) =>
        subtle.importKey("raw", Buffer.from(key, encoding), "AES-GCM", false, ["encrypt", "decrypt"]),
    },
    AESSealedData: { fromCombined: decodeInput },
    async aesEncryptAsync(plaintext, key) {
      const iv = randomBytes(12);
      const bytes = Buffer.concat([
        iv,
        Buffer.from(await subtle.encrypt({ name: "AES-GCM", iv }, key, decodeInput(plaintext))),
      ]);
      return { combined: async (format) => (format === "base64" ? bytes.toString("base64") : bytes) };
    },
    aesDecryptAsync: async (bytes, key) =>
      new Uint8Array(await subtle.decrypt({ name: "AES-GCM", iv: bytes.subarray(0, 12) }, key, bytes.subarray(12))),
  };
});

const TEXT = "D'Ávila & <Filhos>";

test("encrypts text as standard AES-GCM", async () => {
  const key = await nativeCrypto.generateKey();

  const ciphertext = await nativeCrypto.encryptText(TEXT, key);

  expect(await nodeCrypto.decryptText(ciphertext, key)).toBe(TEXT);
});

test("decrypts standard AES-GCM", async () => {
  const key = await nativeCrypto.generateKey();

  expect(await nativeCrypto.decryptText(await nodeCrypto.encryptText(TEXT, key), key)).toBe(TEXT);
});

test("uses a new nonce for each encryption", async () => {
  const key = await nativeCrypto.generateKey();

  expect(await nativeCrypto.encryptText(TEXT, key)).not.toBe(await nativeCrypto.encryptText(TEXT, key));
});

test("rejects a ciphertext of another key", async () => {
  const ciphertext = await nativeCrypto.encryptText(TEXT, await nativeCrypto.generateKey());

  await expect(nativeCrypto.decryptText(ciphertext, await nativeCrypto.generateKey())).rejects.toThrow();
});

test("encrypts bytes as standard AES-GCM", async () => {
  const key = await nativeCrypto.generateKey();

  expect(await nodeCrypto.decryptBytes(await nativeCrypto.encryptBytes(photoBytes, key), key)).toEqual(photoBytes);
});

test("decrypts standard AES-GCM to bytes", async () => {
  const key = await nativeCrypto.generateKey();

  expect(await nativeCrypto.decryptBytes(await nodeCrypto.encryptBytes(photoBytes, key), key)).toEqual(photoBytes);
});
