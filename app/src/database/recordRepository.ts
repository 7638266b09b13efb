import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { Attachment } from "@/features/attachments/domain/attachment";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";
import type { Database } from "@/platform/databaseDriver";

import { createChangeQuery, type ChangeQuery } from "./changeQuery";
import { createDocumentQueries, type DocumentQueries } from "./documentQueries";
import type { RecordSet } from "./records";
import { createRecordTable, type RecordTable } from "./recordTable";
import * as schema from "./schema";

/** Synchronous queries. Features write through RecordWriter, which orders writes and announces them. */
export interface RecordRepository {
  firearms: RecordTable<Firearm>;
  documents: RecordTable<WalletDocument> & DocumentQueries;
  attachments: RecordTable<Attachment>;
  hasLive(): boolean;
  hasChangeBetween: ChangeQuery;
  listLive(): RecordSet;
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
  const tables = [firearms, documents, attachments];

  const selectAttachments = database
    .select()
    .from(schema.attachments)
    .where(
      and(
        eq(schema.attachments.documentId, sql.placeholder("documentId")),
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
    documents: { ...documents, ...createDocumentQueries(database) },
    attachments,
    hasLive: () => tables.some((table) => table.hasLive()),
    hasChangeBetween: createChangeQuery(database),
    listLive: () => ({
      firearms: firearms.listLive(),
      documents: documents.listLive(),
      attachments: attachments.listLive(),
    }),
    listAttachmentsOf: (documentId) => selectAttachments.all({ documentId }),
    listLocalPaths: () =>
      new Set(selectLocalPaths.all().map((row) => row.localPath)),
    upsert: (records) => database.transaction(() => upsertAll(records)),
    replaceAll: (records) =>
      database.transaction(() => {
        tables.forEach((table) => table.clear());
        upsertAll(records);
      }),
  };
}
