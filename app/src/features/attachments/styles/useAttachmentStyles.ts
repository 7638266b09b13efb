import { createStylesHook } from "@/common/theme/createStylesHook";
import { spacing } from "@/common/theme/tokens";

export const useAttachmentStyles = createStylesHook(({ colors }) => ({
  invitation: {
    borderStyle: "dashed",
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  removeButton: { marginRight: -spacing.sm },
  canvas: { flex: 1, overflow: "hidden", backgroundColor: colors.viewerCanvas },
}));
