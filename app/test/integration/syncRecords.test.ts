import { randomUUID } from "node:crypto";

import { createRecordSet } from "@/database/records";

import { buildDocument, buildFirearm } from "../support/records";
import {
  closePhones,
  createPhonePair,
  syncInOrder,
  TestPhone,
} from "../support/server/TestPhone";

const DAY_MS = 86_400_000;
const YEAR_MS = 365 * DAY_MS;

afterEach(closePhones);

describe("two phones of one account", () => {
  it("hold the same firearm and document after a sync", async () => {
    const [first, second] = await createPhonePair();
    const firearmId = await first.addFirearm({ make: "Imbel" });
    await first.addDocument({ firearmId, notes: "Habitualidade, ação 🎯" });

    await syncInOrder(first, second);

    expect(second.records).toEqual(first.records);
    expect(second.records.documents).toHaveLength(1);
    expect(first.syncState).toMatchObject({ pendingCount: 0, failure: null });
  });

  it("keep the later of two offline edits, whichever syncs first", async () => {
    const [first, second] = await createPhonePair();
    first.platform.clock.advance(-DAY_MS);
    const id = await first.addFirearm();
    await syncInOrder(first, second);
    await first.editFirearm(id, { model: "earlier" });
    await second.editFirearm(id, { model: "later" });

    await syncInOrder(second, first, second);

    expect(first.getFirearm(id).model).toBe("later");
    expect(second.getFirearm(id).model).toBe("later");
  });

  it("both lose a deleted firearm, and its tombstone keeps no content", async () => {
    const [first, second] = await createPhonePair();
    const firearmId = await first.addFirearm();
    await first.addDocument({ firearmId });
    await syncInOrder(first, second);

    await second.deleteFirearm(firearmId);
    await syncInOrder(second, first);

    expect(first.records).toEqual(createRecordSet({}));
    expect(first.getFirearm(firearmId)).toMatchObject({
      deleted: true,
      serial: "",
    });
  });

  it("list a document as personal when the other phone deleted its firearm", async () => {
    const [first, second] = await createPhonePair();
    const firearmId = await first.addFirearm();
    await syncInOrder(first, second);
    await first.deleteFirearm(firearmId);
    const id = await second.addDocument({ firearmId });

    await syncInOrder(first, second, first);

    expect(first.services.repository.documents.listPersonal()).toMatchObject([
      { id },
    ]);
  });

  it("reach a new phone when they fill more than one page", async () => {
    const first = await TestPhone.createPremium();
    const documents = Array.from({ length: 2001 }, () => buildDocument());
    await first.services.recordWriter.saveEdits(() => ({ documents }));
    await first.sync();

    const second = await first.createPeer();

    expect(second.records.documents).toHaveLength(2001);
    expect(second.network.countRequests("POST /sync")).toBe(2);
  });

  it("exchange more records than one request holds", async () => {
    const [first, second] = await createPhonePair();
    for (const phone of [first, second]) {
      const documents = Array.from({ length: 600 }, () => buildDocument());
      await phone.services.recordWriter.saveEdits(() => ({ documents }));
    }

    await syncInOrder(first, second, first);

    expect(first.records.documents).toHaveLength(1200);
    expect(second.records.documents).toHaveLength(1200);
  });

  it("keep a document's dates when another field is edited and synced", async () => {
    const [first, second] = await createPhonePair();
    const dates = { issueDate: "2026-01-01", expiryDate: "2027-12-31" };
    const id = await first.addDocument(dates);
    await syncInOrder(first, second);

    await second.editDocument(id, { notes: "renamed" });
    await syncInOrder(second, first);

    expect(first.getDocument(id)).toMatchObject({ ...dates, notes: "renamed" });
  });

  it("commit nothing when a sync brings no change", async () => {
    const phone = await TestPhone.createPremium();
    await phone.addFirearm();
    const { revision } = phone.services.recordWriter.store.getState();

    await syncInOrder(phone, phone);

    expect(phone.services.recordWriter.store.getState()).toEqual({ revision });
  });
});

