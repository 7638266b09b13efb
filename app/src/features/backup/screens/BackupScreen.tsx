import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { FormContent } from "@/common/components/FormContent";
import { Screen } from "@/common/components/Screen";
import { toCalendarDate } from "@/common/dates/calendarDate";
import { useToday } from "@/common/hooks/useToday";
import { formatRecentDate } from "@/common/i18n/formatters";
import { countRecords } from "@/database/records";

import { ContentsCard } from "../components/ContentsCard";
import { ExportSection } from "../components/ExportSection";
import { SectionCard } from "../components/SectionCard";
import { useLiveRecords } from "../hooks/useLiveRecords";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const records = useLiveRecords();
  const { exportedAtMs } = useStore(useServices().backup.history.store);

  return (
    <Screen title={t("backup.title")}>
      <FormContent>
        <ContentsCard
          icon="shield-lock-outline"
          overline={t("backup.lastBackup")}
          title={
            exportedAtMs === null
              ? t("backup.noBackup")
              : formatRecentDate(t, toCalendarDate(exportedAtMs), today)
          }
          records={records}
        />
        {countRecords(records) > 0 ? (
          <ExportSection />
        ) : (
          <SectionCard
            icon="export-variant"
            title={t("backup.export.title")}
            description={t("backup.export.empty")}
          />
        )}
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
    </Screen>
  );
}
