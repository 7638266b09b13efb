import {
  addDays,
  type CalendarDate,
  toLocalTime,
} from "@/common/dates/calendarDate";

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
  hasChangeBetween: (after: string, before: string) => boolean;
  history: BackupHistory;
  sync: { lastSyncAt: string | null; pendingCount: number };
  today: CalendarDate;
}

/** True when a change older than the grace period is in no backup and was not synced. */
export function shouldSuggestBackup({
  hasChangeBetween,
  history,
  sync,
  today,
}: SuggestionInput): boolean {
  const cutoff = toLocalTime(addDays(today, -GRACE_PERIOD_DAYS));
  const isDismissed = (history.dismissedAtMs ?? 0) > cutoff.getTime();
  const isFullySynced = sync.lastSyncAt !== null && sync.pendingCount === 0;
  if (isDismissed || isFullySynced) return false;

  const coveredUntilMs = Math.max(
    history.exportedAtMs ?? 0,
    history.restoredAtMs ?? 0,
    sync.lastSyncAt ? Date.parse(sync.lastSyncAt) : 0,
  );
  return hasChangeBetween(
    new Date(coveredUntilMs).toISOString(),
    cutoff.toISOString(),
  );
}
