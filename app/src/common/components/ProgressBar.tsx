import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { useTheme } from "../theme/ThemeContext";
import { radii, type Colors } from "../theme/tokens";

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  bar: { height: 4, borderRadius: radii.pill },
}));

/** Decorative: the text beside it states the progress. `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  color = "primary",
}: {
  fraction: number;
  color?: keyof Colors;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}
