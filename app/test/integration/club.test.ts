import { launchApp } from "@/app/launchApp";
import { pollFeed } from "@/features/club/services/pollFeed";

import { addFirearm, PIN } from "../support/phone";
import {
  createClub,
  createOnlinePlatform,
  getServerDateIn,
  PISTOL,
  RIFLE,
  signInAndSync,
} from "../support/server/clubs";
import { NetworkProxy, respondWith } from "../support/server/NetworkProxy";
import { createEmail } from "../support/server/testServer";
import { waitUntil } from "../support/server/waitUntil";

const FEED_REQUEST = "GET /me/feed";
const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

/** The running, unlocked app without its user interface. */
async function startPhone(email?: string, { isPremium = false } = {}) {
  const network = await NetworkProxy.start();
  const platform = await createOnlinePlatform(network.url);
  if (isPremium) platform.billing.grant("premium");
  const launch = await launchApp(platform);
  cleanups.push(launch.stop, () => network.close());
  if (launch.status !== "ready") throw new Error(`Launch: ${launch.cause}`);
  const { services } = launch;
  await services.unlock.setUpPin(PIN);
  if (email) await signInAndSync(services, email);
  return {
    ...services,
    services,
    platform,
    network,
    stop: launch.stop,
    listFirearms: () => services.repository.firearms.listLive(),
    listNotices: () => services.inbox.store.getState().notices,
    dumpDatabase: () =>
      JSON.stringify(
        ["private_values", "notices"].map((table) =>
          platform.databaseDriver.connection
            ?.prepare(`SELECT * FROM ${table}`)
            .all(),
        ),
      ),
    dumpKeyValues: () => JSON.stringify([...platform.keyValueStore.values]),
  };
}

describe("import", () => {
  test("a change by the club arrives without a manual sync", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const phone = await startPhone(club.email);

    await club.editFirstFirearm({ model: "G3c" });

    await waitUntil(() => phone.listFirearms()[0]?.model === "G3c");
    expect(phone.listFirearms()).toMatchObject([
      { id: club.firearmIds[0], source: "club" },
    ]);
  });

  test("an unchanged feed is answered with 304 and commits nothing", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const phone = await startPhone(club.email);
    const { revision } = phone.recordWriter.store.getState();
    const statuses = new Set<number>();
    phone.network.intercept(FEED_REQUEST, async (forward) => {
      const reply = await forward();
      statuses.add(reply.status);
      return reply;
    });

    await phone.sync.syncNow();

    expect([...statuses]).toEqual([304]);
    expect(phone.recordWriter.store.getState().revision).toBe(revision);
  });

  test("a local edit is kept and makes the record manual", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const phone = await startPhone(club.email, { isPremium: true });
    for (const original of phone.listFirearms()) {
      const fields = { ...original, model: "Mine" };
      await phone.firearms.saveFirearm({ original, fields });
    }

    await club.editFirstFirearm({ model: "G3c" });
    await phone.sync.syncNow();

    expect(phone.listFirearms()).toMatchObject([
      { model: "Mine", source: "manual" },
    ]);
  });

  test("a firearm that the club removed stays, marked, through later pulls", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const phone = await startPhone(club.email, { isPremium: true });

    await club.removeFirstFirearm();
    await phone.sync.syncNow();
    await phone.sync.syncNow();

    expect(phone.listFirearms()).toMatchObject([{ removedByClub: true }]);
  });

  test("an import deleted on one phone does not return on a new phone", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const first = await startPhone(club.email, { isPremium: true });
    for (const firearm of first.listFirearms()) {
      await first.firearms.deleteFirearm(firearm);
    }
    await first.sync.syncNow();

    const second = await startPhone(club.email);

    expect(second.repository.firearms.listWithTombstones()).toMatchObject([
      { id: club.firearmIds[0], deleted: true },
    ]);
  });

  test("a firearm typed on another phone is pulled first, and not duplicated", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const first = await startPhone(undefined, { isPremium: true });
    const id = await addFirearm(first.services, { serial: "acb 482913" });
    await signInAndSync(first.services, club.email);

    const second = await startPhone(club.email);

    expect(second.listFirearms()).toMatchObject([{ id, source: "manual" }]);
  });

  test("an imported licence gets the permission prompt and its reminders", async () => {
    const licence = { number: "000412", expiryDate: getServerDateIn(20) };
    const { platform } = await startPhone(
      (await createClub({ licence })).email,
    );

    await waitUntil(() => platform.notifications.scheduled.length >= 20);

    expect(platform.notifications.callCounts.requestPermission).toBe(1);
  });

  test("a captive portal's page leaves the cache and the records alone", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const phone = await startPhone(club.email);
    phone.network.intercept(FEED_REQUEST, respondWith(200, "<html></html>"));

    await phone.sync.syncNow();

    expect(phone.listFirearms()).toMatchObject([{ removedByClub: false }]);
    expect(phone.dumpDatabase()).toContain(PISTOL.serial);
  });
});

