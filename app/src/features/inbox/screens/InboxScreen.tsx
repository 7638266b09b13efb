import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { EmptyState } from "@/common/components/EmptyState";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { useContentStyle } from "@/common/hooks/useContentStyle";

import { NoticeCard } from "../components/NoticeCard";

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const contentStyle = useContentStyle();
  const notices = useStore(inbox.store, (state) => state.notices);
  const markAllButton = notices.some(({ read }) => !read) && (
    <IconButton
      icon="check-all"
      label={t("inbox.markAllRead")}
      onPress={() => inbox.markAllRead()}
    />
  );
  return (
    <Screen title={t("inbox.title")} actions={markAllButton}>
      <FlatList
        data={notices}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="bell-check-outline"
            title={t("inbox.empty.title")}
            message={t("inbox.empty.message")}
          />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
