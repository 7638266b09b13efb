import { clear, createStore, del, get, set } from "idb-keyval";

import type { SecureStore } from "@/platform/secureStore";

/** Plain IndexedDB: a browser has no keychain. */
export function createSecureStore(): SecureStore {
  const secrets = createStore("secrets", "secrets");
  return {
    get: async (name) => (await get<string>(name, secrets)) ?? null,
    set: (name, value) => set(name, value, secrets),
    remove: (name) => del(name, secrets),
    clear: () => clear(secrets),
  };
}
