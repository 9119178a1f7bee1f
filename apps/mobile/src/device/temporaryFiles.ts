import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { deleteIfExists, writeBytes } from "./fileSystem";
import type { Bytes, DocumentMime } from "../lib/documents";

/** Unencrypted copies of documents, which exist only during an upload or a preview. */
export interface TemporaryFiles {
  /** Returns the file's URI. */
  createFile(bytes: Bytes, mime: DocumentMime): Promise<string>;
  /** Opens the system's viewer. Rejects if no installed app shows the file's type. */
  openFile(uri: string): Promise<void>;
  deleteFile(uri: string): void;
  /** Also deletes what the pickers and uploads of a killed process left behind. */
  deleteAll(): void;
}

const DIRECTORY_NAME = "documents";
// Written by expo-image-picker, expo-document-picker, expo-image-manipulator and expo-file-system's iOS uploads.
const LIBRARY_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker", "ImageManipulator", "uploads"];
const EXTENSIONS: Record<DocumentMime, string> = { "image/jpeg": "jpg", "image/png": "png", "application/pdf": "pdf" };

export const nativeTemporaryFiles: TemporaryFiles = {
  async createFile(bytes, mime) {
    return writeBytes(new File(Paths.cache, DIRECTORY_NAME, `${randomUUID()}.${EXTENSIONS[mime]}`), bytes);
  },

  openFile: (uri) => new File(uri).preview(),

  deleteFile: (uri) => deleteIfExists(new File(uri)),

  deleteAll() {
    for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};
