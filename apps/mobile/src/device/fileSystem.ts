import type { Directory, File } from "expo-file-system";

import type { Bytes } from "../lib/documents";

/** Creates the parent directories and replaces an existing file. Returns the file's URI. */
export async function writeBytes(file: File, bytes: Bytes): Promise<string> {
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file.uri;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
