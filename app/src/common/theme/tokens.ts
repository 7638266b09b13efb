export const lightColors = {
  background: "#f8fafc",
  surface: "#ffffff",
  outline: "#e2dff5",
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  primaryContainer: "#ede9fe",
  text: "#0f172a",
  textMuted: "#55627a",
  valid: "#166534",
  validContainer: "#dcfce7",
  validBar: "#22c55e",
  expiring: "#92400e",
  expiringContainer: "#fef3c7",
  expiringBar: "#f59e0b",
  expired: "#b91c1c",
  expiredContainer: "#fee2e2",
  expiredBar: "#ef4444",
  gradientStart: "#7c3aed",
  gradientEnd: "#4c1d95",
  mutedGradientStart: "#55627a",
  mutedGradientEnd: "#334155",
  onGradient: "#ffffff",
  onGradientMuted: "#ede9fe",
  gradientOverlay: "rgba(255, 255, 255, 0.1)",
  viewerCanvas: "#0f172a",
  scrim: "rgba(15, 23, 42, 0.5)",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: "#0f172a",
  surface: "#1a2338",
  outline: "#2b3650",
  primary: "#c4a1fb",
  onPrimary: "#1e1040",
  primaryContainer: "#33245c",
  text: "#e2e8f0",
  textMuted: "#9aa8bf",
  valid: "#34d399",
  validContainer: "#0c3a32",
  expiring: "#fbbf24",
  expiringContainer: "#3f3012",
  expired: "#fca5a5",
  expiredContainer: "#4a1d27",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export type Tone = "primary" | "valid" | "expiring" | "expired" | "neutral";

/** The text and container colour of each tone. */
export const toneColors: Record<
  Tone,
  { foreground: keyof Colors; background: keyof Colors }
> = {
  primary: { foreground: "primary", background: "primaryContainer" },
  valid: { foreground: "valid", background: "validContainer" },
  expiring: { foreground: "expiring", background: "expiringContainer" },
  expired: { foreground: "expired", background: "expiredContainer" },
  neutral: { foreground: "textMuted", background: "outline" },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = {
  badge: 8,
  input: 12,
  button: 16,
  card: 20,
  summary: 24,
  pill: 999,
} as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "400",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const;

export const TOUCH_TARGET = 48;
export const FADE_MS = 200;
