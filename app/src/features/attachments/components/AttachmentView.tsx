import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { FormContent } from "@/common/components/FormContent";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Text } from "@/common/components/Text";
import { TextField } from "@/common/components/TextField";
import { layout } from "@/common/theme/layout";

import type { AttachmentMime } from "../domain/attachment";
import type { CopyState } from "../hooks/useDecryptedCopy";
import { useAttachmentStyles } from "../styles/useAttachmentStyles";

const PROBLEM_ICONS = {
  damaged: "file-alert-outline",
  diskFull: "harddisk-remove",
  notDownloaded: "cloud-download-outline",
} as const;

export function AttachmentView({
  mime,
  copy,
}: {
  mime: AttachmentMime;
  copy: CopyState;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useAttachmentStyles();
  const { PdfView, PhotoView } = useServices().platform.fileViews;
  const [viewError, setViewError] = useState<"password" | "damaged" | null>(
    null,
  );
  const [password, setPassword] = useState<string>();

  if (copy.status === "loading")
    return (
      <ActivityIndicator
        size="large"
        aria-label={t("common.loading")}
        style={layout.fill}
      />
    );
  if (copy.status !== "ready") return <ProblemView cause={copy.status} />;
  if (viewError === "damaged") return <ProblemView cause="damaged" />;
  if (viewError === "password") {
    return (
      <PasswordForm
        wasRejected={password !== undefined}
        onSubmit={(candidate) => {
          setPassword(candidate);
          setViewError(null);
        }}
      />
    );
  }
  return (
    <View style={styles.canvas}>
      {mime === "pdf" ? (
        <PdfView uri={copy.uri} password={password} onError={setViewError} />
      ) : (
        <PhotoView uri={copy.uri} onError={() => setViewError("damaged")} />
      )}
    </View>
  );
}

function ProblemView({
  cause,
}: {
  cause: keyof typeof PROBLEM_ICONS;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={PROBLEM_ICONS[cause]}
        title={t(`attachments.viewer.${cause}.title`)}
        message={t(`attachments.viewer.${cause}.message`)}
      />
    </ScrollContent>
  );
}

function PasswordForm({
  wasRejected,
  onSubmit,
}: {
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  const submitPassword = () => onSubmit(password);
  return (
    <FormContent>
      <Text variant="heading" role="heading">
        {t("attachments.viewer.password.title")}
      </Text>
      <Text color="textMuted">{t("attachments.viewer.password.message")}</Text>
      <TextField
        label={t("attachments.viewer.password.label")}
        error={wasRejected ? t("attachments.viewer.password.wrong") : undefined}
        value={password}
        onChangeText={setPassword}
        secureTextEntry
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t("attachments.viewer.password.open")}
        disabled={!password}
        onPress={submitPassword}
      />
    </FormContent>
  );
}
