import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/common/components/Banner";
import { ScrollContent } from "@/common/components/ScrollContent";
import { AttachmentView } from "@/features/attachments/components/AttachmentView";
import type { Attachment } from "@/features/attachments/domain/attachment";
import { useDecryptedCopy } from "@/features/attachments/hooks/useDecryptedCopy";

import type { DocumentEntry } from "../domain/documentEntry";
import { useDocumentStyles } from "../styles/useDocumentStyles";

import { DocumentHero } from "./DocumentHero";
import { DocumentTitle } from "./DocumentTitle";

interface Props {
  entry: DocumentEntry;
  attachment?: Attachment;
}

export function PresentedDocument({ entry, attachment }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useDocumentStyles();
  // The notes are the holder's own, and this view is for someone else.
  const publicEntry = { ...entry, document: { ...entry.document, notes: "" } };
  return (
    <>
      <View style={styles.pageHeader}>
        <DocumentTitle entry={publicEntry} maxScale={1.2} />
      </View>
      {attachment ? (
        <PresentedFile attachment={attachment} />
      ) : (
        <ScrollContent>
          <DocumentHero entry={publicEntry} />
          <Banner
            tone="neutral"
            icon="paperclip"
            message={t("documents.presentation.noFile")}
          />
        </ScrollContent>
      )}
    </>
  );
}

function PresentedFile({ attachment }: { attachment: Attachment }): ReactNode {
  const copy = useDecryptedCopy(attachment.localPath, attachment.name);
  return <AttachmentView mime={attachment.mime} copy={copy} />;
}
