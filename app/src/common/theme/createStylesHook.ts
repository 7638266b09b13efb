import { StyleSheet } from "react-native";

import { useTheme, type Theme } from "./ThemeContext";

type NamedStyles = Parameters<typeof StyleSheet.create>[0];

/** Returns a hook whose style sheet is built once per theme, however many components use it. */
export function createStylesHook<Styles extends NamedStyles>(
  getStyles: (theme: Theme) => Styles & NamedStyles,
): () => Readonly<Styles> {
  const cache = new WeakMap<Theme, Readonly<Styles>>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(getStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}
