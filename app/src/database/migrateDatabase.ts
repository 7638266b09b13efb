import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { Database } from "@/platform/databaseDriver";

import migrations from "./migrations/migrations";

/** Applies the pending migrations in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  // This migrator uses only the dialect and session that every synchronous driver has.
  return migrate(database as Parameters<typeof migrate>[0], migrations);
}
