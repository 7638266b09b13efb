import { Platform } from "react-native";

import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii, spacing } from "@/common/theme/tokens";

export const useLockStyles = createStylesHook(({ colors, isCompact }) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.background,
  },
  // On Android a hardware keyboard can focus and press a transparent view.
  hidden:
    Platform.OS === "android"
      ? { display: "none" }
      : { opacity: 0, pointerEvents: "none" },
  logo: { width: 76, height: 76, padding: 0, borderRadius: radii.summary },
  pad: {
    alignItems: "center",
    justifyContent: "center",
  },
  heading: { alignItems: "center", gap: 2 },
  dots: {
    width: 164,
    marginVertical: isCompact ? spacing.xs : spacing.md,
    pointerEvents: "none",
  },
  dot: {
    width: 14,
    height: 14,
    minHeight: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  dotText: { display: "none" },
  keypad: { gap: spacing.md },
  keyRow: { flexDirection: "row", gap: spacing.xl },
  digitKey: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  digit: { fontWeight: "400" },
}));
