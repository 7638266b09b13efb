import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";

import { Header } from "./Header";

/** The themed background, padded clear of the status bar. Content scrolls under the home bar. */
export function SafeArea({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const style = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
  };
  return <View style={[layout.fill, style]}>{children}</View>;
}

interface Props {
  isTab?: boolean;
  children: ReactNode;
  subtitle?: string;
  title?: string;
  actions?: ReactNode;
}

/** A route's frame. `children` is a ScrollContent, a FormContent or a list with useContentStyle. */
export function Screen({
  title,
  subtitle,
  actions,
  isTab,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <SafeArea>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={isTab ? undefined : () => navigation.goBack()}
      />
      <View style={layout.fill}>{children}</View>
    </SafeArea>
  );
}
