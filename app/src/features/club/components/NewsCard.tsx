import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/common/components/Card";
import { Text } from "@/common/components/Text";
import { toCalendarDate, type CalendarDate } from "@/common/dates/calendarDate";
import { formatRecentDate } from "@/common/i18n/formatters";

import type { FeedItem } from "../domain/feed";
import { useClubStyles } from "../styles/useClubStyles";

import { ItemBadges } from "./ItemBadges";

/** More than two lines hold. A screen reader would otherwise read the whole body. */
const EXCERPT_LENGTH = 240;

interface Props {
  item: FeedItem;
  /** Empty when the user has only one entity. */
  entityName: string;
  isUnread: boolean;
  today: CalendarDate;
}

export function NewsCard({
  item,
  entityName,
  isUnread,
  today,
}: Props): ReactNode {
  const styles = useClubStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishedDate = toCalendarDate(new Date(item.publishedAt));
  const byline = [formatRecentDate(t, publishedDate, today), entityName]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card
      onPress={() => navigation.navigate("News", { itemId: item.id })}
      style={styles.newsCard}
    >
      <View style={styles.newsHeader}>
        <ItemBadges item={item} />
        {isUnread && (
          <View
            role="img"
            aria-label={t("club.news.unread")}
            style={styles.unreadDot}
          />
        )}
      </View>
      <View style={styles.newsText}>
        <Text variant="subheading">{item.title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {item.body.replace(/\s+/g, " ").slice(0, EXCERPT_LENGTH)}
        </Text>
      </View>
      <Text variant="label" color="textMuted">
        {byline}
      </Text>
    </Card>
  );
}
