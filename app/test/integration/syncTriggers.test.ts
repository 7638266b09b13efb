import dayjs from "dayjs";

import { respondWith } from "../support/server/NetworkProxy";
import {
  closePhones,
  createPdf,
  createPhonePair,
  TestPhone,
} from "../support/server/TestPhone";
import { createEmail, postToServer } from "../support/server/testServer";
import { waitUntil } from "../support/server/waitUntil";

/** Resolves once the live connection is open and the runs that start-up causes have ended. */
async function startPhone(phone: TestPhone): Promise<void> {
  const connection = new Promise<void>((resolve) =>
    phone.services.liveConnection.subscribe("connect", resolve),
  );
  phone.start();
  await connection;
  await phone.services.sync.syncNow();
}

const getPlanId = (phone: TestPhone) =>
  phone.services.plans.store.getState().planId;

afterEach(closePhones);

describe("a running app", () => {
  it("delivers an edit and its file to another running phone", async () => {
    const [first, second] = await createPhonePair();
    await Promise.all([startPhone(first), startPhone(second)]);

    await first.addDocument({ pdf: createPdf("live") });

    await waitUntil(() => second.records.attachments[0]?.localPath);
    expect(second.records.documents).toEqual(first.records.documents);
  });

  it("syncs on returning to the foreground", async () => {
    const [first, second] = await createPhonePair();
    await startPhone(second);
    second.platform.device.setLifecycle("background");
    await first.addFirearm();
    await first.sync();

    second.platform.device.setLifecycle("active");

    expect(second.records.firearms).toEqual([]);
    await waitUntil(() => second.records.firearms.length === 1);
  });

  it("starts a sync when the phone reconnects", async () => {
    const phone = await TestPhone.createPremium();
    await startPhone(phone);
    const syncNow = jest.spyOn(phone.services.sync, "syncNow");

    phone.platform.device.setOnline(false);
    phone.platform.device.setOnline(true);

    expect(syncNow).toHaveBeenCalledTimes(1);
  });

  it("retries a failed sync by itself", async () => {
    const phone = await TestPhone.createPremium();
    await startPhone(phone);
    phone.network.interceptOnce("POST /sync", respondWith(503));

    await phone.addFirearm();

    await waitUntil(() => phone.syncState.failure === "server");
    await waitUntil(() => phone.syncState.failure === null);
    expect(phone.syncState.pendingCount).toBe(0);
  });

  it("reconnects after the server refused the live connection's token", async () => {
    const phone = await TestPhone.createPremium();
    const { api, liveConnection } = phone.services;
    const session = await api.getSession();
    await api.setSession(session && { ...session, accessToken: "expired" });
    const onConnect = jest.fn();
    liveConnection.subscribe("connect", onConnect);

    const close = liveConnection.open();
    await waitUntil(() => onConnect.mock.calls.length > 0).finally(close);

    expect(phone.network.countRequests("UPGRADE")).toBe(2);
  });

  it("writes nothing from a response that arrives after it was stopped", async () => {
    const [first, second] = await createPhonePair();
    await startPhone(second);
    second.platform.device.setLifecycle("background");
    await first.addFirearm();
    await first.sync();
    second.network.interceptOnce("POST /sync", (forward) => {
      second.stop();
      return forward();
    });

    await second.services.sync.syncNow();

    expect(second.records.firearms).toEqual([]);
  });
});

describe("a document that arrives by sync", () => {
  it("makes the phone ask for permission and schedule its reminders", async () => {
    const [first, second] = await createPhonePair();
    const { notifications } = second.platform;
    notifications.permission = "undetermined";
    await startPhone(second);
    second.services.lock.unlock();

    await first.addDocument({
      expiryDate: dayjs().add(10, "day").format("YYYY-MM-DD"),
    });
    await first.sync();

    await waitUntil(
      async () => (await notifications.listScheduledIds()).length >= 10,
    );
    expect(notifications.permission).toBe("granted");
  });
});

describe("an after-pull task", () => {
  it("sees the pulled records", async () => {
    const [first, second] = await createPhonePair();
    await first.addFirearm();
    await first.sync();
    const firearmCounts: number[] = [];
    second.services.sync.onAfterPull(
      async () => void firearmCounts.push(second.records.firearms.length),
    );

    await second.sync();

    expect(firearmCounts).toEqual([1]);
  });

  it("is skipped when the pull fails", async () => {
    const phone = await TestPhone.createPremium();
    const task = jest.fn(async () => undefined);
    phone.services.sync.onAfterPull(task);
    phone.network.intercept("POST /sync", respondWith(503));

    await phone.services.sync.syncNow();

    expect(task).not.toHaveBeenCalled();
  });

  it("runs on the free plan, where no record leaves the phone", async () => {
    const phone = await TestPhone.create();
    await phone.signIn(createEmail());
    await phone.addFirearm();
    const task = jest.fn(async () => undefined);
    phone.services.sync.onAfterPull(task);

    const failure = await phone.services.sync.syncNow();

    expect(failure).toBe("planRequired");
    expect(task).toHaveBeenCalledTimes(1);
    expect(phone.network.countRequests("POST /sync")).toBe(0);
  });
});

describe("a purchase", () => {
  it("is verified when it is made, and sync begins", async () => {
    const phone = await TestPhone.create();
    await phone.signIn(createEmail());
    await startPhone(phone);

    await phone.services.plans.purchase("premium");

    await waitUntil(() => phone.syncState.lastSyncAt);
    expect(phone.network.countRequests("POST /billing/purchases")).toBe(1);
  });

  it("gives Premium to a second phone until it signs out", async () => {
    const [, second] = await createPhonePair();
    expect(getPlanId(second)).toBe("premium");

    await second.services.account.signOut();

    expect(getPlanId(second)).toBe("free");
  });

  it("of Partner Premium grants nothing without a membership", async () => {
    const phone = await TestPhone.create();
    phone.platform.billing.grant("partner");
    await phone.signIn(createEmail());

    expect(await phone.services.sync.syncNow()).toBe("planRequired");
    expect(getPlanId(phone)).toBe("free");
  });

  it("that belongs to another account is named as the cause", async () => {
    const buyer = await TestPhone.createPremium();
    const phone = await TestPhone.create();
    phone.platform.billing.subscription = buyer.platform.billing.subscription;
    await phone.signIn(createEmail());

    expect(await phone.services.sync.syncNow()).toBe("purchaseInUse");
  });

  it("that recovers under the same token is verified again", async () => {
    const phone = await TestPhone.createPremium();
    await postToServer("/dev/expire-purchases", { email: phone.email });

    expect(await phone.services.sync.syncNow()).toBe("planRequired");
    expect(await phone.services.sync.syncNow()).toBeNull();
    expect(phone.network.countRequests("POST /billing/purchases")).toBe(2);
  });

  it("that lapses returns the phone to the free plan and deletes nothing", async () => {
    const [, second] = await createPhonePair();
    await second.addFirearm();
    await second.addFirearm({ serial: "SECOND" });
    await second.sync();

    await postToServer("/dev/expire-purchases", { email: second.email });

    expect(await second.services.sync.syncNow()).toBe("planRequired");
    expect(getPlanId(second)).toBe("free");
    expect(second.records.firearms).toHaveLength(2);
  });
});
