import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { runInBackground } from "@/common/logging";

import type { ExportFlow } from "../hooks/useExport";

import { PasswordField } from "./PasswordField";

export function ExportForm({
  flow: { form, submitForm },
}: {
  flow: ExportFlow;
}): ReactNode {
  const { t } = useTranslation();
  return (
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
        onSubmitEditing={() => runInBackground("submitExport", submitForm())}
      />
      <Banner
        icon="key-alert-outline"
        tone="expiring"
        message={t("backup.export.warning")}
      />
      <Button
        icon="lock-outline"
        label={t("backup.export.submit")}
        onPress={submitForm}
      />
    </>
  );
}
