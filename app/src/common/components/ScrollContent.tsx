import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { layout } from "../theme/layout";

export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[layout.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}
