import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { runInBackground } from "@/common/logging";
import type { ChosenFile } from "@/platform/filePicker";

import { restoreFormSchema } from "../domain/passwordForms";
import type { RestoreFlow } from "../hooks/useRestore";

import { ErrorBanner } from "./ErrorBanner";
import { PasswordField } from "./PasswordField";
import { SectionCard } from "./SectionCard";
import { TaskProgress } from "./TaskProgress";

interface Props {
  file: ChosenFile;
  flow: RestoreFlow;
}

export function RestorePasswordCard({ file, flow }: Props): ReactNode {
  const { t } = useTranslation();
  const { error, percent } = flow;
  const form = useForm({
    resolver: zodResolver(restoreFormSchema),
    defaultValues: { password: "" },
  });

  const submitForm = form.handleSubmit(({ password }) =>
    flow.stageFile(file, password),
  );

  return (
    <SectionCard
      icon="file-lock-outline"
      title={file.name}
      description={t(
        percent === null
          ? "backup.restore.passwordDescription"
          : "backup.keepOpen",
      )}
    >
      {percent !== null ? (
        <TaskProgress
          label={t(
            percent === 0
              ? "backup.restore.preparing"
              : "backup.restore.decrypting",
          )}
          percent={percent}
          onCancel={flow.cancelRestore}
        />
      ) : (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label={t("backup.password.label")}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() =>
              runInBackground("submitRestore", submitForm())
            }
          />
          {error && (
            <ErrorBanner message={t(`backup.restore.errors.${error}`)} />
          )}
          <Button
            icon="lock-open-outline"
            label={t("backup.restore.submit")}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={t("backup.restore.chooseAnother")}
            onPress={flow.pickFile}
          />
        </>
      )}
    </SectionCard>
  );
}
