import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { IconButton } from "@/common/components/IconButton";
import { MissingRecordScreen } from "@/common/components/MissingRecordScreen";
import { Screen } from "@/common/components/Screen";
import { useRecordQuery } from "@/common/hooks/useRecordQuery";
import { layout } from "@/common/theme/layout";
import type { DocumentEntry } from "@/features/documents/domain/documentEntry";
import { getFileStem } from "@/features/documents/domain/documentText";
import { useDocument } from "@/features/documents/hooks/useDocumentEntries";
import { useIsUnlocked } from "@/features/lock/hooks/useIsUnlocked";
import { TransferStatus } from "@/features/sync/components/TransferStatus";

import { AttachmentView } from "../components/AttachmentView";
import { FILE_FORMATS, type Attachment } from "../domain/attachment";
import { useDecryptedCopy } from "../hooks/useDecryptedCopy";

export function AttachmentScreen({
  route,
}: ScreenProps<"Attachment">): ReactNode {
  const { attachmentId } = route.params;
  const attachment = useRecordQuery(
    useCallback(
      (repository) => repository.attachments.find(attachmentId),
      [attachmentId],
    ),
  );
  const entry = useDocument(attachment?.documentId);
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
      {!attachment.localPath && (
        <View style={layout.gutter}>
          <TransferStatus attachment={attachment} />
        </View>
      )}
      <AttachmentView mime={attachment.mime} copy={copy} />
    </Screen>
  );
}
