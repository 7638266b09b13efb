import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { radii, spacing } from "../theme/tokens";

import { Card } from "./Card";

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.input,
    backgroundColor: colors.outline,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: "70%",
    height: 12,
    borderRadius: radii.badge,
    backgroundColor: colors.outline,
  },
  shortLine: { width: "40%" },
}));

/** Pulsing placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[layout.column, pulse]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={layout.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
