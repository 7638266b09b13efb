import { createStylesHook } from "@/common/theme/createStylesHook";
import { spacing } from "@/common/theme/tokens";

export const usePlanStyles = createStylesHook(({ colors }) => ({
  card: { padding: 18 },
  featuredCard: { borderWidth: 2, borderColor: colors.primary },
  heading: { justifyContent: "space-between" },
  benefits: { gap: spacing.sm },
}));
