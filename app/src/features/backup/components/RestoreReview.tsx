import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { FormContent } from "@/common/components/FormContent";
import { Text } from "@/common/components/Text";
import { showToast } from "@/common/components/Toast";
import { toCalendarDate } from "@/common/dates/calendarDate";
import { formatDate } from "@/common/i18n/formatters";
import { countRecords } from "@/database/records";

import { findLastChange } from "../domain/manifest";
import { useLiveRecords } from "../hooks/useLiveRecords";
import type { RestoreFlow } from "../hooks/useRestore";
import type { StagedRestore } from "../services/backupRestorer";

import { ContentsCard } from "./ContentsCard";
import { ErrorBanner } from "./ErrorBanner";
import { RecordCounts } from "./RecordCounts";

interface Props {
  staged: StagedRestore;
  flow: RestoreFlow;
}

/** Shows what a verified backup contains beside what it would replace, and asks. */
export function RestoreReview({ staged, flow }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useStore(
    useServices().account.store,
    ({ user }) => !!user,
  );
  const currentRecords = useLiveRecords();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasRecords = countRecords(currentRecords) > 0;
  const confirmation = hasRecords ? "confirmReplace" : "confirmEmpty";
  const lastChange = findLastChange(staged.records);

  async function confirmRestore(): Promise<void> {
    const isRestored = await flow.commitStaged(staged);
    setIsConfirming(false);
    if (!isRestored) return;
    showToast(t("backup.restore.done"));
    navigation.navigate("Tabs", { screen: "Collection" }, { pop: true });
  }

  return (
    <FormContent
      footer={
        <Button
          icon="backup-restore"
          label={t("backup.restore.start")}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {flow.error && (
        <ErrorBanner message={t(`backup.restore.errors.${flow.error}`)} />
      )}
      <ContentsCard
        icon="archive-check-outline"
        overline={t("backup.restore.reviewTitle")}
        title={t("backup.restore.verified")}
        caption={
          lastChange &&
          t("backup.restore.lastChange", {
            date: formatDate(t, toCalendarDate(new Date(lastChange))),
          })
        }
        records={staged.records}
      />
      {hasRecords && (
        <Card>
          <Text variant="subheading" role="heading">
            {t("backup.restore.current")}
          </Text>
          <RecordCounts records={currentRecords} />
          <Banner
            icon="alert"
            tone="expiring"
            message={t("backup.restore.replaceWarning")}
          />
        </Card>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={hasRecords}
        title={t(`backup.restore.${confirmation}.title`)}
        message={t(`backup.restore.${confirmation}.message`)}
        confirmLabel={t(`backup.restore.${confirmation}.confirm`)}
        onConfirm={confirmRestore}
        onCancel={() => setIsConfirming(false)}
      >
        {isSignedIn && (
          <Banner
            icon="cloud-check-outline"
            message={t("backup.restore.accountNote")}
          />
        )}
      </ConfirmDialog>
    </FormContent>
  );
}
