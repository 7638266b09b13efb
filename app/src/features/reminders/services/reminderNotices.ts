import { addDays, toLocalTime } from "@/common/dates/calendarDate";
import { runBestEffort } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { CollectionService } from "@/features/firearms/services/collectionService";
import type { Notice } from "@/features/inbox/domain/notice";
import type { InboxService } from "@/features/inbox/services/inboxService";
import type { PreferencesStore } from "@/features/settings/services/preferences";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import {
  findLatestReminderDate,
  listReminderSubjects,
  MAX_LEAD_DAYS,
  REMINDER_HOUR,
} from "../domain/schedule";

interface Dependencies {
  collection: CollectionService;
  inbox: InboxService;
  preferences: PreferencesStore;
  repository: RecordRepository;
}

/**
 * Keeps one inbox entry for each document that has had a reminder. Entries come from the schedule,
 * not from delivered notifications, so they appear without the notification permission too.
 */
export function startReminderNotices({
  collection,
  inbox,
  preferences,
  repository,
}: Dependencies): Unsubscribe {
  function listDueNotices(): Notice[] {
    const current = collection.store.getState();
    const until = addDays(current.today, MAX_LEAD_DAYS);
    return listReminderSubjects(
      current,
      repository.documents.listExpiries({ until }),
      preferences.getState().areRenewalNoticesEnabled,
    ).flatMap((subject) => {
      const date = findLatestReminderDate(subject, current.today);
      if (!date) return [];
      // A new date is a new id, which makes the entry unread again.
      const id = `${subject.documentId}:${date}`;
      const createdAt = toLocalTime(date, REMINDER_HOUR).toISOString();
      return [
        {
          id,
          target: "document",
          targetId: subject.documentId,
          title: "",
          read: false,
          createdAt,
        },
      ];
    });
  }

  function replaceNotices(): void {
    const notices = listDueNotices();
    const dueIds = new Set(notices.map(({ id }) => id));
    inbox.removeWhere(
      ({ id, target }) => target === "document" && !dueIds.has(id),
    );
    inbox.add(notices);
  }

  // A full disk must not stop the app from opening, or the other listeners from running.
  const updateNotices = () => runBestEffort("replaceNotices", replaceNotices);
  updateNotices();
  return combineSubscriptions([
    collection.store.subscribe(updateNotices),
    preferences.subscribe(updateNotices),
  ]);
}
