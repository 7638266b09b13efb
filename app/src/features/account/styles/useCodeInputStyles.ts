import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii } from "@/common/theme/tokens";

/** The cells share the card's width, so their digits cannot grow further. */
export const MAX_DIGIT_SCALE = 1.3;

export const useCodeInputStyles = createStylesHook(({ colors, textScale }) => ({
  cells: { gap: 6 },
  cell: {
    flex: 1,
    width: "auto",
    height: 54,
    borderRadius: radii.input,
    borderColor: colors.textMuted,
    backgroundColor: colors.background,
  },
  invalidCell: { borderColor: colors.expired },
  focusedCell: { borderWidth: 2 },
  digit: {
    fontSize: 22 * Math.min(textScale, MAX_DIGIT_SCALE),
    fontWeight: "700",
    color: colors.text,
  },
  caret: { height: 24 },
}));
