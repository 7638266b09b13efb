import type { RecordSet } from "@/database/records";

/**
 * The part of one user's live records that can join another user's account: no club import,
 * and no attachment whose file only the previous account holds.
 */
export function selectTransferableRecords(records: RecordSet): RecordSet {
  const firearms = records.firearms.filter(({ source }) => source === "manual");
  const firearmIds = new Set<string | null>(firearms.map(({ id }) => id));
  const documents = records.documents
    .filter(({ source }) => source === "manual")
    .map((document) => ({
      ...document,
      firearmId: firearmIds.has(document.firearmId) ? document.firearmId : null,
    }));
  const documentIds = new Set(documents.map(({ id }) => id));
  const attachments = records.attachments
    .filter((row) => row.localPath && documentIds.has(row.documentId))
    .map((attachment) => ({ ...attachment, remoteKey: null }));
  return { firearms, documents, attachments };
}
