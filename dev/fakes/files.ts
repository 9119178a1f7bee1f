import type { FileStorage } from "@cotalume/mobile/src/device/fileStorage";
import type { TemporaryFiles } from "@cotalume/mobile/src/device/temporaryFiles";
import type { Bytes } from "@cotalume/mobile/src/lib/documents";
import { randomUUID } from "node:crypto";

export class FakeFileStorage implements FileStorage {
  readonly files: Map<string, Bytes>;

  constructor(initialFiles: Iterable<[string, Bytes]> = []) {
    this.files = new Map(initialFiles);
  }

  async readFile(name: string): Promise<Bytes> {
    const bytes = this.files.get(name);
    if (bytes === undefined) {
      throw new Error(`no file has name=${name}`);
    }
    return bytes;
  }

  async writeFile(name: string, bytes: Bytes): Promise<void> {
    this.files.set(name, bytes);
  }

  async deleteFile(name: string): Promise<void> {
    this.files.delete(name);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }
}

export class FakeTemporaryFiles implements TemporaryFiles {
  readonly files = new Map<string, Bytes>();
  readonly openFile = jest.fn().mockResolvedValue(undefined);

  async createFile(bytes: Bytes): Promise<string> {
    const uri = `file:///cache/${randomUUID()}`;
    this.files.set(uri, bytes);
    return uri;
  }

  deleteFile(uri: string): void {
    this.files.delete(uri);
  }

  deleteAll(): void {
    this.files.clear();
  }
}
