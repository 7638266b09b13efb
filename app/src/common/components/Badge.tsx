import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../theme/ThemeContext";
import { radii, spacing, toneColors, type Tone } from "../theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "primary" }: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text
        variant="label"
        color={foreground}

        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}
