import type { SyncedRecord } from "@/database/records";

export const ATTACHMENT_MIMES = ["pdf", "jpeg", "png"] as const;
export type AttachmentMime = (typeof ATTACHMENT_MIMES)[number];

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const MAX_ATTACHMENT_NAME_LENGTH = 200;

export const FILE_FORMATS: Record<
  AttachmentMime,
  { mimeType: string; extension: string }
> = {
  pdf: { mimeType: "application/pdf", extension: "pdf" },
  jpeg: { mimeType: "image/jpeg", extension: "jpg" },
  png: { mimeType: "image/png", extension: "png" },
};

export interface AttachmentFile {
  name: string;
  mime: AttachmentMime;
  /** Of the plaintext, as is `sha256`. */
  sizeBytes: number;
  sha256: string;
  /** The encrypted file's name in the attachment store, which attachments can share. Null until downloaded. */
  localPath: string | null;
  remoteKey: string | null;
}

export interface Attachment extends AttachmentFile, SyncedRecord {
  documentId: string;
}
