import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { ListRow } from "@/common/components/ListRow";
import type { Action } from "@/common/hooks/useAction";

import type { Omission } from "../services/backupExporter";

const ICONS = {
  notDownloaded: "cloud-off-outline",
  damaged: "file-alert-outline",
} as const;

interface Props {
  omissions: Omission[];
  onConfirm: Action;
  onCancel: () => void;
}

export function OmissionsDialog({
  omissions,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const canDownload = omissions.some(({ cause }) => cause === "notDownloaded");
  return (
    <ConfirmDialog
      isVisible
      title={t("backup.omissions.title", { count: omissions.length })}
      message={t(
        canDownload
          ? "backup.omissions.downloadMessage"
          : "backup.omissions.message",
      )}
      confirmLabel={t("backup.omissions.confirm")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <View>
        {omissions.map(({ attachment, cause }) => (
          <ListRow
            key={attachment.id}
            icon={ICONS[cause]}
            title={attachment.name}
            description={t(`backup.omissions.${cause}`)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}
