import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import { radii } from "../theme/tokens";

import { Icon, type IconName } from "./Icon";

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
}));

/** The tinted square that leads a row; it holds an icon or `children`. */
export function IconTile({
  icon,
  children,
}: {
  icon?: IconName;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  if (icon && hasLargeText) return null;
  return (
    <View style={[styles.tile, layout.centered]}>
      {icon ? <Icon name={icon} /> : children}
    </View>
  );
}
