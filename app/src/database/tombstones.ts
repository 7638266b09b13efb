import type { Attachment } from "@/features/attachments/domain/attachment";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

import { MANUAL_ORIGIN, type SyncedRecord } from "./records";

// A tombstone keeps the id and the time of the deletion, and no content.
type Identity = Pick<SyncedRecord, "id" | "updatedAt">;

export function createFirearmTombstone({ id, updatedAt }: Identity): Firearm {
  return {
    id,
    updatedAt,
    deleted: true,
    ...MANUAL_ORIGIN,
    createdAt: updatedAt,
    type: "pistol",
    make: "",
    model: "",
    calibre: "",
    serial: "",
    registrationNo: "",
  };
}

export function createDocumentTombstone({
  id,
  updatedAt,
}: Identity): WalletDocument {
  return {
    id,
    updatedAt,
    deleted: true,
    ...MANUAL_ORIGIN,
    firearmId: null,
    kind: "other",
    number: "",
    issueDate: null,
    expiryDate: null,
    notes: "",
    archived: false,
  };
}

export function createAttachmentTombstone({
  id,
  updatedAt,
}: Identity): Attachment {
  return {
    id,
    updatedAt,
    deleted: true,
    documentId: "",
    name: "",
    mime: "pdf",
    sizeBytes: 0,
    sha256: "",
    localPath: null,
    remoteKey: null,
  };
}
