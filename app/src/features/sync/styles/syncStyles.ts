import { StyleSheet } from "react-native";

import { spacing, TOUCH_TARGET } from "@/common/theme/tokens";

export const syncStyles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.md },
  transfer: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  transferLabel: { flexShrink: 1 },
  retry: { alignSelf: "flex-start", minHeight: TOUCH_TARGET },
});
