import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useServices } from "@/app/ServicesContext";
import { useAction } from "@/common/hooks/useAction";
import { useTheme } from "@/common/theme/ThemeContext";

/** The `refreshControl` of a list that shows the feed. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { club } = useServices();
  const { colors } = useTheme();
  const { runAction, isRunning } = useAction(() => club.refreshAndSync());
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
