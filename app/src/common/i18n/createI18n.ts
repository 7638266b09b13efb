// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import { en } from "./en";
import { ptBR } from "./pt-BR";

export const LANGUAGES = ["en", "pt-BR"] as const;
export type Language = (typeof LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(
  preference: Language | "system",
  deviceLanguageTag: string,
): Language {
  if (preference !== "system") return preference;
  return deviceLanguageTag.startsWith("pt") ? "pt-BR" : "en";
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    resources: { en: { translation: en }, "pt-BR": { translation: ptBR } },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
}
