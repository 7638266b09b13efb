/**
 * `dataKey` and `pin` migrate to a new phone together with the data.
 * `session` stays on this phone and is readable by the background task.
 */
export type SecretName = "dataKey" | "pin" | "pinAttempts" | "plan" | "session";

/** The keychain or keystore. A value is at most 2,048 bytes. */
export interface SecureStore {
  /** Resolves to null only when the secret is absent; rejects when it is unreadable. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
  clear(): Promise<void>;
}
