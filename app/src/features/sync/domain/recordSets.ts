import type { RecordSet, SyncedRecord } from "@/database/records";

import { RECORD_TYPES, type RecordReference, type RecordType } from "./change";

export function filterRecords(
  records: RecordSet,
  predicate: (record: SyncedRecord, reference: RecordReference) => boolean,
): RecordSet {
  const filterRows = <Row extends SyncedRecord>(
    type: RecordType,
    rows: Row[],
  ) => rows.filter((row) => predicate(row, { type, id: row.id }));
  return {
    firearms: filterRows("firearms", records.firearms),
    documents: filterRows("documents", records.documents),
    attachments: filterRows("attachments", records.attachments),
  };
}

export function listReferences(records: RecordSet): RecordReference[] {
  return RECORD_TYPES.flatMap((type) =>
    records[type].map(({ id }) => ({ type, id })),
  );
}
