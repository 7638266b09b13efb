import { darkColors, lightColors, toneColors, type Colors } from "./tokens";

type Pair = [foreground: keyof Colors, background: keyof Colors];

const SCREEN_TEXT_COLORS = [
  "text",
  "textMuted",
  "primary",
  "valid",
  "expiring",
  "expired",
] as const;
const PAIRS: Pair[] = [
  ...SCREEN_TEXT_COLORS.flatMap((color): Pair[] => [
    [color, "background"],
    [color, "surface"],
  ]),
  ...Object.values(toneColors).flatMap(({ foreground, background }): Pair[] => [
    [foreground, background],
    ["text", background],
  ]),
  ["textMuted", "primaryContainer"],
  ["onPrimary", "primary"],
  ["onGradientMuted", "mutedGradientStart"],
  ["onGradient", "gradientStart"],
  ["onGradientMuted", "gradientStart"],
];

/** WCAG 2 relative luminance. */
function getLuminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [...Buffer.from(hex.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_, colors) => {
  test.each(PAIRS)(
    "%s on %s has a contrast of 4.5",
    (foreground, background) => {
      const luminances = [colors[foreground], colors[background]].map(
        getLuminance,
      );

      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
