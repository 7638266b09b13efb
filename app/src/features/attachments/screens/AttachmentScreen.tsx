import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { IconButton } from "@/common/components/IconButton";
import { MissingRecordScreen } from "@/common/components/MissingRecordScreen";
import { Screen } from "@/common/components/Screen";
import { getFileStem } from "@/features/documents/domain/documentText";
import {
  findDocument,
  type DocumentEntry,
} from "@/features/firearms/domain/collection";
import { useCollection } from "@/features/firearms/hooks/useCollection";
import { useIsUnlocked } from "@/features/lock/hooks/useIsUnlocked";

import { AttachmentView } from "../components/AttachmentView";
import { FILE_FORMATS, type Attachment } from "../domain/attachment";
import { useRepositorySnapshot } from "../hooks/useAttachments";
import { useDecryptedCopy } from "../hooks/useDecryptedCopy";

export function AttachmentScreen({
  route,
}: ScreenProps<"Attachment">): ReactNode {
  const { attachmentId } = route.params;
  const snapshot = useRepositorySnapshot();
  const attachment = useMemo(
    () => snapshot.repository.attachments.find(attachmentId),
    [snapshot, attachmentId],
  );
  const entry = findDocument(useCollection(), attachment?.documentId);
  const isUnlocked = useIsUnlocked();

  if (!attachment || !entry) return <MissingRecordScreen />;
  // Locking removes the decrypted copy, so unlocking has to open a new one.
  return isUnlocked && <OpenAttachment attachment={attachment} entry={entry} />;
}

function OpenAttachment({
  attachment,
  entry,
}: {
  attachment: Attachment;
  entry: DocumentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { lock, platform } = useServices();
  const { extension, mimeType } = FILE_FORMATS[attachment.mime];
  const copy = useDecryptedCopy(
    attachment.localPath,
    `${getFileStem(t, entry)}.${extension}`,
  );

  const shareButton = copy.status === "ready" && (
    <IconButton
      icon="share-variant-outline"
      label={t("attachments.share")}
      onPress={() =>
        lock.runExternalActivity(() =>
          platform.fileExporter.share(copy.uri, mimeType),
        )
      }
    />
  );
  return (
    <Screen
      title={t(`documents.kinds.${entry.document.kind}`)}
      actions={shareButton}
    >
      <AttachmentView mime={attachment.mime} copy={copy} />
    </Screen>
  );
}
