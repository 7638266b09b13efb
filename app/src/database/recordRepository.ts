import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { Attachment } from "@/features/attachments/domain/attachment";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";
import type { Database } from "@/platform/databaseDriver";

import type { RecordSet } from "./records";
import { createRecordTable, type RecordTable } from "./recordTable";
import * as schema from "./schema";

/** Synchronous queries. Features write through RecordWriter, which orders writes and announces them. */
export interface RecordRepository {
  firearms: RecordTable<Firearm>;
  documents: RecordTable<WalletDocument>;
  attachments: RecordTable<Attachment>;
  listLive(): RecordSet;
  listDocumentsOf(firearmId: string): WalletDocument[];
  listAttachmentsOf(documentId: string): Attachment[];
  /** The stored files that some attachment refers to. */
  listLocalPaths(): Set<string>;
  upsert(records: RecordSet): void;
  /** Replaces every record, tombstones included, in one transaction. */
  replaceAll(records: RecordSet): void;
}

export function createRecordRepository(database: Database): RecordRepository {
  const firearms = createRecordTable(database, schema.firearms);
  const documents = createRecordTable(database, schema.documents);
  const attachments = createRecordTable(database, schema.attachments);

  const parentId = sql.placeholder("parentId");
  const selectDocuments = database
    .select()
    .from(schema.documents)
    .where(
      and(
        eq(schema.documents.firearmId, parentId),
        eq(schema.documents.deleted, false),
      ),
    )
    .prepare();
  const selectAttachments = database
    .select()
    .from(schema.attachments)
    .where(
      and(
        eq(schema.attachments.documentId, parentId),
        eq(schema.attachments.deleted, false),
      ),
    )
    .prepare();
  const selectLocalPaths = database
    .select({ localPath: sql<string>`${schema.attachments.localPath}` })
    .from(schema.attachments)
    .where(isNotNull(schema.attachments.localPath))
    .prepare();

  function upsertAll(records: RecordSet): void {
    firearms.upsert(records.firearms);
    documents.upsert(records.documents);
    attachments.upsert(records.attachments);
  }

  // The transaction callbacks must stay synchronous: the Expo driver commits at the first await.
  return {
    firearms,
    documents,
    attachments,
    listLive: () => ({
      firearms: firearms.listLive(),
      documents: documents.listLive(),
      attachments: attachments.listLive(),
    }),
    listDocumentsOf: (firearmId) =>
      selectDocuments.all({ parentId: firearmId }),
    listAttachmentsOf: (documentId) =>
      selectAttachments.all({ parentId: documentId }),
    listLocalPaths: () =>
      new Set(selectLocalPaths.all().map((row) => row.localPath)),
    upsert: (records) => database.transaction(() => upsertAll(records)),
    replaceAll: (records) =>
      database.transaction(() => {
        [firearms, documents, attachments].forEach((table) => table.clear());
        upsertAll(records);
      }),
  };
}
