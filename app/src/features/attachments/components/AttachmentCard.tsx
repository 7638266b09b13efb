import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { IconTile } from "@/common/components/IconTile";
import { Text } from "@/common/components/Text";
import { formatByteCount } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";

import type { AttachmentFile } from "../domain/attachment";
import { useAttachmentStyles } from "../styles/useAttachmentStyles";

interface Props {
  file: AttachmentFile;
  onOpen?: () => void;
  onRemove?: () => void;
}

export function AttachmentCard({ file, onOpen, onRemove }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useAttachmentStyles();
  const size = formatByteCount(i18n.language, file.sizeBytes);
  return (
    <Card onPress={onOpen} style={layout.row}>
      <IconTile icon={file.mime === "pdf" ? "file-pdf-box" : "image-outline"} />
      <View style={layout.grow}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(
            file.localPath ? "attachments.onPhone" : "attachments.notOnPhone",
            { size },
          )}
        </Text>
      </View>
      {onOpen && <Icon name="chevron-right" color="textMuted" />}
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            label={t("attachments.remove", { name: file.name })}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}
