import { createRecordSet } from "@/database/records";

import {
  dropResponse,
  respondWith,
  type Interceptor,
} from "../support/server/NetworkProxy";
import {
  closePhones,
  createPhonePair,
  syncInOrder,
  TestPhone,
} from "../support/server/TestPhone";
import { postToServer } from "../support/server/testServer";

const YEAR_MS = 365 * 86_400_000;

afterEach(closePhones);

describe("a failed sync", () => {
  it.each([
    ["unreachable", async () => null],
    ["server", respondWith(503)],
    ["server", respondWith(200, "<html>Wi-Fi login</html>")],
  ])(
    "reports %s and leaves the queue untouched",
    async (expected, interceptor) => {
      const phone = await TestPhone.createPremium();
      await phone.addFirearm();
      const queue = await phone.services.changeQueue.list();
      phone.network.intercept("POST /sync", interceptor);

      const failure = await phone.services.sync.syncNow();

      expect(failure).toBe(expected);
      expect(phone.syncState.pendingCount).toBe(1);
      expect(await phone.services.changeQueue.list()).toEqual(queue);
    },
  );

  it("sends the queue after a restart", async () => {
    const [first, second] = await createPhonePair();
    first.network.setOnline(false);
    const id = await first.addFirearm();
    await first.services.sync.syncNow();

    await first.restart();
    first.network.setOnline(true);
    await syncInOrder(first, second);

    expect(second.getFirearm(id).deleted).toBe(false);
  });

  it("does not apply a change again after its response was lost", async () => {
    const [ahead, other] = await createPhonePair();
    ahead.platform.clock.advance(YEAR_MS);
    const id = await ahead.addFirearm();
    ahead.network.interceptOnce("POST /sync", dropResponse);
    await ahead.services.sync.syncNow();
    await other.sync();
    await other.editFirearm(id, { model: "edited later" });

    await syncInOrder(other, ahead, other);

    expect(ahead.getFirearm(id).model).toBe("edited later");
    expect(other.getFirearm(id).model).toBe("edited later");
  });
});

describe("an edit made while a request is in flight", () => {
  it("survives the response and reaches the other phone", async () => {
    const [first, second] = await createPhonePair();
    const id = await first.addFirearm();
    first.network.interceptOnce("POST /sync", async (forward) => {
      await first.editFirearm(id, { model: "in flight" });
      return forward();
    });

    await first.sync();
    expect(first.getFirearm(id).model).toBe("in flight");
    await syncInOrder(first, second);

    expect(second.getFirearm(id).model).toBe("in flight");
  });

  it("is replaced and dequeued by a newer pulled record", async () => {
    const [behind, other] = await createPhonePair();
    const id = await other.addFirearm();
    await syncInOrder(other, behind);
    behind.platform.clock.advance(-YEAR_MS);
    await other.editFirearm(id, { model: "newer" });
    await other.sync();
    behind.network.interceptOnce("POST /sync", async (forward) => {
      await behind.editFirearm(id, { model: "older" });
      return forward();
    });

    await behind.sync();

    expect(behind.getFirearm(id).model).toBe("newer");
    expect(behind.syncState.pendingCount).toBe(0);
  });
});

describe("a crash", () => {
  it("between the queue and the record leaves nothing pending or changed", async () => {
    const [first, second] = await createPhonePair();
    const id = await first.addFirearm();
    await first.sync();
    const firearm = first.getFirearm(id);
    const updatedAt = new Date().toISOString();
    const firearms = [
      { ...firearm, updatedAt },
      { ...firearm, id: first.platform.cryptography.randomUUID() },
    ];
    await first.services.changeQueue.enqueue(createRecordSet({ firearms }));

    await first.restart();
    await syncInOrder(first, second);

    expect(first.syncState.pendingCount).toBe(0);
    expect(second.records.firearms).toEqual([firearm]);
  });

  it("between the records and the cursor loses no record", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    const [first, second] = await createPhonePair();
    await first.addFirearm();
    await first.sync();
    await second.addFirearm({ serial: "SECOND" });
    second.platform.keyValueStore.isWritable = false;
    expect(await second.services.sync.syncNow()).toBe("device");

    second.platform.keyValueStore.isWritable = true;
    await second.restart();
    await syncInOrder(second, first);

    expect(first.records.firearms).toHaveLength(2);
    expect(second.records.firearms).toHaveLength(2);
  });
});

describe("a record that the server finds invalid", () => {
  it("is reported and kept, and does not hold up the others", async () => {
    const [first, second] = await createPhonePair();
    const invalidId = await first.addFirearm({ serial: "" });
    const validId = await first.addFirearm();

    const failure = await first.services.sync.syncNow();
    await second.sync();

    expect(failure).toBe("rejected");
    expect(first.getFirearm(invalidId).deleted).toBe(false);
    expect(first.syncState.pendingCount).toBe(1);
    expect(second.records.firearms).toMatchObject([{ id: validId }]);
  });
});

describe("a proxy with a small body limit", () => {
  it("gets the queue in smaller requests", async () => {
    const [first, second] = await createPhonePair();
    for (let index = 0; index < 10; index++) {
      await first.addDocument({ notes: "x".repeat(2000) });
    }
    first.network.intercept("POST /sync", async (forward, body) =>
      body.length > 10_000 ? { status: 413, body: "<html>" } : forward(),
    );

    await syncInOrder(first, second);

    expect(second.records.documents).toHaveLength(10);
  });
});

describe("a server whose database was restored", () => {
  it("gets every record back from the phones", async () => {
    const [first, second] = await createPhonePair();
    const keptId = await first.addFirearm();
    const deletedId = await first.addFirearm({ serial: "DELETED" });
    await syncInOrder(first, second);
    await first.deleteFirearm(deletedId);
    await first.sync();

    await postToServer("/dev/lose-records", { email: first.email });
    await syncInOrder(second, first, second);

    const third = await first.createPeer();
    expect(third.records.firearms).toMatchObject([{ id: keptId }]);
    expect(second.records).toEqual(third.records);
  });
});

describe("the page size", () => {
  /** Runs one sync for each interceptor, and resolves to the `pageSize` that each asked for. */
  async function listPageSizes(
    ...interceptors: Interceptor[]
  ): Promise<number[]> {
    const phone = await TestPhone.createPremium();
    const pageSizes: number[] = [];
    for (const interceptor of interceptors) {
      phone.network.interceptOnce("POST /sync", (forward, body) => {
        pageSizes.push(
          (JSON.parse(String(body)) as { pageSize: number }).pageSize,
        );
        return interceptor(forward, body);
      });
      await phone.services.sync.syncNow();
    }
    return pageSizes;
  }
  const forwardRequest: Interceptor = (forward) => forward();

  it("is small from a lost response until a sync completes", async () => {
    expect(
      await listPageSizes(dropResponse, forwardRequest, forwardRequest),
    ).toEqual([2000, 500, 2000]);
  });

  it("stays large after a server error", async () => {
    expect(await listPageSizes(respondWith(503), forwardRequest)).toEqual([
      2000, 2000,
    ]);
  });
});
