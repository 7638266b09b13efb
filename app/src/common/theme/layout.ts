import { StyleSheet } from "react-native";

import { spacing } from "./tokens";

/** Arrangements that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The text column of a row. */
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0, gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  column: { gap: spacing.md },
  gutter: { paddingHorizontal: spacing.lg },
  centered: { alignItems: "center", justifyContent: "center" },
  /** Screens take it through useContentStyle. */
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
