import type { ReactNode } from "react";
import { FAB } from "react-native-paper";

import { useBottomInset } from "../hooks/useContentStyle";
import { createStylesHook } from "../theme/createStylesHook";
import { useTheme } from "../theme/ThemeContext";
import { radii, spacing } from "../theme/tokens";

const useStyles = createStylesHook(({ colors }) => ({
  fab: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
}));

interface Props {
  label: string;
  showsLabel?: boolean;
  onPress: () => void;
}

/** The floating "+" button. */
export function Fab({ label, showsLabel, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { colors, isCompact } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <FAB
      icon="plus"
      label={showsLabel && !isCompact ? label : undefined}
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.fab, { marginBottom: bottomInset }]}
    />
  );
}
