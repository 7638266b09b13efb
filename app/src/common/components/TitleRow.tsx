import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import { spacing } from "../theme/tokens";

import { Text } from "./Text";

const styles = StyleSheet.create({
  badgesBeside: { alignItems: "flex-end", gap: spacing.xs },
  badgesBelow: { marginTop: spacing.xs },
});

interface Props {
  leading: ReactNode;
  title: string;
  badges?: ReactNode;
  maxScale?: number;
  /** The subtitle's text. */
  children?: ReactNode;
}

/** The top row of a list card. The badges move under the text when the row is too narrow. */
export function TitleRow({
  leading,
  title,
  badges,
  maxScale,
  children,
}: Props): ReactNode {
  const { hasLargeText, isCompact } = useTheme();
  return (
    <View style={layout.row}>
      {!hasLargeText && leading}
      <View style={layout.grow}>
        <Text maxScale={maxScale} variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        {!!children && (
          <Text
            maxScale={maxScale}
            variant="caption"
            color="textMuted"
            numberOfLines={2}
          >
            {children}
          </Text>
        )}
        {isCompact && badges && (
          <View style={[layout.wrappingRow, styles.badgesBelow]}>{badges}</View>
        )}
      </View>
      {!isCompact && badges && (
        <View style={styles.badgesBeside}>{badges}</View>
      )}
    </View>
  );
}
