import type { KeyValueStore } from "@/platform/keyValueStore";

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** False models a full disk: writes reject. */
  isWritable = true;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    // AsyncStorage throws on an empty array.
    if (entries.length === 0) throw new Error("multiSet: entries is empty");
    if (!this.isWritable) throw new Error("database or disk is full");
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }
}
