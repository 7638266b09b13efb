import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import { radii, spacing, toneColors, type Tone } from "../theme/tokens";

import { FadeIn } from "./FadeIn";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const useStyles = createStylesHook(({ isCompact }) => ({
  container: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  circle: {
    width: isCompact ? 88 : 132,
    aspectRatio: 1,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  message: { width: "100%", maxWidth: 340 },
  actions: {
    alignItems: "center",
    marginTop: spacing.md,
    maxWidth: "100%",
  },
}));

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, isCompact } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <FadeIn style={[styles.container, layout.centered]}>
      <View
        style={[
          styles.circle,
          layout.centered,
          { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} color={foreground} size={isCompact ? 44 : 64} />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text color="textMuted" centered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </FadeIn>
  );
}
