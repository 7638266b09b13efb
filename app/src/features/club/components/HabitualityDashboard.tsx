import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Card } from "@/common/components/Card";
import { SectionTitle } from "@/common/components/Section";
import { SelectField } from "@/common/components/SelectField";
import { Text } from "@/common/components/Text";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { useToday } from "@/common/hooks/useToday";
import { formatDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";

import {
  listActiveEntities,
  type Entity,
  type Feed,
  type PracticeSession,
} from "../domain/feed";
import { computeHabituality, getLastCountedDate } from "../domain/habituality";
import type { LoadedFeed } from "../hooks/useFreshFeed";
import { useMarkRead } from "../hooks/useMarkRead";
import { usePullToRefresh } from "../hooks/usePullToRefresh";

import { DateCard } from "./DateCard";
import { HabitualitySummary } from "./HabitualitySummary";
import { MonthChart } from "./MonthChart";
import { OfflineBanner } from "./OfflineBanner";

function SessionCard({
  feed,
  session: { date, firearmId },
}: {
  feed: Feed;
  session: PracticeSession;
}): ReactNode {
  const { t } = useTranslation();
  const firearm = feed.firearms.find(({ id }) => id === firearmId);
  const firearmName = firearm && `${firearm.make} ${firearm.model}`.trim();
  const countsUntil = t("club.habituality.countsUntil", {
    date: formatDate(t, getLastCountedDate(date)),
  });
  return (
    <DateCard
      date={date}
      title={firearmName || t("club.habituality.session")}
      details={[countsUntil]}
    />
  );
}

interface Props {
  state: LoadedFeed;
  entity: Entity;
  onSelectEntity: (entityId: string) => void;
}

export function HabitualityDashboard({
  state: { feed, fetchedAtMs, isOffline },
  entity,
  onSelectEntity,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const contentStyle = useContentStyle();
  const refreshControl = usePullToRefresh();
  useMarkRead("habituality", entity.id);
  const habituality = computeHabituality(entity, feed.practiceSessions, today);
  const options = listActiveEntities(feed).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  const header = (
    <View style={layout.column}>
      {isOffline && <OfflineBanner fetchedAtMs={fetchedAtMs} />}
      {options.length > 1 && (
        <SelectField
          label={t("club.habituality.entity")}
          options={options}
          value={entity.id}
          onChange={onSelectEntity}
        />
      )}
      <HabitualitySummary
        entityName={entity.name}
        habituality={habituality}
        today={today}
      />
      <SectionTitle title={t("club.habituality.chart")} />
      <MonthChart months={habituality.months} />
      <Text variant="caption" color="textMuted">
        {t("club.habituality.disclaimer")}
      </Text>
      <SectionTitle title={t("club.habituality.sessions")} />
    </View>
  );

  return (
    <FlatList
      data={habituality.sessions}
      renderItem={({ item }) => <SessionCard feed={feed} session={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card>
          <Text color="textMuted">{t("club.habituality.noSessions")}</Text>
        </Card>
      }
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
}
