import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { SectionTitle } from "@/common/components/Section";
import { Text } from "@/common/components/Text";
import { useToday } from "@/common/hooks/useToday";
import { layout } from "@/common/theme/layout";

import { findEntity } from "../domain/feed";
import { listFeedRows, type FeedRow } from "../domain/feedRows";
import type { LoadedFeed } from "../hooks/useFreshFeed";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useUnreadTargetIds } from "../hooks/useUnreadTargetIds";

import { CompetitionCard } from "./CompetitionCard";
import { EntityCard } from "./EntityCard";
import { NewsCard } from "./NewsCard";
import { NoClubState } from "./NoClubState";
import { NotificationOffer } from "./NotificationOffer";
import { OfflineBanner } from "./OfflineBanner";

/** Fills the tallest phone, with the news collapsed. */
const INITIAL_ROW_COUNT = 14;

export function FeedList({
  feed,
  fetchedAtMs,
  isOffline,
}: LoadedFeed): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const refreshControl = usePullToRefresh();
  const unreadItemIds = useUnreadTargetIds("news");
  const { permission } = useStore(useServices().reminders.store);
  const [isNewsExpanded, setIsNewsExpanded] = useState(false);

  const getEntityName = ({ entityId }: { entityId: string }) =>
    feed.entities.length > 1 ? (findEntity(feed, entityId)?.name ?? "") : "";

  function renderBanner(): ReactElement | undefined {
    if (isOffline) return <OfflineBanner fetchedAtMs={fetchedAtMs} />;
    const canAsk = permission === "undetermined" && feed.entities.length > 0;
    return canAsk ? <NotificationOffer /> : undefined;
  }

  function renderRow(row: FeedRow): ReactElement {
    switch (row.type) {
      case "entity":
        return (
          <EntityCard
            entity={row.entity}
            membership={row.membership}
            sessions={feed.practiceSessions}
            today={today}
          />
        );
      case "heading":
        return <SectionTitle title={t(`club.${row.section}.section`)} />;
      case "empty":
        return (
          <Card>
            <Text color="textMuted">{t(`club.${row.section}.empty`)}</Text>
          </Card>
        );
      case "item":
        return (
          <NewsCard
            item={row.item}
            entityName={getEntityName(row.item)}
            isUnread={unreadItemIds.includes(row.item.id)}
            today={today}
          />
        );
      case "toggle":
        return (
          <Button
            variant="text"
            icon={isNewsExpanded ? "chevron-up" : "chevron-down"}
            label={t(`club.news.${isNewsExpanded ? "showFewer" : "showAll"}`, {
              itemCount: feed.feedItems.length,
            })}
            onPress={() => setIsNewsExpanded(!isNewsExpanded)}
          />
        );
      case "competition":
        return (
          <CompetitionCard
            competition={row.competition}
            entityName={getEntityName(row.competition)}
            today={today}
          />
        );
    }
  }

  return (
    <FlatList
      testID="club-feed"
      data={listFeedRows(feed, today, isNewsExpanded)}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={renderBanner()}
      ListEmptyComponent={NoClubState}
      refreshControl={refreshControl}
      contentContainerStyle={layout.content}
    />
  );
}
