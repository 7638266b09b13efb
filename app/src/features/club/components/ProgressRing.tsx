import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import { useTheme } from "@/common/theme/ThemeContext";

import type { Habituality } from "../domain/habituality";
import { useHabitualityStyles } from "../styles/useHabitualityStyles";

const VARIANTS = {
  card: {
    size: 64,
    strokeWidth: 6,
    trackColor: "primaryContainer",
    arcColor: "primary",
    textColor: "text",
    textVariant: "bodyStrong",
  },
  summary: {
    size: 108,
    strokeWidth: 11,
    trackColor: "gradientOverlay",
    arcColor: "onGradient",
    textColor: "onGradient",
    textVariant: "heading",
  },
} as const;

interface Props {
  habituality: Habituality;
  variant: keyof typeof VARIANTS;
}

/** Decorative: the text beside it states the count. */
export function ProgressRing({ habituality, variant }: Props): ReactNode {
  const styles = useHabitualityStyles();
  const { colors } = useTheme();
  const { size, strokeWidth, trackColor, arcColor, textColor, textVariant } =
    VARIANTS[variant];
  const { sessions, requiredCount } = habituality;
  const fraction = Math.min(1, sessions.length / Math.max(1, requiredCount));
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  const label =
    requiredCount > 0 ? `${sessions.length}/${requiredCount}` : sessions.length;
  const frame = { width: size, height: size };

  return (
    <View aria-hidden style={frame}>
      <Svg {...frame} fill="none">
        <Circle {...circle} stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[arcColor]}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[styles.ringLabel, layout.centered]}>
        <Text variant={textVariant} color={textColor} maxScale={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}
