import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { useToday } from "@/common/hooks/useToday";

import { shouldSuggestBackup } from "../domain/backupSuggestion";
import { useLiveRecords } from "../hooks/useLiveRecords";

export function BackupSuggestion(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup, platform, sync } = useServices();
  const isSuggested = shouldSuggestBackup({
    records: useLiveRecords(),
    history: useStore(backup.history.store),
    sync: useStore(sync.store),
    today: useToday(),
  });
  if (!isSuggested) return null;

  return (
    <Banner
      icon="shield-alert-outline"
      message={t("backup.suggestion.message")}
      action={{
        label: t("backup.suggestion.action"),
        onPress: () => navigation.navigate("Backup"),
      }}
      onDismiss={() =>
        backup.history.update({ dismissedAtMs: platform.clock.getEpochMs() })
      }
    />
  );
}
