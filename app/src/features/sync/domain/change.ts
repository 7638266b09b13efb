export const RECORD_TYPES = ["firearms", "documents", "attachments"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Holds no record content: the queue is not encrypted. */
export interface QueuedChange {
  type: RecordType;
  id: string;
  updatedAt: string;
  /** The same on every retry, so that the server applies the change once. */
  changeId: string;
  /** The record came from a backup, and wins over a tombstone. */
  restored: boolean;
}
