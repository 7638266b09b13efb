import type { i18n as I18n } from "i18next";

import { createTodayService } from "@/common/dates/todayService";
import { runBestEffort } from "@/common/logging";
import { createRecordWriter } from "@/database/recordWriter";
import { createAttachmentAnalyzer } from "@/features/attachments/services/attachmentAnalyzer";
import { createAttachmentImporter } from "@/features/attachments/services/attachmentImporter";
import { createAttachmentStore } from "@/features/attachments/services/attachmentStore";
import { createFormDraftService } from "@/features/attachments/services/formDraft";
import { removeLeftoverFiles } from "@/features/attachments/services/removeLeftoverFiles";
import { createBackupService } from "@/features/backup/services/backupService";
import { createClubService } from "@/features/club/services/clubService";
import { createDocumentService } from "@/features/documents/services/documentService";
import { createDocumentReader } from "@/features/extraction/services/documentReader";
import { createCollectionService } from "@/features/firearms/services/collectionService";
import { createFirearmService } from "@/features/firearms/services/firearmService";
import { createInboxService } from "@/features/inbox/services/inboxService";
import { createLockService } from "@/features/lock/services/lockService";
import { loadPinService } from "@/features/lock/services/pinService";
import { createUnlockService } from "@/features/lock/services/unlockService";
import { loadPlanService } from "@/features/plans/services/planService";
import { startReminderNotices } from "@/features/reminders/services/reminderNotices";
import { createReminderService } from "@/features/reminders/services/reminderService";
import type { PreferencesStore } from "@/features/settings/services/preferences";
import { createChangeQueue } from "@/features/sync/services/changeQueue";
import { createOnlineServices } from "@/features/sync/services/createOnlineServices";
import type { Platform } from "@/platform/platform";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import type { Storage } from "./openStorage";

export type Services = Awaited<ReturnType<typeof createServices>>;

interface Dependencies {
  platform: Platform;
  storage: Storage;
  i18n: I18n;
  preferences: PreferencesStore;
}

/** The composition root. Nothing subscribes, schedules or calls the network before `start`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Services is derived from this result
export async function createServices({
  platform,
  storage,
  i18n,
  preferences,
}: Dependencies) {
  const { biometrics, clock, cryptography, fileStore } = platform;
  const { database, repository, dataKey, hasPin } = storage;

  const attachmentStore = createAttachmentStore({
    cryptography,
    dataKey,
    fileStore,
  });
  const changeQueue = createChangeQueue(platform);
  const recordWriter = createRecordWriter({
    attachmentStore,
    changeQueue,
    clock,
    repository,
  });
  const records = {
    attachmentStore,
    changeQueue,
    database,
    platform,
    recordWriter,
    repository,
  };

  const pin = await loadPinService(platform);
  const lock = createLockService({
    attachmentStore,
    hasPin,
    platform,
    preferences,
  });
  const plans = await loadPlanService({ lock, platform });
  const today = createTodayService(platform);
  const collection = createCollectionService({ ...records, plans, today });
  const inbox = createInboxService(database);
  const reminders = createReminderService({
    collection,
    i18n,
    lock,
    platform,
    preferences,
    repository,
  });
  const formDraft = createFormDraftService(database);
  const online = createOnlineServices({ ...records, formDraft, plans });
  const club = createClubService({ ...records, ...online, inbox });
  const backup = createBackupService({
    ...records,
    clock,
    cryptography,
    fileStore,
    formDraft,
    mediaTransfer: online.mediaTransfer,
  });

  function start(): Unsubscribe {
    runBestEffort("removeLeftoverFiles", () =>
      removeLeftoverFiles({ ...records, formDraft }),
    );
    return combineSubscriptions([
      // The collection and the date come first, so that later listeners read current values.
      collection.start(),
      today.start(),
      lock.start(),
      plans.start(),
      startReminderNotices({ collection, inbox, preferences, repository }),
      reminders.start(),
      backup.start(),
      club.start(),
      online.start(),
    ]);
  }

  return {
    ...records,
    ...online,
    attachmentAnalyzer: createAttachmentAnalyzer(
      attachmentStore,
      createDocumentReader(platform),
    ),
    attachmentImporter: createAttachmentImporter({ ...records, lock }),
    backup,
    club,
    collection,
    documents: createDocumentService({ ...records, cryptography }),
    firearms: createFirearmService(records),
    formDraft,
    inbox,
    lock,
    pin,
    plans,
    preferences,
    reminders,
    today,
    unlock: createUnlockService({ biometrics, i18n, lock, pin, preferences }),
    start,
  };
}
