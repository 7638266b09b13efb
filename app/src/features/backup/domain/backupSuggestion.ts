import {
  addDays,
  type CalendarDate,
  toLocalTime,
} from "@/common/dates/calendarDate";
import type { RecordSet } from "@/database/records";

/** Both the age of a change that needs a backup and how long a dismissal lasts. */
const GRACE_PERIOD_DAYS = 30;

/** Epoch milliseconds, or null for what never happened. */
export interface BackupHistory {
  /** When the records of the last saved export were read. */
  exportedAtMs: number | null;
  restoredAtMs: number | null;
  dismissedAtMs: number | null;
}

interface SuggestionInput {
  records: RecordSet;
  history: BackupHistory;
  sync: { lastSyncAt: string | null; pendingCount: number };
  today: CalendarDate;
}

/** True when a change older than the grace period is in no backup and was not synced. */
export function shouldSuggestBackup({
  records,
  history,
  sync,
  today,
}: SuggestionInput): boolean {
  const cutoffMs = toLocalTime(addDays(today, -GRACE_PERIOD_DAYS)).getTime();
  const isDismissed = (history.dismissedAtMs ?? 0) > cutoffMs;
  const isFullySynced = sync.lastSyncAt !== null && sync.pendingCount === 0;
  if (isDismissed || isFullySynced) return false;

  const coveredUntilMs = Math.max(
    history.exportedAtMs ?? 0,
    history.restoredAtMs ?? 0,
    sync.lastSyncAt ? Date.parse(sync.lastSyncAt) : 0,
  );
  return listChangeInstants(records)
    .map((instant) => Date.parse(instant))
    .some((changeMs) => changeMs > coveredUntilMs && changeMs < cutoffMs);
}

/** Leaves out club records, which the club's next import would bring back. */
function listChangeInstants(records: RecordSet): string[] {
  const isManual = ({ source }: { source: string }) => source === "manual";
  const firearms = records.firearms.filter(isManual);
  const documents = records.documents.filter(isManual);
  return [
    ...firearms.map((firearm) => firearm.createdAt),
    ...[...firearms, ...documents, ...records.attachments].map(
      (record) => record.updatedAt,
    ),
  ];
}
