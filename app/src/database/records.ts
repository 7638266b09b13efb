import type { Attachment } from "@/features/attachments/domain/attachment";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

export const RECORD_SOURCES = ["manual", "club"] as const;

export interface SyncedRecord {
  id: string;
  /** ISO 8601 in UTC with milliseconds, so that strings compare chronologically. */
  updatedAt: string;
  deleted: boolean;
}

export interface RecordOrigin {
  source: (typeof RECORD_SOURCES)[number];
  /** The club that the record was imported from; an edit keeps it. */
  entityId: string | null;
  /** Set by each import on this phone; neither synced nor backed up. */
  removedByClub: boolean;
}

export const MANUAL_ORIGIN: RecordOrigin = {
  source: "manual",
  entityId: null,
  removedByClub: false,
};

export interface RecordSet {
  firearms: Firearm[];
  documents: WalletDocument[];
  attachments: Attachment[];
}

export function createRecordSet(records: Partial<RecordSet>): RecordSet {
  return { firearms: [], documents: [], attachments: [], ...records };
}

export function countRecords(records: RecordSet): number {
  return (
    records.firearms.length +
    records.documents.length +
    records.attachments.length
  );
}
