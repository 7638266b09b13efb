import type { CalendarDate } from "@/common/dates/calendarDate";
import type { SyncedRecord, RecordOrigin } from "@/database/records";

export const DOCUMENT_KINDS = [
  "craf",
  "transit",
  "report",
  "cr",
  "carry",
  "authorization",
  "other",
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const MAX_NOTES_LENGTH = 2000;

export interface DocumentFields {
  kind: DocumentKind;
  number: string;
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
  notes: string;
}

/** Not `Document`, which is a DOM global. */
export interface WalletDocument
  extends DocumentFields, RecordOrigin, SyncedRecord {
  firearmId: string | null;
  archived: boolean;
}

/** What a reminder needs of a document. */
export interface DocumentExpiry extends Pick<
  WalletDocument,
  "id" | "firearmId" | "kind"
> {
  expiryDate: CalendarDate;
}
