import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { useServices } from "@/app/ServicesContext";
import { Chips } from "@/common/components/Chips";
import { EmptyState } from "@/common/components/EmptyState";
import { Fab } from "@/common/components/Fab";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { layout } from "@/common/theme/layout";
import { DraftBanner } from "@/features/attachments/components/DraftBanner";
import { BackupSuggestion } from "@/features/backup/components/BackupSuggestion";
import { InboxButton } from "@/features/inbox/components/InboxButton";
import { LockedFirearmsBanner } from "@/features/plans/components/LockedFirearmsBanner";
import { canAddFirearm } from "@/features/plans/domain/freeLimit";
import { ReminderBanner } from "@/features/reminders/components/ReminderBanner";

import { EmptyCollection } from "../components/EmptyCollection";
import { FirearmCard } from "../components/FirearmCard";
import { SummaryCard } from "../components/SummaryCard";
import { FIREARM_TYPES } from "../domain/firearm";
import { useCollection } from "../hooks/useCollection";

const FILTERS = ["all", ...FIREARM_TYPES] as const;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plans } = useServices();
  const collection = useCollection();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const hasFirearms = collection.firearms.length > 0;
  const hasRecords = hasFirearms || collection.hasDocuments;

  const contentStyle = useContentStyle({ hasFab: hasFirearms });

  function addFirearm(): void {
    if (
      canAddFirearm(plans.store.getState().planId, collection.firearms.length)
    )
      navigation.navigate("FirearmForm", {});
    else navigation.navigate("Plans");
  }

  const actions = (
    <>
      {hasRecords && (
        <IconButton
          icon="magnify"
          label={t("firearms.search.title")}
          onPress={() => navigation.navigate("Search")}
        />
      )}
      <InboxButton />
    </>
  );
  const header = (
    <View style={layout.column}>
      {hasRecords && <SummaryCard collection={collection} />}
      <DraftBanner />
      <ReminderBanner />
      <LockedFirearmsBanner />
      <BackupSuggestion />
      {hasFirearms && (
        <Chips
          options={FILTERS.map((value) => ({
            value,
            label: t(`firearms.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );
  const emptyState = hasFirearms ? (
    <EmptyState
      icon="filter-variant"
      title={t("firearms.emptyFilter.title")}
      message={t("firearms.emptyFilter.message")}
    />
  ) : (
    <EmptyCollection onAdd={addFirearm} />
  );

  return (
    <Screen isTab title={t("common.tabs.collection")} actions={actions}>
      <FlatList
        data={collection.firearms.filter(
          ({ firearm }) => filter === "all" || firearm.type === filter,
        )}
        keyExtractor={({ firearm }) => firearm.id}
        renderItem={({ item }) => <FirearmCard entry={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={contentStyle}
      />
      {hasFirearms && <Fab label={t("firearms.add")} onPress={addFirearm} />}
    </Screen>
  );
}
