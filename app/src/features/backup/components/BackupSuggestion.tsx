import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { useRecordQuery } from "@/common/hooks/useRecordQuery";
import { useToday } from "@/common/hooks/useToday";

import { shouldSuggestBackup } from "../domain/backupSuggestion";

export function BackupSuggestion(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup, platform, sync } = useServices();
  const history = useStore(backup.history.store);
  const lastSyncAt = useStore(sync.store, (state) => state.lastSyncAt);
  const pendingCount = useStore(sync.store, (state) => state.pendingCount);
  const today = useToday();
  const isSuggested = useRecordQuery(
    useCallback(
      ({ hasChangeBetween }) =>
        shouldSuggestBackup({
          hasChangeBetween,
          history,
          sync: { lastSyncAt, pendingCount },
          today,
        }),
      [history, lastSyncAt, pendingCount, today],
    ),
  );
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
