import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { ATTACHMENT_MIMES } from "@/features/attachments/domain/attachment";
import { DOCUMENT_KINDS } from "@/features/documents/domain/document";
import { FIREARM_TYPES } from "@/features/firearms/domain/firearm";
import { NOTICE_TARGETS } from "@/features/inbox/domain/notice";

import { RECORD_SOURCES } from "./records";

// There are no foreign keys: sync can deliver a child before its parent.

const defineFlag = () => integer({ mode: "boolean" }).notNull();

const syncColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: defineFlag(),
};

const originColumns = {
  source: text({ enum: RECORD_SOURCES }).notNull(),
  entityId: text(),
  removedByClub: defineFlag(),
};

export const firearms = sqliteTable("firearms", {
  ...syncColumns,
  ...originColumns,
  type: text({ enum: FIREARM_TYPES }).notNull(),
  make: text().notNull(),
  model: text().notNull(),
  calibre: text().notNull(),
  serial: text().notNull(),
  registrationNo: text().notNull(),
  createdAt: text().notNull(),
});

/** SQLite uses a partial index only for a query that repeats its condition. */
export const isActiveDocument = sql`deleted = 0 AND archived = 0`;

export const documents = sqliteTable(
  "documents",
  {
    ...syncColumns,
    ...originColumns,
    firearmId: text(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    number: text().notNull(),
    issueDate: text(),
    expiryDate: text(),
    notes: text().notNull(),
    archived: defineFlag(),
  },
  (table) => [
    index("documents_by_firearm").on(table.firearmId),
    // Covering indexes for Home's totals and for the reminders.
    index("active_documents_by_firearm")
      .on(table.firearmId, table.expiryDate, table.kind)
      .where(isActiveDocument),
    index("active_documents_by_expiry")
      .on(table.expiryDate, table.kind, table.firearmId, table.id)
      .where(isActiveDocument),
  ],
);

export const attachments = sqliteTable(
  "attachments",
  {
    ...syncColumns,
    documentId: text().notNull(),
    name: text().notNull(),
    mime: text({ enum: ATTACHMENT_MIMES }).notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    localPath: text(),
    remoteKey: text(),
  },
  (table) => [index("attachments_by_document").on(table.documentId)],
);

export const notices = sqliteTable("notices", {
  id: text().primaryKey(),
  target: text({ enum: NOTICE_TARGETS }).notNull(),
  targetId: text().notNull(),
  title: text().notNull(),
  read: defineFlag(),
  createdAt: text().notNull(),
});

/** Small JSON values that must be encrypted, such as a form's draft. */
export const privateValues = sqliteTable("private_values", {
  key: text().primaryKey(),
  json: text().notNull(),
});
