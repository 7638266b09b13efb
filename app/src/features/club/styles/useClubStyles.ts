import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useClubStyles = createStylesHook(({ colors }) => ({
  badges: { flexShrink: 1 },
  newsCard: { gap: spacing.sm },
  newsHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  newsText: { gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  article: { gap: spacing.lg },
}));
