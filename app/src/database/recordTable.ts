import { eq, getTableColumns, sql, type Column } from "drizzle-orm";

import type { Database } from "@/platform/databaseDriver";

import type { SyncedRecord } from "./records";
import type { attachments, documents, firearms } from "./schema";

type SyncedTable = typeof firearms | typeof documents | typeof attachments;

export interface RecordTable<Row extends SyncedRecord> {
  /** Finds a tombstone too. */
  find(id: string): Row | undefined;
  hasLive(): boolean;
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
  const columns = Object.entries<Column>(getTableColumns(table));
  const mapColumns = (getValue: (name: string) => unknown) =>
    Object.fromEntries(
      columns.map(([name]) => [name, getValue(name)]),
    ) as SyncedTable["$inferInsert"];

  const select = () => database.select().from(table);
  const selectById = select()
    .where(eq(table.id, sql.placeholder("id")))
    .prepare();
  const selectLive = select().where(eq(table.deleted, false)).prepare();
  const selectOneLive = select()
    .where(eq(table.deleted, false))
    .limit(1)
    .prepare();
  const selectAll = select().prepare();
  const upsertRow = database
    .insert(table)
    .values(mapColumns((name) => sql.placeholder(name)))
    .onConflictDoUpdate({
      target: table.id,
      set: mapColumns((name) => sql`excluded.${sql.identifier(name)}`),
    })
    .prepare();

  // Copying it gives every row the same shape, which JavaScript engines read fastest.
  const emptyRow = mapColumns(() => null);

  // Drizzle's own mapping handles joins and nested selections, and costs more than the query.
  function toRow(values: unknown[]): Table["$inferSelect"] {
    const row: Record<string, unknown> = { ...emptyRow };
    columns.forEach(([name, column], index) => {
      row[name] = column.mapFromDriverValue(values[index]);
    });
    return row as Table["$inferSelect"];
  }

  return {
    find: (id) => selectById.all({ id })[0],
    hasLive: () => selectOneLive.values().length > 0,
    listLive: () => selectLive.values().map(toRow),
    listWithTombstones: () => selectAll.values().map(toRow),
    upsert: (rows) => rows.forEach((row) => upsertRow.run(row)),
    clear: () => void database.delete(table).run(),
  };
}
