import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

export type Database = BaseSQLiteDatabase<"sync", unknown>;

export interface DatabaseDriver {
  exists(): Promise<boolean>;
  /** Opens or creates the encrypted database. Rejects if `hexKey` does not decrypt it. */
  open(hexKey: string): Promise<Database>;
  /** Closes the database if it is open, and deletes it if it exists. */
  remove(): Promise<void>;
}
