import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useContentsStyles = createStylesHook(({ colors }) => ({
  counts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  count: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    alignItems: "center",
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  countOnGradient: { backgroundColor: colors.gradientOverlay },
}));
