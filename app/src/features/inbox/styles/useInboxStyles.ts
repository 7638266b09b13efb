import { createStylesHook } from "@/common/theme/createStylesHook";
import { radii } from "@/common/theme/tokens";

export const useInboxStyles = createStylesHook(({ colors }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  buttonDot: {
    position: "absolute",
    top: 11,
    right: 11,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.background,
    pointerEvents: "none",
  },
}));
