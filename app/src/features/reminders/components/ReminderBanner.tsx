import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";

/** Says when reminders will not be delivered. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const { platform, reminders } = useServices();
  const { permission, hasFailed } = useStore(reminders.store);

  if (permission === "denied") {
    const action = {
      label: t("reminders.openSettings"),
      onPress: () => platform.device.openSettings(),
    };
    return (
      <Banner
        tone="expiring"
        icon="bell-off-outline"
        message={t("reminders.permissionDenied")}
        action={action}
      />
    );
  }
  const action = {
    label: t("common.retry"),
    onPress: () => reminders.reconcileSchedule(),
  };
  return (
    hasFailed && (
      <Banner
        tone="expired"
        icon="bell-alert-outline"
        message={t("reminders.schedulingFailed")}
        action={action}
      />
    )
  );
}
