import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAction, type Action } from "../hooks/useAction";
import { layout } from "../theme/layout";
import { TOUCH_TARGET, type Colors } from "../theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  color?: keyof Colors;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
}: Props): ReactNode {
  const { runAction } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={runAction}
      style={[styles.button, layout.centered]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
