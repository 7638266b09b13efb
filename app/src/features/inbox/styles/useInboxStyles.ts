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
    top: 10,
    right: 10,
    pointerEvents: "none",
  },
}));
