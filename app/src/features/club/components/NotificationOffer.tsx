import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";

/** Reminders ask for the permission only once a document expires, which a member may never have. */
export function NotificationOffer(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();

  async function requestPermission(): Promise<void> {
    await reminders.requestPermission();
    await reminders.reconcileSchedule();
  }

  return (
    <Banner
      icon="bell-ring-outline"
      message={t("club.push.offer")}
      action={{ label: t("club.push.enable"), onPress: requestPermission }}
    />
  );
}
