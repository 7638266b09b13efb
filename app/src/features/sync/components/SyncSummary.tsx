import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { useToday } from "@/common/hooks/useToday";
import { formatInstant } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";

import { isPlanFailure } from "../domain/syncFailure";
import { getDirection } from "../domain/transfer";
import { useFileCount } from "../hooks/useFileCount";
import type { SyncState } from "../services/syncService";
import { syncStyles } from "../styles/syncStyles";

const STATUS_ICONS = {
  syncing: { name: "cloud-sync-outline", color: "primary" },
  synced: { name: "cloud-check-outline", color: "valid" },
  pending: { name: "cloud-upload-outline", color: "primary" },
  planRequired: { name: "cloud-lock-outline", color: "textMuted" },
  failed: { name: "cloud-alert", color: "expiring" },
} as const;

function getStatus(
  { status, failure, lastSyncAt, pendingCount }: SyncState,
  fileCount: number,
): keyof typeof STATUS_ICONS {
  if (status === "syncing") return "syncing";
  if (failure) return failure === "planRequired" ? failure : "failed";
  return !lastSyncAt || pendingCount + fileCount > 0 ? "pending" : "synced";
}

export function SyncSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { mediaTransfer, sync } = useServices();
  const state = useStore(sync.store);
  const fileCount = useFileCount((file) => getDirection(file) !== null);
  const { failure, lastSyncAt, pendingCount } = state;
  const status = getStatus(state, fileCount);

  const details = [
    lastSyncAt
      ? t("sync.lastSync", { instant: formatInstant(t, lastSyncAt, today) })
      : t("sync.neverSynced"),
    pendingCount > 0 && t("sync.pendingChanges", { count: pendingCount }),
    fileCount > 0 && t("sync.pendingFiles", { count: fileCount }),
  ].filter((detail) => detail !== false);

  async function syncNow(): Promise<void> {
    const result = await sync.syncNow();
    if (!result) void mediaTransfer.retryFailed();
    // Another purchase would not help an account whose subscription is linked elsewhere.
    if (isPlanFailure(result) && result !== "purchaseInUse") {
      navigation.navigate("Plans");
    }
  }

  return (
    <View style={syncStyles.summary}>
      <View style={layout.row}>
        <Icon size={22} {...STATUS_ICONS[status]} />
        <View style={layout.grow}>
          <Text aria-live="polite">{t(`sync.status.${status}`)}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textMuted">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {failure && failure !== "planRequired" && (
        <Banner
          tone="expiring"
          icon="alert-circle-outline"
          message={t(`sync.failures.${failure}`)}
        />
      )}
      <Button
        variant="tonal"
        icon="sync"
        label={t("sync.syncNow")}
        onPress={syncNow}
      />
    </View>
  );
}
