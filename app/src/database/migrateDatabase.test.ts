import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import { buildDocument, buildFirearm } from "../../test/support/records";

import { migrateDatabase } from "./migrateDatabase";
import migrations from "./migrations/migrations";
import { createRecordRepository } from "./recordRepository";
import { createRecordSet } from "./records";

const firearm = buildFirearm();
const permit = buildDocument({
  firearmId: firearm.id,
  expiryDate: "2027-01-20",
});
const records = createRecordSet({ firearms: [firearm], documents: [permit] });

async function createInitialDatabase() {
  const database = drizzle(new Sqlite(":memory:"));
  const entries = migrations.journal.entries.slice(0, 1);
  await migrate(database as never, { ...migrations, journal: { entries } });
  createRecordRepository(database).upsert(records);
  return database;
}

describe("a database at migration 0000", () => {
  it("keeps its records", async () => {
    const database = await createInitialDatabase();

    await migrateDatabase(database);

    expect(createRecordRepository(database).listLive()).toEqual(records);
  });

  it("gains an expiry index that holds its documents", async () => {
    const database = await createInitialDatabase();

    await migrateDatabase(database);

    const indexedIds = database.$client.prepare(
      "SELECT id FROM documents INDEXED BY active_documents_by_expiry WHERE deleted = 0 AND archived = 0",
    );
    expect(indexedIds.all()).toEqual([{ id: permit.id }]);
  });
});
