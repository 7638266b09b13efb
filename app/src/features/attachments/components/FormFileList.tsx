import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { ListRow } from "@/common/components/ListRow";
import { Sheet } from "@/common/components/Sheet";
import { Skeleton } from "@/common/components/Skeleton";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import { AnalysisCard } from "@/features/extraction/components/AnalysisCard";

import type { FormFiles } from "../hooks/useFormFiles";
import type { FileSource } from "../services/attachmentImporter";
import { useAttachmentStyles } from "../styles/useAttachmentStyles";

import { AttachmentCard } from "./AttachmentCard";

interface Props {
  formFiles: FormFiles;
  /** The invitation shown while the form has no file. */
  title: string;
  description: string;
  hasSavedFiles?: boolean;
}

/** A form's new files, the control that adds one, and the progress or failure of the last. */
export function FormFileList({
  formFiles,
  title,
  description,
  hasSavedFiles,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useAttachmentStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const { files, activity, failure } = formFiles;
  const hasFiles = hasSavedFiles === true || files.length > 0;

  function openSourceSheet(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function chooseSource(source: FileSource): Promise<void> {
    setIsChoosing(false);
    return formFiles.attachFile(source);
  }

  return (
    <>
      {files.map((file) => (
        <AttachmentCard
          key={file.localPath}
          file={file}
          onRemove={() => formFiles.removeFile(file)}
        />
      ))}
      {activity === "importing" && <Skeleton cardCount={1} />}
      {activity === "analyzing" && (
        <AnalysisCard onCancel={formFiles.cancelAnalysis} />
      )}
      {activity === "idle" && hasFiles && (
        <Button
          variant="text"
          icon="paperclip"
          label={t("attachments.attachAnother")}
          onPress={openSourceSheet}
        />
      )}
      {activity === "idle" && !hasFiles && (
        <Card onPress={openSourceSheet} style={[layout.row, styles.invitation]}>
          <IconTile icon="text-box-search-outline" />
          <View style={layout.grow}>
            <Text variant="bodyStrong" color="primary">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </View>
        </Card>
      )}
      {failure && (
        <Banner
          tone={failure === "notRead" ? "expiring" : "expired"}
          icon="alert-circle-outline"
          message={t(`attachments.failures.${failure}`)}
        />
      )}
      <Sheet
        isVisible={isChoosing}
        title={t("attachments.sourceTitle")}
        onDismiss={() => setIsChoosing(false)}
      >
        <ListRow
          icon="file-document-outline"
          title={t("attachments.files")}
          description={t("attachments.filesHint")}
          onPress={() => chooseSource("files")}
        />
        <ListRow
          icon="image-outline"
          title={t("attachments.gallery")}
          description={t("attachments.galleryHint")}
          onPress={() => chooseSource("gallery")}
        />
      </Sheet>
    </>
  );
}
