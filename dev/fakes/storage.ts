import type { KeyValueStorage } from "@cotalume/mobile/src/device/storage";

export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(initialValues: Iterable<[string, string]> = []) {
    this.values = new Map(initialValues);
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
