import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { AttachmentCard } from "@/features/attachments/components/AttachmentCard";
import { useAttachments } from "@/features/attachments/hooks/useAttachments";
import { TransferStatus } from "@/features/sync/components/TransferStatus";

interface Props {
  documentId: string;
  /** Whether to invite a first attachment. */
  canAttach: boolean;
}

export function DocumentAttachments({
  documentId,
  canAttach,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attachments = useAttachments(documentId);

  if (attachments.length === 0 && canAttach) {
    return (
      <Button
        variant="tonal"
        icon="paperclip"
        label={t("attachments.attach")}
        onPress={() => navigation.navigate("DocumentForm", { documentId })}
      />
    );
  }
  return attachments.map((attachment) => (
    <Fragment key={attachment.id}>
      <AttachmentCard
        file={attachment}
        onOpen={() =>
          navigation.navigate("Attachment", { attachmentId: attachment.id })
        }
      />
      <TransferStatus attachment={attachment} />
    </Fragment>
  ));
}
