import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";

export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[useContentStyle(), contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}
