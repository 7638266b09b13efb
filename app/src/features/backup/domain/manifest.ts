import { z } from "zod";

import { RECORD_SOURCES, type RecordSet } from "@/database/records";
import {
  ATTACHMENT_MIMES,
  FILE_FORMATS,
  MAX_ATTACHMENT_BYTES,
} from "@/features/attachments/domain/attachment";
import { DOCUMENT_KINDS } from "@/features/documents/domain/document";
import { FIREARM_TYPES } from "@/features/firearms/domain/firearm";

// The schema checks types, not the forms' rules or references between records: whatever the
// database holds, such as a document that synced before its firearm, must restore.

const withFallback = <Value, Fallback>(
  schema: z.ZodType<Value>,
  fallback: Fallback,
) => schema.nullish().transform((value) => value ?? fallback);

const id = z.guid().toLowerCase();
const text = withFallback(z.string(), "");
const date = withFallback(z.iso.date(), null);
const instant = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString());

const commonFields = { id, deleted: z.literal(false).default(false) };

const originFields = {
  source: withFallback(z.enum(RECORD_SOURCES), "manual" as const),
  entityId: withFallback(id, null),
};

const firearmSchema = z.object({
  ...commonFields,
  type: z.enum(FIREARM_TYPES),
  make: text,
  model: text,
  calibre: text,
  serial: z.string(),
  registrationNo: text,
  ...originFields,
  createdAt: instant.nullish(),
  updatedAt: instant,
});

const documentSchema = z.object({
  ...commonFields,
  firearmId: withFallback(id, null),
  kind: z.enum(DOCUMENT_KINDS),
  number: text,
  issueDate: date,
  expiryDate: date,
  notes: text,
  archived: withFallback(z.boolean(), false),
  ...originFields,
  updatedAt: instant,
});

const attachmentSchema = z.object({
  ...commonFields,
  documentId: id,
  name: z.string().nullish(),
  mime: z.enum(ATTACHMENT_MIMES),
  sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  sha256: z.hash("sha256").toLowerCase(),
  updatedAt: instant.nullish(),
});

const defineRecordList = <Row extends { id: string }>(row: z.ZodType<Row>) =>
  z
    .array(row)
    .refine(
      (rows) => new Set(rows.map(({ id }) => id)).size === rows.length,
      "Duplicate id",
    );

const manifestSchema = z.object({
  firearms: defineRecordList(firearmSchema),
  documents: defineRecordList(documentSchema),
  attachments: defineRecordList(attachmentSchema),
});

const EPOCH_INSTANT = new Date(0).toISOString();

/**
 * Takes live records. The schema drops every field that it does not list, such as `localPath`,
 * and throws on a record that `parseManifest` would refuse.
 */
export function serializeManifest(records: RecordSet): string {
  return JSON.stringify(manifestSchema.parse(records));
}

/** Returns attachments without a `localPath`. Throws SyntaxError or ZodError. */
export function parseManifest(json: string): RecordSet {
  const manifest = manifestSchema.parse(JSON.parse(json));
  const updatedAtByDocumentId = new Map(
    manifest.documents.map((document) => [document.id, document.updatedAt]),
  );
  return {
    firearms: manifest.firearms.map((firearm) => ({
      ...firearm,
      createdAt: firearm.createdAt ?? firearm.updatedAt,
      removedByClub: false,
    })),
    documents: manifest.documents.map((document) => ({
      ...document,
      removedByClub: false,
    })),
    attachments: manifest.attachments.map((attachment) => ({
      ...attachment,
      name:
        attachment.name ??
        `${attachment.id.slice(0, 8)}.${FILE_FORMATS[attachment.mime].extension}`,
      updatedAt:
        attachment.updatedAt ??
        updatedAtByDocumentId.get(attachment.documentId) ??
        EPOCH_INSTANT,
      localPath: null,
      remoteKey: null,
    })),
  };
}

export function sumAttachmentBytes(
  attachments: { sizeBytes: number }[],
): number {
  return attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** The latest `updatedAt`, or undefined if there is no record. */
export function findLastChange(records: RecordSet): string | undefined {
  return [...records.firearms, ...records.documents, ...records.attachments]
    .map((record) => record.updatedAt)
    .sort()
    .pop();
}
