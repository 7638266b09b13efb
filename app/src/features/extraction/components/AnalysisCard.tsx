import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";

import { Card } from "@/common/components/Card";
import { FadeIn } from "@/common/components/FadeIn";
import { IconButton } from "@/common/components/IconButton";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import { useTheme } from "@/common/theme/ThemeContext";

import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  useExtractionStyles,
} from "../styles/useExtractionStyles";

const SCAN_MS = 900;

/** A page under a moving scan line, shown while a file is read. */
export function AnalysisCard({
  onCancel,
}: {
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useExtractionStyles();
  const offset = useSharedValue(0);
  const scanPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  useEffect(
    () =>
      offset.set(
        withRepeat(
          withTiming(PAGE_HEIGHT - 3, { duration: SCAN_MS }),
          -1,
          true,
        ),
      ),
    [offset],
  );

  return (
    <FadeIn>
      <Card style={[layout.row, styles.analysisCard]}>
        <View aria-hidden>
          <Svg width={PAGE_WIDTH} height={PAGE_HEIGHT}>
            <Rect
              width={PAGE_WIDTH}
              height={PAGE_HEIGHT}
              rx={8}
              fill={colors.primaryContainer}
            />
            <Path
              d="M10 14h14M10 24h24M10 33h24M10 42h18"
              stroke={colors.primary}
              strokeOpacity={0.5}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          <Animated.View style={[styles.scanLine, scanPosition]} />
        </View>
        <View
          accessible
          role="progressbar"
          aria-live="polite"
          style={layout.grow}
        >
          <Text variant="bodyStrong" maxScale={1.5}>
            {t("extraction.analyzing")}
          </Text>
          <Text variant="caption" color="textMuted" maxScale={1.5}>
            {t("extraction.analyzingHint")}
          </Text>
        </View>
        <IconButton
          icon="stop-circle-outline"
          color="primary"
          label={t("extraction.cancel")}
          onPress={onCancel}
        />
      </Card>
    </FadeIn>
  );
}
