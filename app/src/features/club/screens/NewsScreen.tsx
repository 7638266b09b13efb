import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Text } from "@/common/components/Text";
import { useToday } from "@/common/hooks/useToday";
import { formatInstant } from "@/common/i18n/formatters";

import { EntityHeading } from "../components/EntityHeading";
import { FeedPlaceholder } from "../components/FeedPlaceholder";
import { ItemBadges } from "../components/ItemBadges";
import { UnavailableState } from "../components/UnavailableState";
import { findEntity } from "../domain/feed";
import { useFreshFeed } from "../hooks/useFreshFeed";
import { useMarkRead } from "../hooks/useMarkRead";
import { useClubStyles } from "../styles/useClubStyles";

function Article({ itemId }: { itemId: string }): ReactNode {
  const styles = useClubStyles();
  const { t } = useTranslation();
  const today = useToday();
  const state = useFreshFeed();
  useMarkRead("news", itemId);
  if (state.status !== "loaded") {
    return <FeedPlaceholder status={state.status} />;
  }
  const item = state.feed.feedItems.find(({ id }) => id === itemId);
  if (!item) {
    return (
      <UnavailableState
        state={state}
        icon="newspaper-remove"
        title={t("club.news.goneTitle")}
        message={t("club.news.goneMessage")}
      />
    );
  }
  const time = formatInstant(t, item.publishedAt, today);
  return (
    <ScrollContent contentContainerStyle={styles.article}>
      <ItemBadges item={item} />
      <Text variant="title" role="heading">
        {item.title}
      </Text>
      <EntityHeading
        name={findEntity(state.feed, item.entityId)?.name ?? ""}
        description={t("club.news.published", { time })}
      />
      <Divider />
      <Text selectable>{item.body}</Text>
    </ScrollContent>
  );
}

export function NewsScreen({ route }: ScreenProps<"News">): ReactNode {
  const { itemId } = route.params;
  // A tap on another push reuses this route. The key makes that item revalidate the feed too.
  return (
    <Screen>
      <Article key={itemId} itemId={itemId} />
    </Screen>
  );
}
