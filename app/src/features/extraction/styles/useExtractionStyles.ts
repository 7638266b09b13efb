import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const PAGE_WIDTH = 44;
export const PAGE_HEIGHT = 56;

export const useExtractionStyles = createStylesHook(({ colors }) => ({
  analysisCard: { paddingRight: spacing.xs, borderColor: colors.primary },
  scanLine: {
    position: "absolute",
    left: -4,
    right: -4,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 0 8px ${colors.primary}`,
  },
}));
