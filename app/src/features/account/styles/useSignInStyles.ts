import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useSignInStyles = createStylesHook(({ colors, isCompact }) => ({
  card: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
    gap: spacing.lg,
    marginTop: isCompact ? 0 : spacing.lg,
    padding: isCompact ? spacing.lg : spacing.xl,
  },
  countdown: { paddingVertical: spacing.md, fontVariant: ["tabular-nums"] },
  heading: { gap: spacing.sm },
  emblem: {
    alignSelf: "center",
    width: 64,
    height: 64,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
}));
