import { eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "@/platform/databaseDriver";

import type { SyncedRecord } from "./records";
import type { attachments, documents, firearms } from "./schema";

type SyncedTable = typeof firearms | typeof documents | typeof attachments;

export interface RecordTable<Row extends SyncedRecord> {
  /** Finds a tombstone too. */
  find(id: string): Row | undefined;
  listLive(): Row[];
  listWithTombstones(): Row[];
  upsert(rows: Row[]): void;
  clear(): void;
}

/** Prepares each statement once, because the Expo driver never finalizes one. */
export function createRecordTable<Table extends SyncedTable>(
  database: Database,
  typedTable: Table,
): RecordTable<Table["$inferSelect"]> {
  const table: SyncedTable = typedTable;
  const columnNames = Object.keys(getTableColumns(table));
  const mapColumns = (getValue: (name: string) => unknown) =>
    Object.fromEntries(
      columnNames.map((name) => [name, getValue(name)]),
    ) as SyncedTable["$inferInsert"];

  const select = () => database.select().from(table);
  const selectById = select()
    .where(eq(table.id, sql.placeholder("id")))
    .prepare();
  const selectLive = select().where(eq(table.deleted, false)).prepare();
  const selectAll = select().prepare();
  const upsertRow = database
    .insert(table)
    .values(mapColumns((name) => sql.placeholder(name)))
    .onConflictDoUpdate({
      target: table.id,
      set: mapColumns((name) => sql`excluded.${sql.identifier(name)}`),
    })
    .prepare();

  return {
    find: (id) => selectById.all({ id })[0],
    listLive: () => selectLive.all(),
    listWithTombstones: () => selectAll.all(),
    upsert: (rows) => rows.forEach((row) => upsertRow.run(row)),
    clear: () => void database.delete(table).run(),
  };
}
