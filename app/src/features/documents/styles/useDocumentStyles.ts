import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useDocumentStyles = createStylesHook(({ colors }) => ({
  validity: { gap: 6 },
  validityText: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  archiveToggle: { backgroundColor: colors.background },
  pageHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  pageFooter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.xs,
  },
  pagerButton: { width: 48 },
  pageDots: {
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
  },
  pageDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  currentPageDot: { width: 22, backgroundColor: colors.primary },
}));
