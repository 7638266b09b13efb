import { createFirearmTombstone } from "@/database/tombstones";

import {
  createBackupOf,
  listStoredFiles,
  type Phone,
  restoreBytes,
  saveCollection,
  saveRecords,
  stageBytes,
  startPhone,
} from "../../../../test/backup/backupPhone";
import {
  abandonDraft,
  readStoredDraft,
} from "../../../../test/support/formDraft";
import { buildFirearm } from "../../../../test/support/records";

let phone: Phone;

beforeEach(async () => {
  phone = await startPhone();
});

describe("the commit of a restore", () => {
  it("removes the previous records, tombstones and files", async () => {
    await saveCollection(phone, "OLD1");
    await saveRecords(phone, {
      firearms: [createFirearmTombstone(buildFirearm())],
    });

    await restoreBytes(phone, await createBackupOf("NEW1"));

    expect(phone.repository.firearms.listWithTombstones()).toMatchObject([
      { serial: "NEW1" },
    ]);
    expect(listStoredFiles(phone)).toHaveLength(2);
  });

  it("removes an abandoned form draft", async () => {
    abandonDraft(phone);

    await restoreBytes(phone, await createBackupOf("NEW1"));

    expect(readStoredDraft(phone)).toBeNull();
  });

  it("queues every record for sync as restored", async () => {
    await restoreBytes(phone, await createBackupOf("NEW1"));

    const changes = await phone.changeQueue.list();
    expect(changes.map((change) => change.restored)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it("keeps its files when it is disposed while it runs", async () => {
    const staged = await stageBytes(phone, await createBackupOf("NEW1"));

    await Promise.all([staged.commit(), staged.dispose()]);

    expect(listStoredFiles(phone)).toHaveLength(2);
  });
});
