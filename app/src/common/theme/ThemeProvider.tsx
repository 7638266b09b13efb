import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ComponentProps, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { PaperProvider } from "react-native-paper";

import { createPaperTheme } from "./libraryThemes";
import { ThemeContext, type Theme } from "./ThemeContext";
import { darkColors, lightColors } from "./tokens";

/** Screen width divided by font scale, under which side-by-side text no longer fits. */
const COMPACT_WIDTH = 340;
const LARGE_FONT_SCALE = 1.5;

const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      color={color}
      size={size}
    />
  ),
};

interface Props {
  scheme: "system" | "light" | "dark";
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  textScale,
  children,
}: Props): ReactNode {
  const systemScheme = useColorScheme();
  const window = useWindowDimensions();
  const isDark = (scheme === "system" ? systemScheme : scheme) === "dark";
  const fontScale = window.fontScale * textScale;
  const isCompact = window.width / fontScale < COMPACT_WIDTH;

  const theme = useMemo<Theme>(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      textScale,
      fontScale,
      isCompact,
      hasLargeText: fontScale >= LARGE_FONT_SCALE,
    }),
    [isDark, textScale, fontScale, isCompact],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
