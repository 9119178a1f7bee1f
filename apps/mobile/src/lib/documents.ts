export type Bytes = Uint8Array<ArrayBuffer>;

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

const SIGNATURES = [
  { mime: "image/jpeg", prefix: [0xff, 0xd8, 0xff] },
  { mime: "image/png", prefix: [0x89, 0x50, 0x4e, 0x47] },
  { mime: "application/pdf", prefix: [0x25, 0x50, 0x44, 0x46] },
] as const;

export type DocumentMime = (typeof SIGNATURES)[number]["mime"];

/** Reads the type from the content, as the server does. Returns undefined for any other type. */
export function detectMime(bytes: Bytes): DocumentMime | undefined {
  return SIGNATURES.find(({ prefix }) => prefix.every((byte, index) => bytes[index] === byte))?.mime;
}
