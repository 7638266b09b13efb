import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Language } from "@/common/i18n/createI18n";
import type { KeyValueStore } from "@/platform/keyValueStore";

export interface Preferences {
  theme: "system" | "light" | "dark";
  language: "system" | Language;
  autoLockMinutes: 0 | 1 | 5;
  isBiometricsEnabled: boolean;
  areRenewalNoticesEnabled: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

const DEFAULTS: Preferences = {
  theme: "system",
  language: "system",
  autoLockMinutes: 1,
  isBiometricsEnabled: false,
  areRenewalNoticesEnabled: true,
};

/** Kept outside the database, because the recovery screen needs the theme and language too. */
export async function loadPreferences(
  keyValueStore: KeyValueStore,
): Promise<PreferencesStore> {
  const store = createStore(
    persist(() => DEFAULTS, {
      name: "preferences",
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
