import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";

import { Header } from "./Header";

interface SafeAreaProps {
  /** A tab's screen ends at the tab bar, which pads the bottom itself. */
  isTab?: boolean;
  children: ReactNode;
}

/** The themed background, padded clear of the system bars. */
export function SafeArea({ isTab, children }: SafeAreaProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const style = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return <View style={[layout.fill, style]}>{children}</View>;
}

interface Props extends SafeAreaProps {
  title?: string;
  actions?: ReactNode;
}

/** A route's frame. `children` is a ScrollContent, a FormContent or a list with `layout.content`. */
export function Screen({ title, actions, isTab, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <SafeArea isTab={isTab}>
      <Header
        title={title}
        actions={actions}
        onBack={isTab ? undefined : () => navigation.goBack()}
      />
      <View style={layout.fill}>{children}</View>
    </SafeArea>
  );
}
