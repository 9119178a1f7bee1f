import type { FileStorage } from "@cotalume/mobile/src/device/fileStorage";

/** The origin's private file system. */
export const browserFileStorage: FileStorage = {
  async readFile(name) {
    const directory = await navigator.storage.getDirectory();
    const file = await (await directory.getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },

  async writeFile(name, bytes) {
    const directory = await navigator.storage.getDirectory();
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await stream.write(bytes);
    await stream.close();
  },

  async deleteFile(name) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(name);
  },

  async listFileNames() {
    const directory = await navigator.storage.getDirectory();
    const names: string[] = [];
    for await (const name of directory.keys()) {
      names.push(name);
    }
    return names;
  },
};
