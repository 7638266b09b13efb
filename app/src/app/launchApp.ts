import type { i18n as I18n } from "i18next";

import { createI18n, resolveLanguage } from "@/common/i18n/createI18n";
import { logFailure } from "@/common/logging";
import {
  loadPreferences,
  type PreferencesStore,
} from "@/features/settings/services/preferences";
import type { Platform } from "@/platform/platform";
import type { Unsubscribe } from "@/platform/subscription";

import { createServices, type Services } from "./createServices";
import { openStorage, RecoveryError, type RecoveryCause } from "./openStorage";

export type Launch = {
  i18n: I18n;
  preferences: PreferencesStore;
  stop: Unsubscribe;
} & (
  | { status: "ready"; services: Services }
  | { status: "recovery"; cause: RecoveryCause }
);

/** Opens storage and starts the services, or reports why the data cannot be opened. */
export async function launchApp(platform: Platform): Promise<Launch> {
  const preferences = await loadPreferences(platform.keyValueStore);
  const getLanguage = () =>
    resolveLanguage(
      preferences.getState().language,
      platform.device.getLanguageTag(),
    );
  const i18n = createI18n(getLanguage());
  preferences.subscribe(() => {
    if (getLanguage() !== i18n.language)
      void i18n.changeLanguage(getLanguage());
  });

  try {
    const storage = await openStorage(platform);
    const services = await createServices({
      platform,
      storage,
      i18n,
      preferences,
    });
    return {
      status: "ready",
      services,
      i18n,
      preferences,
      stop: services.start(),
    };
  } catch (error) {
    logFailure("launchApp", error);
    const cause =
      error instanceof RecoveryError ? error.cause : "databaseUnreadable";
    return {
      status: "recovery",
      cause,
      i18n,
      preferences,
      stop: () => undefined,
    };
  }
}