describe("privacy", () => {
  test("unencrypted storage holds nothing from the feed but ids", async () => {
    const club = await createClub({ firearms: [PISTOL, RIFLE] });
    await club.publish({ title: "Range closed" });

    const phone = await startPhone(club.email);

    expect(phone.dumpKeyValues()).toContain(club.entityId);
    expect(phone.dumpKeyValues()).not.toMatch(/Taurus|ACB48|Serra|Range/);
  });

  test("sign-out clears the cache and the notices, stops push and keeps the imports", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    await club.publish({ title: "Range closed" });
    const phone = await startPhone(club.email);
    expect(phone.platform.pushGateway.isRegistered).toBe(true);

    await phone.account.signOut();

    expect(phone.dumpDatabase()).not.toContain(club.entityId);
    expect(phone.dumpKeyValues()).not.toContain(club.entityId);
    expect(phone.listNotices()).toEqual([]);
    expect(phone.platform.pushGateway.isRegistered).toBe(false);
    expect(phone.listFirearms()).toHaveLength(1);
  });

  test("a feed that arrives after sign-out is discarded", async () => {
    const club = await createClub({ firearms: [PISTOL] });
    const phone = await startPhone();
    phone.network.intercept(FEED_REQUEST, async (forward) => {
      const reply = await forward();
      await phone.account.signOut();
      return reply;
    });

    await signInAndSync(phone.services, club.email);

    expect(phone.network.countRequests(FEED_REQUEST)).toBeGreaterThan(0);
    expect(phone.dumpDatabase()).not.toContain(club.entityId);
    expect(phone.listFirearms()).toEqual([]);
  });
});

describe("the background task", () => {
  async function createClosedPhone(email?: string) {
    const phone = await startPhone(email);
    phone.stop();
    phone.platform.notifications.permission = "granted";
    return phone;
  }

  test("announces a new item once, without its headline or the club's name", async () => {
    const club = await createClub();
    const { platform } = await createClosedPhone(club.email);
    const targetId = await club.publish({ title: "Collect your Taurus" });

    await pollFeed(platform);
    await pollFeed(platform);

    expect(platform.notifications.presented).toEqual([
      {
        title: "New update from your club",
        body: "Open Coldre to see the details.",
        link: { target: "news", targetId },
      },
    ]);
  });

  test("announces several updates in one notification, in the chosen language", async () => {
    const club = await createClub();
    const { platform, preferences } = await createClosedPhone(club.email);
    preferences.setState({ language: "pt-BR" });
    await club.publish({ title: "Range closed" });
    await club.recordPractice(getServerDateIn(-2));

    await pollFeed(platform);

    expect(platform.notifications.presented).toMatchObject([
      { title: "2 novidades de clubes", link: { target: "inbox" } },
    ]);
  });

  test("does not announce the existing items of a newly linked club", async () => {
    const { email } = await createClub();
    const { platform } = await createClosedPhone(email);
    await (await createClub({}, email)).publish({ title: "Old news" });

    await pollFeed(platform);

    expect(platform.notifications.presented).toEqual([]);
  });

  test("is not registered for a user without a club", async () => {
    const { platform } = await startPhone(createEmail());

    expect(platform.pushGateway.isRegistered).toBe(false);
  });

  test("sends no request without an account", async () => {
    const { platform, network } = await createClosedPhone();

    await pollFeed(platform);

    expect(network.requests).toEqual([]);
  });
});
