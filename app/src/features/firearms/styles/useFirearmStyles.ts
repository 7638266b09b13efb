import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing, TOUCH_TARGET } from "@/common/theme/tokens";

export const useFirearmStyles = createStylesHook(
  ({ colors, fontScale, isCompact }) => ({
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
      flexBasis: isCompact ? "auto" : 0,
      alignItems: "center",
      justifyContent: "center",
      columnGap: 6,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.input,
      backgroundColor: colors.gradientOverlay,
    },
    typeOptions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    typeOption: {
      flexGrow: 1,
      flexBasis: 88 * fontScale,
      alignItems: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: 10,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.textMuted,
    },
    invalidTypeOption: { borderColor: colors.expired },
    selectedTypeOption: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    typeMark: { position: "absolute", top: spacing.xs, right: spacing.xs },
    searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  }),
);
