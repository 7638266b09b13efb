import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { runInBackground } from "@/common/logging";

import { exportFormSchema } from "../domain/passwordForms";
import { useExport } from "../hooks/useExport";

import { DeliveryCard } from "./DeliveryCard";
import { OmissionsDialog } from "./OmissionsDialog";
import { PasswordField } from "./PasswordField";
import { SectionCard } from "./SectionCard";
import { TaskProgress } from "./TaskProgress";

export function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const { state, percent, startExport, cancelExport } = useExport();
  const form = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: { password: "", confirmation: "" },
  });

  const submitForm = form.handleSubmit(({ password }) => {
    Keyboard.dismiss();
    return startExport(password);
  });

  function finishExport(): void {
    form.reset();
    cancelExport();
  }

  if (state.step === "ready") {
    return (
      <DeliveryCard
        backup={state.backup}
        omittedCount={state.omittedCount}
        onFinish={finishExport}
      />
    );
  }

  return (
    <SectionCard
      icon="export-variant"
      title={t("backup.export.title")}
      description={t("backup.export.description")}
    >
      {percent !== null ? (
        <TaskProgress
          label={t(
            percent === 0
              ? "backup.export.preparing"
              : "backup.export.encrypting",
          )}
          percent={percent}
          onCancel={cancelExport}
        />
      ) : (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label={t("backup.password.label")}
            hint={t("backup.password.hint")}
            autoComplete="new-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("confirmation")}
          />
          <PasswordField
            control={form.control}
            name="confirmation"
            label={t("backup.password.confirmLabel")}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={() =>
              runInBackground("submitExport", submitForm())
            }
          />
          <Banner
            icon="key-alert-outline"
            tone="expiring"
            message={t("backup.export.warning")}
          />
          {state.step === "form" && state.error && (
            <Banner
              icon="alert-circle"
              tone="expired"
              message={t(`backup.export.errors.${state.error}`)}
            />
          )}
          <Button
            icon="lock-outline"
            label={t("backup.export.submit")}
            onPress={submitForm}
          />
        </>
      )}
      {state.step === "incomplete" && (
        <OmissionsDialog
          omissions={state.omissions}
          onConfirm={() =>
            startExport(form.getValues("password"), state.omissions)
          }
          onCancel={cancelExport}
        />
      )}
    </SectionCard>
  );
}
