import { StyleSheet } from "react-native";

import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useHabitualityStyles = createStylesHook(
  ({ colors, fontScale }) => {
    const isStacked = fontScale > 1.3;
    return {
      summary: {
        flexDirection: isStacked ? "column" : "row",
        alignItems: isStacked ? "stretch" : "center",
        gap: spacing.lg,
      },
      summaryText: { flexShrink: 1, gap: spacing.xs },
      ringLabel: StyleSheet.absoluteFill,
      chart: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
      chartColumn: { flex: 1, alignItems: "center", gap: spacing.xs },
      bar: {
        width: "100%",
        maxWidth: 18,
        minHeight: 4,
        borderRadius: radii.badge / 2,
        backgroundColor: colors.primary,
      },
      emptyBar: { backgroundColor: colors.outline },
      chartRange: { flexDirection: "row", justifyContent: "space-between" },
    };
  },
);