describe("signing in on a phone that holds stale records", () => {
  it("keeps the account's newer edit, and adds the phone's own record", async () => {
    const first = await TestPhone.createPremium();
    const id = await first.addFirearm({ model: "stale" });
    const stale = await TestPhone.create();
    await stale.restoreBackup(await first.exportBackup());
    const localId = await stale.addFirearm({ serial: "LOCAL" });
    await first.editFirearm(id, { model: "current" });
    await first.sync();

    await stale.signIn(first.email);
    await syncInOrder(stale, first);

    expect(first.getFirearm(id).model).toBe("current");
    expect(stale.getFirearm(id).model).toBe("current");
    expect(first.getFirearm(localId).serial).toBe("LOCAL");
  });
});

describe("a phone whose clock is wrong", () => {
  it("still receives edits after writing a year ahead", async () => {
    const [ahead, other] = await createPhonePair();
    ahead.platform.clock.advance(YEAR_MS);
    const id = await ahead.addFirearm();
    await syncInOrder(ahead, other);

    await other.editFirearm(id, { model: "edited later" });
    const newId = await other.addFirearm({ serial: "NEW" });
    await syncInOrder(other, ahead);

    expect(ahead.getFirearm(id).model).toBe("edited later");
    expect(ahead.getFirearm(newId).serial).toBe("NEW");
    expect(Date.parse(other.getFirearm(id).updatedAt)).toBeLessThan(
      Date.now() + DAY_MS,
    );
  });

  it("wins with an edit made a year behind, after seeing the current version", async () => {
    const [behind, other] = await createPhonePair();
    behind.platform.clock.advance(-YEAR_MS);
    const id = await other.addFirearm();
    await syncInOrder(other, behind);

    await behind.editFirearm(id, { model: "edited behind" });
    await syncInOrder(behind, other);

    expect(other.getFirearm(id).model).toBe("edited behind");
  });

  it("converges, and repeated syncs create no copy and no new version", async () => {
    const [ahead, behind] = await createPhonePair();
    ahead.platform.clock.advance(YEAR_MS);
    behind.platform.clock.advance(-YEAR_MS);
    const id = await ahead.addFirearm();
    await syncInOrder(ahead, behind);
    await ahead.editFirearm(id, { model: "ahead" });
    await behind.editFirearm(id, { model: "behind" });
    await syncInOrder(ahead, behind);
    const converged = ahead.records;

    await syncInOrder(ahead, behind, ahead, behind, ahead, behind);

    expect(converged.firearms).toHaveLength(1);
    expect(ahead.records).toEqual(converged);
    expect(behind.records).toEqual(converged);
  });
});

describe("a club import", () => {
  async function importFirearm(phone: TestPhone, id: string, model: string) {
    const updatedAt = new Date().toISOString();
    const firearm = buildFirearm({ id, model, updatedAt, source: "club" });
    const records = createRecordSet({ firearms: [firearm] });
    await phone.services.recordWriter.runExclusive(async (committer) => {
      await phone.services.changeQueue.enqueue(records);
      committer.upsert(records);
    });
  }

  async function createPairWithImport() {
    const [first, second] = await createPhonePair();
    const id = randomUUID();
    await importFirearm(first, id, "imported");
    await syncInOrder(first, second);
    return { first, second, id };
  }

  it("does not replace an earlier edit that is still queued", async () => {
    const { first, second, id } = await createPairWithImport();
    await second.editFirearm(id, { model: "mine" });
    await importFirearm(first, id, "updated by the club");

    await syncInOrder(first, second, first);

    expect(first.getFirearm(id)).toMatchObject({
      model: "mine",
      source: "manual",
    });
  });

  it("stays deleted when another phone imports it again", async () => {
    const { first, second, id } = await createPairWithImport();
    await second.deleteFirearm(id);
    await second.sync();

    await importFirearm(first, id, "updated by the club");
    await syncInOrder(first, second);

    expect(first.records.firearms).toEqual([]);
    expect(second.records.firearms).toEqual([]);
  });

  it("stays marked as removed by the club when it is pulled again", async () => {
    const { second, id } = await createPairWithImport();
    const firearms = [{ ...second.getFirearm(id), removedByClub: true }];
    second.services.repository.upsert(createRecordSet({ firearms }));
    await second.services.changeQueue.removeCursor();

    await second.sync();

    expect(second.getFirearm(id).removedByClub).toBe(true);
  });
});
