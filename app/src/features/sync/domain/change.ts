import type { RecordOrigin, SyncedRecord } from "@/database/records";

export const RECORD_TYPES = ["firearms", "documents", "attachments"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** Holds no record content: the queue is not encrypted. */
export interface QueuedChange extends RecordReference {
  updatedAt: string;
  /** The same on every retry, so that the server applies the change once. */
  changeId: string;
  /** The record came from a backup, and wins over a tombstone. */
  restored: boolean;
}

type Version = SyncedRecord & Partial<Pick<RecordOrigin, "source">>;

export function getRecordKey({ type, id }: RecordReference): string {
  return `${type}/${id}`;
}

/** A record that is newer than its entry was not replaced: the restore failed after queueing it. */
export function isRestored(change: QueuedChange, local: Version): boolean {
  return (
    change.restored && !local.deleted && local.updatedAt <= change.updatedAt
  );
}

/**
 * Whether `pulled` makes the queued `change` to `local` obsolete. In every other case the change
 * is still sent, and the server's answer decides.
 */
export function supersedesChange(
  pulled: Version,
  local: Version,
  change: QueuedChange,
): boolean {
  if (pulled.deleted && isRestored(change, local)) return false;
  if (pulled.source === "club" && local.source !== "club") return false;
  return pulled.updatedAt > local.updatedAt;
}
