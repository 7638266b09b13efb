import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { ListRow } from "@/common/components/ListRow";
import { showToast } from "@/common/components/Toast";
import { formatByteCount } from "@/common/i18n/formatters";
import { logFailure } from "@/common/logging";

import type { ExportedBackup } from "../services/backupExporter";

import { ErrorBanner } from "./ErrorBanner";
import { SectionCard } from "./SectionCard";

const MIME_TYPE = "application/octet-stream";

interface Props {
  backup: ExportedBackup;
  omittedCount: number;
  onFinish: () => void;
}

/** Hands a finished export to the share sheet or to a directory. */
export function DeliveryCard({
  backup: exported,
  omittedCount,
  onFinish,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { backup, lock, platform } = useServices();
  const [status, setStatus] = useState<"waiting" | "shared" | "failed">(
    "waiting",
  );

  function markSaved(): void {
    backup.history.update({ exportedAtMs: exported.exportedAtMs });
    showToast(t("backup.export.saved"));
    onFinish();
  }

  async function deliverFile(deliver: () => Promise<void>): Promise<void> {
    try {
      await lock.runExternalActivity(deliver);
    } catch (error) {
      logFailure("deliverBackup", error);
      setStatus("failed");
    }
  }

  async function shareFile(): Promise<void> {
    await platform.fileExporter.share(exported.uri, MIME_TYPE);
    // The share sheet does not report a cancellation, so only the user can say that the file is saved.
    setStatus("shared");
  }

  async function saveFile(): Promise<void> {
    if (await platform.fileExporter.saveToDirectory(exported.uri, MIME_TYPE))
      markSaved();
  }

  return (
    <SectionCard
      icon="shield-check-outline"
      title={t("backup.export.readyTitle")}
      description={t("backup.export.readyDescription")}
    >
      <ListRow
        icon="file-lock-outline"
        title={exported.fileName}
        description={formatByteCount(i18n.language, exported.sizeBytes)}
      />
      {omittedCount > 0 && (
        <Banner
          icon="alert"
          tone="expiring"
          message={t("backup.export.omitted", { count: omittedCount })}
        />
      )}
      {status === "failed" && (
        <ErrorBanner message={t("backup.export.errors.deliveryFailed")} />
      )}
      {status === "shared" && (
        <>
          <Banner
            icon="information-outline"
            message={t("backup.export.checkShared")}
          />
          <Button
            icon="check"
            label={t("backup.export.confirmShared")}
            onPress={markSaved}
          />
        </>
      )}
      <Button
        variant={status === "shared" ? "tonal" : "contained"}
        icon="share-variant"
        label={t("backup.export.share")}
        onPress={() => deliverFile(shareFile)}
      />
      <Button
        variant="tonal"
        icon="folder-outline"
        label={t("backup.export.saveToDirectory")}
        onPress={() => deliverFile(saveFile)}
      />
      <Button
        variant="text"
        label={t("backup.export.discard")}
        onPress={onFinish}
      />
    </SectionCard>
  );
}
