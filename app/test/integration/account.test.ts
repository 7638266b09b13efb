import { createApiClient } from "@/api/apiClient";
import { NoSessionError } from "@/api/apiError";
import { createRecordSet } from "@/database/records";

import { abandonDraft, readStoredDraft } from "../support/formDraft";
import { dropResponse, respondWith } from "../support/server/NetworkProxy";
import {
  closePhones,
  createPdf,
  createPhonePair,
  hashBytes,
  syncInOrder,
  TestPhone,
} from "../support/server/TestPhone";
import { waitUntil } from "../support/server/waitUntil";

const PDF = createPdf("CRAF");

const getAccountState = (phone: TestPhone) =>
  phone.services.account.store.getState();

async function expireAccessToken({ services: { api } }: TestPhone) {
  const session = await api.getSession();
  await api.setSession(session && { ...session, accessToken: "expired" });
}

afterEach(closePhones);

describe("a refused access token", () => {
  it("is refreshed once for concurrent requests", async () => {
    const phone = await TestPhone.createPremium();
    await expireAccessToken(phone);

    const responses = await Promise.all(
      [1, 2, 3].map(() => phone.services.api.request({ url: "/me" })),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(phone.network.countRequests("POST /auth/refresh")).toBe(1);
  });

  it("keeps the session when the refresh response is lost", async () => {
    const phone = await TestPhone.createPremium();
    await expireAccessToken(phone);
    phone.network.interceptOnce("POST /auth/refresh", dropResponse);

    expect(await phone.services.sync.syncNow()).toBe("unreachable");
    expect(await phone.services.sync.syncNow()).toBeNull();
    expect(getAccountState(phone).user).not.toBeNull();
  });

  it("can be refreshed by the background task's own client", async () => {
    const phone = await TestPhone.createPremium();
    await expireAccessToken(phone);

    await createApiClient(phone.platform).request({ url: "/me" });
    await phone.sync();

    expect(phone.network.countRequests("POST /auth/refresh")).toBe(1);
  });

  it("signs out of sync only when the refresh is refused too", async () => {
    const [, phone] = await createPhonePair();
    const { email } = phone;
    await phone.addFirearm();
    phone.network.intercept("", respondWith(401));

    await phone.services.sync.syncNow();

    expect(getAccountState(phone)).toEqual({ user: null, expiredEmail: email });
    expect(phone.network.countRequests("POST /auth/refresh")).toBe(1);
    expect(await phone.services.changeQueue.count()).toBe(1);
    expect(phone.services.plans.store.getState().planId).toBe("premium");
  });

  it("ends the session when only the background task saw the refusal", async () => {
    const phone = await TestPhone.createPremium();
    const { email } = phone;
    await phone.platform.secureStore.remove("session");

    await phone.services.sync.syncNow();

    expect(getAccountState(phone)).toEqual({ user: null, expiredEmail: email });
  });
});

describe("signing out", () => {
  it("revokes the tokens", async () => {
    const phone = await TestPhone.createPremium();
    const { api, account } = phone.services;
    const session = await api.getSession();
    const revocation = new Promise((resolve) =>
      phone.network.intercept("POST /auth/sign-out", (forward) =>
        forward().finally(() => resolve(null)),
      ),
    );

    await account.signOut();
    await revocation;

    expect(await api.getSession()).toBeNull();
    await api.setSession(session);
    await expect(api.request({ url: "/me" })).rejects.toThrow(NoSessionError);
  });

  it("keeps later edits, which sync when the same user returns", async () => {
    const [first, second] = await createPhonePair();
    await first.services.account.signOut();
    const id = await first.addFirearm();

    expect(await first.signIn(second.email)).toBeNull();
    await syncInOrder(first, second);

    expect(second.records.firearms).toMatchObject([{ id }]);
  });
});

describe("deleting the account", () => {
  it("ends the other phone's session", async () => {
    const [first, second] = await createPhonePair();

    await first.services.account.deleteAccount();
    await second.services.sync.syncNow();

    expect(getAccountState(second).user).toBeNull();
  });

  it("keeps the phone's records and files, which fill a new account", async () => {
    const first = await TestPhone.createPremium();
    const { email } = first;
    const documentId = await first.addDocument({ pdf: PDF });
    await first.sync();

    await first.services.account.deleteAccount();
    await first.signIn(email);
    await first.sync();

    const second = await first.createPeer();
    expect(await second.hashFile(second.getAttachmentOf(documentId))).toBe(
      hashBytes(PDF),
    );
  });
});

describe("signing in as a different user", () => {
  /** The phone holds a synced document, a synced club import and an unsynced firearm. */
  async function beginSwitch() {
    const [previousUser, phone] = await createPhonePair();
    const documentId = await phone.addDocument({ pdf: PDF });
    const imported = {
      ...phone.getFirearm(await phone.addFirearm({ serial: "CLUB" })),
      source: "club" as const,
    };
    phone.services.repository.upsert(createRecordSet({ firearms: [imported] }));
    await phone.sync();
    await phone.addFirearm({ serial: "UNSYNCED" });
    await phone.services.account.signOut();

    const nextUser = await TestPhone.createPremium();
    await nextUser.addFirearm({ serial: "NEXT" });
    await nextUser.sync();
    const accountSwitch = await phone.signIn(nextUser.email);
    return { phone, previousUser, nextUser, accountSwitch, documentId };
  }

  const listSerials = (phone: TestPhone) =>
    phone.records.firearms.map(({ serial }) => serial).sort();

  it("counts the unsynced records, and sends nothing before the choice", async () => {
    const { phone, previousUser, nextUser, accountSwitch } =
      await beginSwitch();

    await syncInOrder(phone, nextUser);

    expect(accountSwitch).toMatchObject({
      previousEmail: previousUser.email,
      unsyncedCount: 1,
    });
    expect(getAccountState(phone).user).toBeNull();
    expect(listSerials(nextUser)).toEqual(["NEXT"]);
  });

  it("adds the manual records and their files, and no club import", async () => {
    const { phone, nextUser, accountSwitch, documentId } = await beginSwitch();

    await accountSwitch?.complete("add");
    await syncInOrder(phone, nextUser);

    expect(listSerials(phone)).toEqual(["NEXT", "UNSYNCED"]);
    expect(listSerials(nextUser)).toEqual(["NEXT", "UNSYNCED"]);
    expect(await nextUser.hashFile(nextUser.getAttachmentOf(documentId))).toBe(
      hashBytes(PDF),
    );
  });

  it("replaces the records without touching either account", async () => {
    const { phone, previousUser, nextUser, accountSwitch } =
      await beginSwitch();

    await accountSwitch?.complete("replace");
    await syncInOrder(phone, nextUser, previousUser);

    expect(phone.records).toEqual(nextUser.records);
    expect(listSerials(nextUser)).toEqual(["NEXT"]);
    expect(listSerials(previousUser)).toEqual(["CLUB"]);
  });

  it("removes the previous user's form draft with the replaced records", async () => {
    const { phone, accountSwitch } = await beginSwitch();
    abandonDraft(phone.services);

    await accountSwitch?.complete("replace");

    expect(readStoredDraft(phone.services)).toBeNull();
  });

  it("keeps the form draft with the added records", async () => {
    const { phone, accountSwitch } = await beginSwitch();
    abandonDraft(phone.services);

    await accountSwitch?.complete("add");

    expect(readStoredDraft(phone.services)?.values).toEqual({
      serial: "DRAFT1",
    });
  });

  it("discards a response to the previous user that arrives late", async () => {
    const [previousUser, phone] = await createPhonePair();
    const nextUser = await TestPhone.createPremium();
    await previousUser.addFirearm();
    await previousUser.sync();
    phone.network.interceptOnce("POST /sync", async (forward) => {
      const reply = await forward();
      await phone.services.account.signOut();
      await phone.signIn(nextUser.email);
      return reply;
    });

    await syncInOrder(phone, phone);

    expect(phone.email).toBe(nextUser.email);
    expect(phone.records.firearms).toEqual([]);
  });
});

describe("a phone that was migrated without its tokens", () => {
  it("shows the session as expired, and sends nothing", async () => {
    const phone = await TestPhone.createPremium();
    await phone.platform.secureStore.remove("session");
    const requestCount = phone.network.countRequests("GET");

    await phone.restart();
    phone.start();

    await waitUntil(() => getAccountState(phone).expiredEmail);
    expect(phone.network.countRequests("GET")).toBe(requestCount);
  });
});
