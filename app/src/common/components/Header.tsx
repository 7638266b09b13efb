import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { layout } from "../theme/layout";
import { spacing } from "../theme/tokens";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
  },
  title: { marginLeft: spacing.xs },
  tabTitle: { marginLeft: spacing.md },
});

interface Props {
  title?: string;
  subtitle?: string;
  /** Without it the header is a tab's, with a large title. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={onBack}
        />
      )}
      <View style={[layout.grow, onBack ? styles.title : styles.tabTitle]}>
        {!!title && (
          <Text
            variant={onBack ? "heading" : "title"}
            role="heading"
            numberOfLines={2}
            maxScale={1.3}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxScale={1.3}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
