import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { FadeIn as FadeInAnimation } from "react-native-reanimated";

import { FADE_MS } from "../theme/tokens";

// Reanimated skips it when the system asks to reduce motion.
const entering = FadeInAnimation.duration(FADE_MS);

export function FadeIn({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <Animated.View entering={entering} style={style}>
      {children}
    </Animated.View>
  );
}
