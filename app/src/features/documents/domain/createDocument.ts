import { MANUAL_ORIGIN } from "@/database/records";
import type { RecordEdits } from "@/database/recordWriter";
import type { AttachmentFile } from "@/features/attachments/domain/attachment";

import type { DocumentFields } from "./document";

type DocumentRecords = Required<Pick<RecordEdits, "documents" | "attachments">>;

export function createAttachments(
  documentId: string,
  files: AttachmentFile[],
  createId: () => string,
): DocumentRecords["attachments"] {
  return files.map((file) => ({
    ...file,
    id: createId(),
    documentId,
    deleted: false,
  }));
}

export function createDocument(
  id: string,
  firearmId: string | null,
  fields: DocumentFields,
): DocumentRecords["documents"][number] {
  return {
    ...fields,
    id,
    firearmId,
    archived: false,
    ...MANUAL_ORIGIN,
    deleted: false,
  };
}
