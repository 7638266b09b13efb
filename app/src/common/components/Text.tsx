import type { ReactNode } from "react";
import { Platform, Text as NativeText, type TextProps } from "react-native";

import { useTheme } from "../theme/ThemeContext";
import { typography, type Colors } from "../theme/tokens";

type Variant = keyof typeof typography;

const MONOSPACE_FONT = Platform.select({ ios: "Menlo", default: "monospace" });

/** Text that is already large grows less, as it does in both operating systems. */
const MAX_SCALES: Partial<Record<Variant, number>> = {
  title: 1.3,
  heading: 1.5,
};

interface Props extends TextProps {
  variant?: Variant;
  color?: keyof Colors;
  centered?: boolean;
  monospace?: boolean;
  /** For text in a control of fixed size. */
  maxScale?: number;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  monospace,
  maxScale = MAX_SCALES[variant],
  style,
  ...textProps
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const font = typography[variant];
  const scale = Math.min(textScale, maxScale ?? textScale);
  const themedStyle = {
    ...font,
    fontSize: font.fontSize * scale,
    lineHeight: font.lineHeight * scale,
    color: colors[color],
    ...(centered && { textAlign: "center" as const }),
    ...(monospace && { fontFamily: MONOSPACE_FONT }),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[themedStyle, style]}
      {...textProps}
    />
  );
}
