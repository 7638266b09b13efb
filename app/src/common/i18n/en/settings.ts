export const settings = {
  collection: "Your collection",
  backup: "Backup",
  backupHint: "Export or restore an encrypted file",
  renewalNoticesHint: "90 and 60 days before a CR or CRAF expires",
  security: "Security",
  biometrics: "Face or fingerprint",
  biometricsUnavailable: "Set one up in the phone's settings to use it here",
  autoLock: "Auto-lock",
  immediately: "Immediately",
  afterMinutes_one: "After {{count}} minute",
  afterMinutes_other: "After {{count}} minutes",
  appearance: "Appearance",
  theme: "Theme",
  themes: {
    system: "Same as the phone",
    light: "Light",
    dark: "Dark",
  },
  language: "Language",
  languages: {
    system: "Same as the phone",
    en: "English",
    "pt-BR": "Português (Brasil)",
  },
  about:
    "Coldre {{version}} organizes your paperwork. It sells and brokers nothing, and does not certify legal compliance.",
  privacy:
    "Files are read on this phone. Google's text recognition library sends usage metrics to Google, never your images or text.",
} as const;
