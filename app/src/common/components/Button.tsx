import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native-paper";

import { useAction, type Action } from "../hooks/useAction";
import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import { radii, spacing, TOUCH_TARGET } from "../theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  contained: "onPrimary",
  tonal: "primary",
  text: "primary",
  danger: "expired",
} as const;

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  contained: { backgroundColor: colors.primary, paddingHorizontal: spacing.xl },
  tonal: { backgroundColor: colors.primaryContainer },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.expiredContainer },
  label: { flexShrink: 1 },
}));

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: Action;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
}

/** Paper's button truncates its label to one line, which large text does not survive. */
export function Button({
  label,
  onPress,
  variant = "contained",
  icon,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { runAction, isRunning } = useAction(onPress);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={runAction}
      style={[styles.button, layout.centered, styles[variant]]}
    >
      {isRunning && <ActivityIndicator size={18} color={colors[color]} />}
      {icon && !isRunning && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
