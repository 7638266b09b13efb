import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { FormContent } from "@/common/components/FormContent";
import { useToday } from "@/common/hooks/useToday";
import { formatInstant } from "@/common/i18n/formatters";
import { countRecords } from "@/database/records";

import type { ExportFlow } from "../hooks/useExport";
import { useLiveRecords } from "../hooks/useLiveRecords";

import { ContentsCard } from "./ContentsCard";
import { ErrorBanner } from "./ErrorBanner";
import { ExportForm } from "./ExportForm";
import { SectionCard } from "./SectionCard";

export function BackupOverview({ flow }: { flow: ExportFlow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const records = useLiveRecords();
  const { exportedAtMs } = useStore(useServices().backup.history.store);
  const hasRecords = countRecords(records) > 0;

  return (
    <FormContent>
      {flow.state.step === "failed" && (
        <ErrorBanner message={t(`backup.export.errors.${flow.state.error}`)} />
      )}
      <ContentsCard
        icon="shield-lock-outline"
        overline={t("backup.onThisPhone")}
        title={t("backup.collection")}
        caption={
          exportedAtMs === null
            ? t("backup.noBackup")
            : t("backup.lastBackup", {
                time: formatInstant(t, exportedAtMs, today),
              })
        }
        records={records}
      />
      <SectionCard
        icon="export-variant"
        title={t("backup.export.title")}
        description={t(
          hasRecords ? "backup.export.description" : "backup.export.empty",
        )}
      >
        {hasRecords && <ExportForm flow={flow} />}
      </SectionCard>
      <SectionCard
        icon="backup-restore"
        title={t("backup.restore.title")}
        description={t("backup.restore.description")}
      >
        <Button
          variant="tonal"
          label={t("backup.restore.open")}
          onPress={() => navigation.navigate("Restore")}
        />
      </SectionCard>
    </FormContent>
  );
}
