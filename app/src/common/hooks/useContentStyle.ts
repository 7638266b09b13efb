import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "../theme/layout";
import { spacing } from "../theme/tokens";

const FAB_CLEARANCE = 96;

/** The height of the home bar over a screen; zero in a tab, where the tab bar takes it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarLayoutContext) === undefined ? bottom : 0;
}

/** For the content of a screen's scroll view or list, whose last item must scroll clear of what floats over it. */
export function useContentStyle({ hasFab = false } = {}): StyleProp<ViewStyle> {
  return [
    layout.content,
    { paddingBottom: useBottomInset() + (hasFab ? FAB_CLEARANCE : spacing.xl) },
  ];
}
