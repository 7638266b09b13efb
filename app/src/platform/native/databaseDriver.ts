import { drizzle } from "drizzle-orm/expo-sqlite";
import { File, Paths } from "expo-file-system";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";

import type { DatabaseDriver } from "../databaseDriver";

const DATABASE_NAME = "coldre.db";

export function createDatabaseDriver(): DatabaseDriver {
  let connection: SQLiteDatabase | null = null;

  // `SQLite` is expo-sqlite's default directory on both platforms.
  const exists = () => new File(Paths.document, "SQLite", DATABASE_NAME).exists;

  async function close(): Promise<void> {
    const openConnection = connection;
    connection = null;
    await openConnection?.closeAsync();
  }

  return {
    exists: () => Promise.resolve(exists()),
    async open(hexKey) {
      // Android mounts the app again in the same runtime when it recreates the activity.
      await close();
      connection = await openDatabaseAsync(DATABASE_NAME, {
        useNewConnection: true,
      });
      try {
        await applyKey(connection, hexKey);
      } catch (error) {
        await close();
        throw error;
      }
      return drizzle(connection);
    },
    async remove() {
      await close();
      if (exists()) await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}

async function applyKey(
  connection: SQLiteDatabase,
  hexKey: string,
): Promise<void> {
  // PRAGMA takes no bound parameter, and SQLCipher treats any other length as a passphrase.
  if (!/^[0-9a-f]{64}$/i.test(hexKey)) {
    throw new Error("hexKey must be 64 hexadecimal digits");
  }
  await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores both pragmas and would store the records unencrypted.
  if (!(await connection.getFirstAsync("PRAGMA cipher_version"))) {
    throw new Error("expo-sqlite was built without useSQLCipher");
  }
  // SQLCipher reports a wrong key at the first read.
  await connection.getFirstAsync("SELECT count(*) FROM sqlite_master");
}
