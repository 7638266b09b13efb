import { drizzle } from "drizzle-orm/sql-js";
import { del, get, set } from "idb-keyval";
import type { Database as Connection } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { DatabaseDriver } from "@/platform/databaseDriver";

const STORAGE_KEY = "database";

interface StoredDatabase {
  hexKey: string;
  bytes: Uint8Array;
}

/** sql.js, saved to IndexedDB after each change. It checks the key but encrypts nothing. */
export function createDatabaseDriver(): DatabaseDriver {
  let current: { connection: Connection; hexKey: string } | null = null;
  let saveTimer: number | undefined;

  function save(): void {
    if (!current) return;
    const { connection, hexKey } = current;
    void set(STORAGE_KEY, { hexKey, bytes: connection.export() });
  }

  // Drizzle logs each query before it runs, and a transaction ends within the current task.
  function logQuery(query: string): void {
    if (/^select/i.test(query)) return;
    window.clearTimeout(saveTimer);
    saveTimer = window.setTimeout(save);
  }

  return {
    exists: async () =>
      current !== null || (await get(STORAGE_KEY)) !== undefined,
    async open(hexKey) {
      if (!current) {
        const stored = await get<StoredDatabase>(STORAGE_KEY);
        const { Database } = await initSqlJs();
        current = {
          connection: new Database(stored?.bytes),
          hexKey: stored?.hexKey ?? hexKey,
        };
      }
      if (hexKey !== current.hexKey) throw new Error("file is not a database");
      return drizzle(current.connection, { logger: { logQuery } });
    },
    async remove() {
      current?.connection.close();
      current = null;
      await del(STORAGE_KEY);
    },
  };
}
