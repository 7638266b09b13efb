import {
  closePhones,
  createPdf,
  createPhonePair,
  hashBytes,
  syncInOrder,
  TestPhone,
} from "../support/server/TestPhone";

const PDF = createPdf("CRAF");

afterEach(closePhones);

describe("restoring a backup while signed in", () => {
  it("brings deleted records and their files back to both phones", async () => {
    const [first, second] = await createPhonePair();
    const firearmId = await first.addFirearm();
    const documentId = await first.addDocument({ firearmId, pdf: PDF });
    await syncInOrder(first, second);
    const backup = await first.exportBackup();
    await first.deleteFirearm(firearmId);
    await syncInOrder(first, second);

    await first.restoreBackup(backup);
    await syncInOrder(first, second, first, second);

    for (const phone of [first, second]) {
      expect(phone.records.firearms).toMatchObject([{ id: firearmId }]);
      expect(await phone.hashFile(phone.getAttachmentOf(documentId))).toBe(
        hashBytes(PDF),
      );
    }
  });

  it("overwrites no newer synced edit", async () => {
    const [first, second] = await createPhonePair();
    const id = await first.addFirearm({ model: "old" });
    const backup = await first.exportBackup();
    await syncInOrder(first, second);
    await second.editFirearm(id, { model: "new" });
    await syncInOrder(second, first);

    await first.restoreBackup(backup);
    await syncInOrder(first, second);

    expect(first.getFirearm(id).model).toBe("new");
    expect(second.getFirearm(id).model).toBe("new");
  });

  it("sends files that the account never had to the second phone", async () => {
    const oldPhone = await TestPhone.create();
    const documentId = await oldPhone.addDocument({ pdf: PDF });
    const [first, second] = await createPhonePair();

    await first.restoreBackup(await oldPhone.exportBackup());
    await syncInOrder(first, second);

    expect(await second.hashFile(second.getAttachmentOf(documentId))).toBe(
      hashBytes(PDF),
    );
  });

  it("deletes nothing from the account", async () => {
    const phone = await TestPhone.createPremium();
    const emptyBackup = await phone.exportBackup();
    const id = await phone.addFirearm();
    await phone.sync();

    await phone.restoreBackup(emptyBackup);
    await phone.sync();

    expect(phone.records.firearms).toMatchObject([{ id }]);
  });

  it("pulls the account again when it happens during a request", async () => {
    const phone = await TestPhone.createPremium();
    const emptyBackup = await phone.exportBackup();
    const id = await phone.addFirearm();
    await phone.sync();
    phone.network.interceptOnce("POST /sync", async (forward) => {
      await phone.restoreBackup(emptyBackup);
      return forward();
    });

    await phone.sync();

    expect(phone.records.firearms).toMatchObject([{ id }]);
  });
});

describe("restoring a backup before signing in", () => {
  it("wins over the account's tombstone, also after an edit on a clock that is behind", async () => {
    const first = await TestPhone.createPremium();
    const id = await first.addFirearm();
    const backup = await first.exportBackup();
    await first.deleteFirearm(id);
    await first.sync();
    const second = await TestPhone.create();
    second.platform.clock.advance(-86_400_000);
    await second.restoreBackup(backup);
    await second.editFirearm(id, { model: "restored" });
    await second.restart();

    await second.signIn(first.email);
    await syncInOrder(second, first);

    expect(first.records.firearms).toMatchObject([{ id, model: "restored" }]);
  });
});

describe("a restore that fails after queueing its records", () => {
  async function failRestore(phone: TestPhone, backup: Uint8Array) {
    jest
      .spyOn(phone.services.repository, "replaceAll")
      .mockImplementation(() => {
        throw new Error("disk full");
      });
    await expect(phone.restoreBackup(backup)).rejects.toThrow("disk full");
  }

  it("loses no pending edit", async () => {
    const [first, second] = await createPhonePair();
    const id = await first.addFirearm();
    const backup = await first.exportBackup();
    await first.sync();
    await first.editFirearm(id, { model: "pending" });

    await failRestore(first, backup);
    await syncInOrder(first, second);

    expect(second.getFirearm(id).model).toBe("pending");
  });

  it("does not undo another phone's deletion of a later version", async () => {
    const [first, second] = await createPhonePair();
    const id = await first.addFirearm();
    const backup = await first.exportBackup();
    await first.editFirearm(id, { model: "later" });
    await syncInOrder(first, second);
    await second.deleteFirearm(id);
    await second.sync();

    await failRestore(first, backup);
    await first.sync();

    expect(first.records.firearms).toEqual([]);
  });
});
