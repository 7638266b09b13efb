import type { SecretName, SecureStore } from "@/platform/secureStore";

const MAX_VALUE_BYTES = 2048;

export class FakeSecureStore implements SecureStore {
  readonly values = new Map<SecretName, string>();
  /** False models a locked keychain or a keystore failure: reads and writes reject. */
  isReadable = true;

  async get(name: SecretName): Promise<string | null> {
    this.assertReadable(name);
    return this.values.get(name) ?? null;
  }

  async set(name: SecretName, value: string): Promise<void> {
    this.assertReadable(name);
    if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
      throw new Error(`Secret ${name} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    this.values.set(name, value);
  }

  async remove(name: SecretName): Promise<void> {
    this.values.delete(name);
  }

  async clear(): Promise<void> {
    this.values.clear();
  }

  private assertReadable(name: SecretName): void {
    if (!this.isReadable) throw new Error(`Secret ${name} is unavailable`);
  }
}
