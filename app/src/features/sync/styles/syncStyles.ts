import { StyleSheet } from "react-native";

import { spacing } from "@/common/theme/tokens";

export const syncStyles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.md },
});
