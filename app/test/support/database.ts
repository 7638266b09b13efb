import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/better-sqlite3/migrator";
import path from "node:path";

import { createRecordRepository } from "@/database/recordRepository";
import { createRecordSet, type RecordSet } from "@/database/records";

/** Opens SQLite with every migration applied, under Jest and under plain Node. */
export function openMigratedDatabase(filename = ":memory:") {
  const database = drizzle(new Sqlite(filename));
  migrate(database, {
    migrationsFolder: path.join(__dirname, "../../src/database/migrations"),
  });
  return database;
}

export function createRepositoryWith(records: Partial<RecordSet>) {
  const repository = createRecordRepository(openMigratedDatabase());
  repository.upsert(createRecordSet(records));
  return repository;
}
