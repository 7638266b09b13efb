import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { FormContent } from "@/common/components/FormContent";
import { Screen } from "@/common/components/Screen";

import { ErrorBanner } from "../components/ErrorBanner";
import { RestorePasswordCard } from "../components/RestorePasswordCard";
import { RestoreReview } from "../components/RestoreReview";
import { type RestoreFlow, useRestore } from "../hooks/useRestore";

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useRestore();
  return (
    <Screen title={t("backup.restore.title")}>
      {flow.staged ? (
        <RestoreReview staged={flow.staged} flow={flow} />
      ) : (
        <FormContent>
          {flow.file ? (
            <RestorePasswordCard file={flow.file} flow={flow} />
          ) : (
            <FileChoice flow={flow} />
          )}
        </FormContent>
      )}
    </Screen>
  );
}

function FileChoice({ flow }: { flow: RestoreFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {flow.error && (
        <ErrorBanner message={t(`backup.restore.errors.${flow.error}`)} />
      )}
      <EmptyState
        icon="backup-restore"
        title={t("backup.restore.chooseTitle")}
        message={t("backup.restore.description")}
      >
        <Button
          icon="folder-open-outline"
          label={t("backup.restore.choose")}
          onPress={flow.pickFile}
        />
      </EmptyState>
    </>
  );
}
