import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { useTheme } from "../theme/ThemeContext";
import { radii, spacing } from "../theme/tokens";

import { Touchable } from "./Touchable";

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  gradientCard: { gap: spacing.md, padding: 18, borderRadius: radii.summary },
}));

interface Props {
  children: ReactNode;
  /** Makes the card one button, which a screen reader reads as its texts in order. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** The violet card that heads a screen. Its text uses the `onGradient` colours. */
export function GradientCard({
  children,
  style,
  isMuted,
}: Omit<Props, "onPress"> & { isMuted?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={
        isMuted
          ? [colors.mutedGradientStart, colors.mutedGradientEnd]
          : [colors.gradientStart, colors.gradientEnd]
      }
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.gradientCard, style]}
    >
      {children}
    </LinearGradient>
  );
}
