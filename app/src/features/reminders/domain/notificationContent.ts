import type { TFunction } from "i18next";

import { EXPIRING_DAY_COUNT } from "@/features/documents/domain/status";
import type { NotificationContent } from "@/platform/notifications";

import type { PlannedNotification } from "./notificationPlan";

/** The text shows on the phone's lock screen, so it names no kind, make, serial or number. */
export function getNotificationContent(
  t: TFunction,
  { documents, asksToOpenApp }: PlannedNotification,
): NotificationContent {
  const [first] = documents;
  if (!first) {
    return {
      title: t("reminders.notification.openApp"),
      body: t("reminders.notification.openAppBody"),
      link: { target: "inbox" },
    };
  }

  const deadline =
    first.remainingDays === 0
      ? t("reminders.notification.today")
      : t("reminders.notification.inDays", { count: first.remainingDays });
  const advice =
    first.remainingDays > EXPIRING_DAY_COUNT
      ? t("reminders.notification.renewalBody")
      : t("reminders.notification.body");
  return {
    title: t("reminders.notification.title", {
      count: documents.length,
      deadline,
    }),
    body: asksToOpenApp ? t("reminders.notification.openApp") : advice,
    link:
      documents.length === 1
        ? { target: "document", targetId: first.documentId }
        : { target: "inbox" },
  };
}
