import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/common/components/Banner";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";
import { layout } from "@/common/theme/layout";
import { AttachmentView } from "@/features/attachments/components/AttachmentView";
import type { Attachment } from "@/features/attachments/domain/attachment";
import { useDecryptedCopy } from "@/features/attachments/hooks/useDecryptedCopy";

import type {
  PresentationPage,
  PresentationProblem,
} from "../domain/presentation";
import { useDocumentStyles } from "../styles/useDocumentStyles";

import { DocumentHero } from "./DocumentHero";
import { DocumentTitle } from "./DocumentTitle";

export function PresentationPageView({
  page,
}: {
  page: PresentationPage;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useDocumentStyles();
  if ("problems" in page) return <ProblemList problems={page.problems} />;

  // The notes are the holder's own, and this view is for someone else.
  const entry = {
    ...page.entry,
    document: { ...page.entry.document, notes: "" },
  };
  return (
    <View style={layout.fill}>
      <View style={styles.pageHeader}>
        <DocumentTitle entry={entry} />
      </View>
      {page.attachment ? (
        <PresentedFile attachment={page.attachment} />
      ) : (
        <ScrollContent>
          <DocumentHero entry={entry} />
          <Banner
            tone="neutral"
            icon="paperclip"
            message={t("documents.presentation.noFile")}
          />
        </ScrollContent>
      )}
    </View>
  );
}

function PresentedFile({ attachment }: { attachment: Attachment }): ReactNode {
  const copy = useDecryptedCopy(attachment.localPath, attachment.name);
  return <AttachmentView mime={attachment.mime} copy={copy} />;
}

function ProblemList({
  problems,
}: {
  problems: PresentationProblem[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <View>
        <EmptyState
          icon="alert-outline"
          title={t("documents.presentation.problemsTitle")}
          message={t("documents.presentation.problemsMessage")}
        />
      </View>
      {problems.map(({ kind, cause }) => (
        <Banner
          key={kind}
          tone="expired"
          icon="alert-circle"
          message={t(`documents.presentation.problems.${kind}.${cause}`)}
        />
      ))}
    </ScrollContent>
  );
}
