import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import { useTheme } from "../theme/ThemeContext";
import type { Colors } from "../theme/tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = "primary" }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
