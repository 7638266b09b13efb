import { createContext, use } from "react";

import { lightColors, type Colors } from "./tokens";

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Device.textScale, which multiplies every font size. */
  textScale: number;
  /** The system's font scale times `textScale`. */
  fontScale: number;
  /** True on a narrow screen or with large text, where rows wrap into columns. */
  isCompact: boolean;
  /** True from 150% text, where decorative icons give their width to the text. */
  hasLargeText: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  textScale: 1,
  fontScale: 1,
  isCompact: false,
  hasLargeText: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
