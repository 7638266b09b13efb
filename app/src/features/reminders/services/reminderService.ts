import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";

import { coalesceRuns } from "@/common/coalesceRuns";
import {
  addDays,
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from "@/common/dates/calendarDate";
import { logFailure } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { Collection } from "@/features/firearms/domain/collection";
import type { LockService } from "@/features/lock/services/lockService";
import type { PreferencesStore } from "@/features/settings/services/preferences";
import type {
  NotificationPermission,
  ScheduledNotification,
} from "@/platform/notifications";
import type { Platform } from "@/platform/platform";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import { getNotificationContent } from "../domain/notificationContent";
import { planNotifications } from "../domain/notificationPlan";
import { listReminderSubjects, REMINDER_HOUR } from "../domain/schedule";

/** Keeps 09:00 from passing between planning a notification and scheduling it. */
const SCHEDULING_MARGIN_MS = 5000;

export interface ReminderService {
  store: StoreApi<{
    permission: NotificationPermission | null;
    hasFailed: boolean;
  }>;
  /** Makes the phone's pending notifications match the collection. Never rejects. */
  reconcileSchedule(): Promise<void>;
  /** Shows the system's prompt, without locking the app. */
  requestPermission(): Promise<NotificationPermission>;
  start(): Unsubscribe;
}

interface Dependencies {
  platform: Pick<Platform, "clock" | "cryptography" | "notifications">;
  collection: { store: StoreApi<Collection> };
  i18n: I18n;
  lock: LockService;
  preferences: PreferencesStore;
  repository: RecordRepository;
}

export function createReminderService({
  platform: { clock, cryptography, notifications },
  collection,
  i18n,
  lock,
  preferences,
  repository,
}: Dependencies): ReminderService {
  const store: ReminderService["store"] = createStore(() => ({
    permission: null as NotificationPermission | null,
    hasFailed: false,
  }));
  let hasRequestedPermission = false;
  let areAlarmsArmed = notifications.survivesForceStop;

  /** The first date whose reminder time is still ahead. */
  function getFirstDate(): CalendarDate {
    const earliestMs = clock.getEpochMs() + SCHEDULING_MARGIN_MS;
    const today = toCalendarDate(earliestMs);
    return toLocalTime(today, REMINDER_HOUR).getTime() > earliestMs
      ? today
      : addDays(today, 1);
  }

  function listExpectedNotifications(
    firstDate: CalendarDate,
  ): ScheduledNotification[] {
    const subjects = listReminderSubjects(
      collection.store.getState(),
      repository.documents.listExpiries({ from: firstDate }),
      preferences.getState().areRenewalNoticesEnabled,
    );
    return planNotifications(subjects, firstDate).map((planned) => {
      const content = getNotificationContent(i18n.t, planned);
      // The id changes with the text and, through the instant, with the time zone.
      const hash = cryptography.createHash("sha256");
      hash.update(
        new TextEncoder().encode(
          JSON.stringify([toLocalTime(planned.date, REMINDER_HOUR), content]),
        ),
      );
      return {
        ...content,
        id: `${planned.date}:${hash.digest("hex")}`,
        date: planned.date,
        hour: REMINDER_HOUR,
      };
    });
  }

  const requestPermission = () =>
    lock.runExternalActivity(() =>
      notifications.requestPermission(i18n.t("reminders.channelName")),
    );

  /** Asks once there is something to remind of, whether it was typed, synced, imported or restored. */
  async function resolvePermission(
    hasReminders: boolean,
  ): Promise<NotificationPermission> {
    const permission = await notifications.getPermission();
    const { status, isCovered } = lock.store.getState();
    const canAsk =
      status === "unlocked" && !isCovered && !hasRequestedPermission;
    if (permission !== "undetermined" || !hasReminders || !canAsk)
      return permission;
    hasRequestedPermission = true;
    return requestPermission();
  }

  async function applySchedule(): Promise<void> {
    const firstDate = getFirstDate();
    const expected = listExpectedNotifications(firstDate);
    const permission = await resolvePermission(expected.length > 0);
    store.setState({ permission });

    const expectedIds = new Set(expected.map(({ id }) => id));
    const scheduledIds = new Set(await notifications.listScheduledIds());
    // Cancelling first keeps the count under the system's limit.
    for (const id of scheduledIds) {
      // Android can deliver the reminder that was last due up to an hour late.
      const isAwaitingDelivery = id.startsWith(addDays(firstDate, -1));
      if (!expectedIds.has(id) && !isAwaitingDelivery)
        await notifications.cancel(id);
    }
    if (permission !== "granted") return;
    for (const notification of expected) {
      if (!areAlarmsArmed || !scheduledIds.has(notification.id))
        await notifications.schedule(notification);
    }
    areAlarmsArmed = true;
  }

  const reconcileSchedule = coalesceRuns(async () => {
    try {
      await applySchedule();
      store.setState({ hasFailed: false });
    } catch (error) {
      logFailure("applySchedule", error);
      store.setState({ hasFailed: true });
    }
  });

  return {
    store,
    reconcileSchedule,
    requestPermission,
    start() {
      const requestReconcile = () => void reconcileSchedule();
      requestReconcile();
      return combineSubscriptions([
        collection.store.subscribe(requestReconcile),
        preferences.subscribe(requestReconcile),
        // Covers foreground, which follows a change of permission or time zone, and unlock.
        lock.store.subscribe(({ isCovered }) => {
          if (!isCovered) requestReconcile();
        }),
      ]);
    },
  };
}
