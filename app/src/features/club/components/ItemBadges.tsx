import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { layout } from "@/common/theme/layout";

import type { FeedItem } from "../domain/feed";
import { useClubStyles } from "../styles/useClubStyles";

const KIND_ICONS = {
  news: "newspaper-variant-outline",
  notice: "bullhorn-outline",
} as const;

export function ItemBadges({ item }: { item: FeedItem }): ReactNode {
  const styles = useClubStyles();
  const { t } = useTranslation();
  return (
    <View style={[layout.wrappingRow, styles.badges]}>
      <Badge
        icon={KIND_ICONS[item.kind]}
        tone="neutral"
        label={t(`club.news.kinds.${item.kind}`)}
      />
      {item.membersOnly && (
        <Badge icon="lock" label={t("club.news.membersOnly")} />
      )}
    </View>
  );
}
