import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "./ThemeContext";

export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      surface,
      surfaceVariant: colors.outline,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.outline,
      error: colors.expired,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({
  colors,
  isDark,
}: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.primary,
    },
  };
}
