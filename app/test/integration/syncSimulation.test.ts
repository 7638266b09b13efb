import { createHash } from "node:crypto";

import type { Schemas } from "@/api/types";
import type { SyncedRecord } from "@/database/records";
import { RECORD_TYPES } from "@/features/sync/domain/change";

import { getContent, SyncModel } from "../support/server/SyncModel";
import {
  closePhones,
  createPdf,
  createPhonePair,
  syncInOrder,
  type TestPhone,
} from "../support/server/TestPhone";

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const STEP_COUNT = 100;
const DAY_MS = 86_400_000;
const CLOCK_SKEWS_MS = [0, 0, -365 * DAY_MS, -DAY_MS, 60_000, 365 * DAY_MS];

const ACTION_WEIGHTS = {
  add: 3,
  edit: 4,
  delete: 2,
  export: 2,
  restore: 1,
  sync: 5,
  loseResponse: 2,
  editInFlight: 2,
  restoreInFlight: 1,
  disconnect: 1,
  reconnect: 3,
  skewClock: 2,
  restart: 1,
};
type Action = keyof typeof ACTION_WEIGHTS;

const WEIGHTED_ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(
  ([action, weight]) => Array<Action>(weight).fill(action as Action),
);

interface Step {
  action: Action;
  phoneIndex: number;
  /** Selects the record, the backup or the skew. */
  choice: number;
}

function createSteps(seed: number): Step[] {
  return Array.from({ length: STEP_COUNT }, (_, index) => {
    const digest = createHash("sha256").update(`${seed}/${index}`).digest();
    return {
      action: selectItem(WEIGHTED_ACTIONS, digest.readUInt16BE(0)) ?? "sync",
      phoneIndex: digest.readUInt16BE(2) % 3,
      choice: digest.readUInt16BE(4),
    };
  });
}

const selectItem = <Item>(items: Item[], choice: number) =>
  items[choice % items.length];

function listRecords({ services }: TestPhone): SyncedRecord[] {
  return RECORD_TYPES.flatMap<SyncedRecord>((type) =>
    services.repository[type].listWithTombstones(),
  ).sort((a, b) => a.id.localeCompare(b.id));
}

class Simulation {
  readonly model = new SyncModel();
  private readonly backups: Uint8Array[] = [];
  /** Runs once, after the server has answered; resolves to whether the response is delivered. */
  private fault?: () => Promise<boolean>;
  private writeCount = 0;

  constructor(phones: TestPhone[]) {
    for (const phone of phones) {
      phone.network.intercept("POST /sync", async (forward, body) => {
        const reply = await forward();
        this.model.recordExchange(
          phone,
          JSON.parse(body.toString()) as Schemas["SyncRequest"],
          JSON.parse(reply.body.toString()) as Schemas["SyncResponse"],
        );
        const { fault } = this;
        this.fault = undefined;
        return !fault || (await fault()) ? reply : null;
      });
    }
  }

  async runStep(phone: TestPhone, { action, choice }: Step): Promise<unknown> {
    switch (action) {
      case "add":
      case "edit":
      case "delete":
        return this.write(phone, action, choice);
      case "export":
        return this.backups.push(await phone.exportBackup());
      case "restore":
        return this.restore(phone, choice);
      case "sync":
        return this.sync(phone);
      case "loseResponse":
        return this.sync(phone, async () => false);
      case "editInFlight":
        // The request carries one version of the record while the next is written.
        await this.write(phone, "edit", choice);
        return this.sync(phone, () =>
          this.write(phone, "edit", choice).then(() => true),
        );
      case "restoreInFlight":
        return this.sync(phone, () =>
          this.restore(phone, choice).then(() => true),
        );
      case "disconnect":
      case "reconnect":
        return phone.network.setOnline(action === "reconnect");
      case "skewClock":
        return phone.platform.clock.setTime(
          Date.now() + (selectItem(CLOCK_SKEWS_MS, choice) ?? 0),
        );
      case "restart":
        return phone.restart();
    }
  }

  private async sync(phone: TestPhone, fault?: () => Promise<boolean>) {
    this.fault = fault;
    const failure = await phone.services.sync.syncNow();
    this.fault = undefined;
    expect([null, "unreachable"]).toContain(failure);
    if (!failure) await phone.services.mediaTransfer.retryFailed();
  }

  private async write(
    phone: TestPhone,
    action: "add" | "edit" | "delete",
    choice: number,
  ) {
    const previousTimes = new Map(
      listRecords(phone).map(({ id, updatedAt }) => [id, updatedAt]),
    );
    await this.applyWrite(phone, action, choice);
    const written = listRecords(phone).filter(
      ({ id, updatedAt }) => previousTimes.get(id) !== updatedAt,
    );
    this.model.recordEdits(phone, written);
  }

  private applyWrite(
    phone: TestPhone,
    action: "add" | "edit" | "delete",
    choice: number,
  ): Promise<unknown> {
    const text = `write ${++this.writeCount}`;
    const { firearms, documents } = phone.records;
    const target = selectItem([...firearms, ...documents], choice);
    if (!target) return phone.addFirearm({ model: text });

    const isFirearm = "serial" in target;
    if (action === "edit") {
      return isFirearm
        ? phone.editFirearm(target.id, { model: text })
        : phone.editDocument(target.id, { notes: text });
    }
    if (action === "delete") {
      return isFirearm
        ? phone.deleteFirearm(target.id)
        : phone.deleteDocument(target.id);
    }
    return isFirearm
      ? phone.addDocument({
          firearmId: target.id,
          notes: text,
          pdf: createPdf(`file ${choice % 3}`),
        })
      : phone.addFirearm({ model: text });
  }

  private async restore(phone: TestPhone, choice: number): Promise<void> {
    const backup = selectItem(this.backups, choice);
    if (!backup) return;
    await phone.restoreBackup(backup);
    this.model.recordRestore(phone, listRecords(phone));
  }
}

afterEach(closePhones);

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  "three phones converge and lose no last write, with seed %i",
  async (seed) => {
    const [first, second] = await createPhonePair();
    const phones = [first, second, await first.createPeer()];
    const simulation = new Simulation(phones);
    // Shared records make conflicts likely from the first step.
    for (const choice of [0, 0, 1, 2])
      await simulation.runStep(first, { action: "add", phoneIndex: 0, choice });
    await syncInOrder(...phones);

    for (const step of createSteps(seed)) {
      await simulation.runStep(phones[step.phoneIndex] ?? first, step);
    }
    for (const phone of phones) {
      phone.network.setOnline(true);
      await phone.restart();
    }
    await syncInOrder(...phones, ...phones);

    const newPhone = await first.createPeer();
    const listVersions = (phone: TestPhone) =>
      listRecords(phone).map(({ id, updatedAt }) => [id, updatedAt]);
    expect(simulation.model.listLostWrites()).toEqual([]);
    for (const phone of [...phones, newPhone]) {
      const contents = listRecords(phone).map(
        (record) => [record.id, getContent(record)] as const,
      );
      expect(new Map(contents)).toEqual(simulation.model.expectedContents);
      expect(listVersions(phone)).toEqual(listVersions(newPhone));
      expect(phone.syncState.pendingCount).toBe(0);
      for (const attachment of phone.records.attachments) {
        expect(await phone.hashFile(attachment)).toBe(
          attachment.remoteKey && attachment.sha256,
        );
      }
    }
  },
);
