import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing, TOUCH_TARGET } from "@/common/theme/tokens";

export const useFirearmStyles = createStylesHook(({ colors, isCompact }) => ({
  tile: {
    width: 58,
    height: 52,
    borderRadius: 14,
    backgroundColor: colors.primaryContainer,
  },
  cardFooter: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  shrinking: { flexShrink: 1 },
  heroDivider: { height: 1, backgroundColor: colors.gradientOverlay },
  remainingDays: { alignItems: "center" },
  counts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  count: {
    flexDirection: isCompact ? "column" : "row",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.gradientOverlay,
  },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
