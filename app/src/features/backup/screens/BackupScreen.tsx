import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";

import { BackupOverview } from "../components/BackupOverview";
import { DeliveryCard } from "../components/DeliveryCard";
import { OmissionsDialog } from "../components/OmissionsDialog";
import { SectionCard } from "../components/SectionCard";
import { TaskProgress } from "../components/TaskProgress";
import { type ExportFlow, useExport } from "../hooks/useExport";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useExport();
  const { state } = flow;
  return (
    <Screen title={t("backup.title")}>
      <CurrentStep flow={flow} />
      {state.step === "incomplete" && (
        <OmissionsDialog
          omissions={state.omissions}
          onConfirm={() => flow.startExport(state.omissions)}
          onCancel={flow.cancelExport}
        />
      )}
    </Screen>
  );
}

/** An export takes the whole screen, so that a small one cannot leave it scrolled out of view. */
function CurrentStep({ flow }: { flow: ExportFlow }): ReactNode {
  const { t } = useTranslation();
  const { state, percent } = flow;
  if (percent !== null) {
    return (
      <ScrollContent>
        <SectionCard
          icon="export-variant"
          title={t("backup.export.title")}
          description={t("backup.keepOpen")}
        >
          <TaskProgress
            label={t(
              percent === 0
                ? "backup.export.preparing"
                : "backup.export.encrypting",
            )}
            percent={percent}
            onCancel={flow.cancelExport}
          />
        </SectionCard>
      </ScrollContent>
    );
  }
  if (state.step === "ready") {
    return (
      <ScrollContent>
        <DeliveryCard
          backup={state.backup}
          omittedCount={state.omittedCount}
          onFinish={flow.finishExport}
        />
      </ScrollContent>
    );
  }
  return <BackupOverview flow={flow} />;
}
