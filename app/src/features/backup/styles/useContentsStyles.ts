import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useContentsStyles = createStylesHook(({ colors }) => ({
  counts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  count: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    alignItems: "center",
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  countOnGradient: { backgroundColor: colors.gradientOverlay },
}));
