import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";

import type { Database, DatabaseDriver } from "@/platform/databaseDriver";

/** Real SQLite in memory. The data outlives the app that opened it, as a file does. */
export class MemoryDatabaseDriver implements DatabaseDriver {
  private file: { connection: Sqlite.Database; hexKey: string } | null = null;

  /** For raw SQL in benchmarks and fault injection. */
  get connection(): Sqlite.Database {
    if (!this.file) throw new Error("The database does not exist");
    return this.file.connection;
  }

  async exists(): Promise<boolean> {
    return this.file !== null;
  }

  async open(hexKey: string): Promise<Database> {
    this.file ??= { connection: new Sqlite(":memory:"), hexKey };
    // SQLCipher's message for a wrong key.
    if (hexKey !== this.file.hexKey) throw new Error("file is not a database");
    return drizzle(this.file.connection);
  }

  async remove(): Promise<void> {
    this.file?.connection.close();
    this.file = null;
  }
}
