import { Directory, File, Paths } from "expo-file-system";

import { writeBytes } from "./fileSystem";
import type { Bytes } from "../lib/documents";

/** Files that the system never purges. Names are relative, because an update can move the iOS container. */
export interface FileStorage {
  readFile(name: string): Promise<Bytes>;
  writeFile(name: string, bytes: Bytes): Promise<void>;
  deleteFile(name: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

function getStorageDirectory(): Directory {
  return new Directory(Paths.document, "files");
}

export const nativeFileStorage: FileStorage = {
  async readFile(name) {
    return new File(getStorageDirectory(), name).bytes();
  },

  async writeFile(name, bytes) {
    await writeBytes(new File(getStorageDirectory(), name), bytes);
  },

  async deleteFile(name) {
    new File(getStorageDirectory(), name).delete();
  },

  async listFileNames() {
    const directory = getStorageDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
