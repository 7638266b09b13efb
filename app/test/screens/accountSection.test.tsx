import { cleanup, screen, waitFor } from "@testing-library/react-native";

import { listFiles } from "../support/phone";
import { respondWith } from "../support/server/NetworkProxy";
import { openPhone, openSettings } from "../support/server/onlineApp";
import {
  closePhones,
  createPdf,
  createPhonePair,
  TestPhone,
} from "../support/server/TestPhone";
import { createEmail } from "../support/server/testServer";
import { openTab, press } from "../support/user";

afterEach(async () => {
  await cleanup();
  closePhones();
});

async function openSyncedSettings(): Promise<TestPhone> {
  const phone = await TestPhone.createPremium();
  await phone.addFirearm();
  await openSettings(phone);
  await screen.findByText("Up to date");
  return phone;
}

test("offline, Settings shows the failure and the pending change until Sync now succeeds", async () => {
  const phone = await TestPhone.createPremium();
  await phone.addFirearm();
  phone.network.setOnline(false);
  await openSettings(phone);
  expect(
    await screen.findByText(/^Could not reach the server/),
  ).toBeOnTheScreen();
  expect(screen.getByText("1 change waiting")).toBeOnTheScreen();

  phone.network.setOnline(true);
  await press("Sync now");

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  expect(screen.getByText(/^Last sync /)).toBeOnTheScreen();
  expect(screen.queryByText("1 change waiting")).toBeNull();
});

test("a 403 on Sync now opens Plans", async () => {
  const phone = await openSyncedSettings();
  phone.network.intercept(
    "POST /sync",
    respondWith(403, '{"code":"plan_required"}'),
  );

  await press("Sync now");

  expect(
    await screen.findByRole("heading", { name: "Plans" }),
  ).toBeOnTheScreen();
});

test("on the free plan, only Sync now opens Plans", async () => {
  const phone = await TestPhone.create();
  await phone.signIn(createEmail());
  await openSettings(phone);
  await screen.findByText("Sync needs Premium");
  expect(screen.queryByRole("heading", { name: "Plans" })).toBeNull();

  await press("Sync now");

  expect(
    await screen.findByRole("heading", { name: "Plans" }),
  ).toBeOnTheScreen();
});

test("a 401 that a refresh does not cure pauses sync and offers to sign in again", async () => {
  const phone = await openSyncedSettings();
  phone.network.intercept("", respondWith(401));

  await press("Sync now");
  await press(/^Sign in again/);

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(phone.email);
  expect(phone.network.countRequests("POST /auth/refresh")).toBe(1);
  expect(phone.records.firearms).toHaveLength(1);
});

test("signing out removes the tokens and keeps the records", async () => {
  const phone = await openSyncedSettings();

  await press("Sign out");
  await screen.findByText("Sign out?");
  await press("Sign out");

  expect(await screen.findByText("Signed out")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Sign in/ })).toBeOnTheScreen();
  expect(await phone.platform.secureStore.get("session")).toBeNull();
  expect(phone.records.firearms).toHaveLength(1);
});

test("deleting the account empties the server and keeps the phone's records", async () => {
  const phone = await openSyncedSettings();

  await press("Delete account");
  await press("Delete for good");

  expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
  expect(phone.records.firearms).toHaveLength(1);
  const newPhone = await TestPhone.create();
  newPhone.platform.billing.grant("premium");
  await newPhone.signIn(phone.email);
  await newPhone.sync();
  expect(newPhone.records.firearms).toEqual([]);
});

test("deleting the account offline fails with a message and stays signed in", async () => {
  const phone = await openSyncedSettings();
  phone.network.setOnline(false);

  await press("Delete account");
  await press("Delete for good");

  expect(
    await screen.findByText(/Check your connection and try again/),
  ).toBeOnTheScreen();
  expect(await phone.services.api.getSession()).not.toBeNull();
});

describe("an attachment's row", () => {
  async function openDocument(phone: TestPhone): Promise<void> {
    await openPhone(phone);
    await openTab("Documents");
    await press(/Transit permit/);
  }

  test("shows a proxy's 413, and the holder's retry uploads the file", async () => {
    const phone = await TestPhone.createPremium();
    const documentId = await phone.addDocument({ pdf: createPdf("large") });
    phone.network.interceptOnce("PUT /media", respondWith(413, "<html>"));
    await openDocument(phone);
    expect(await screen.findByText("Too large to sync")).toBeOnTheScreen();

    await press("Try again");

    await waitFor(() =>
      expect(phone.getAttachmentOf(documentId).remoteKey).not.toBeNull(),
    );
    expect(screen.queryByText(/Too large|Upload/)).toBeNull();
  });

  test("opens a file that was damaged on the phone by downloading it again", async () => {
    const phone = await TestPhone.createPremium();
    await phone.addDocument({ pdf: createPdf("damaged") });
    await phone.sync();
    for (const uri of listFiles(phone.platform, "documents"))
      phone.platform.fileStore.writeFile(uri, new Uint8Array(64));
    await openDocument(phone);

    await press(/permit\.pdf/);

    expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
    expect(phone.network.countRequests("GET /media")).toBe(1);
  });

  test("says when the other phone has not uploaded the file", async () => {
    const [first, second] = await createPhonePair();
    await first.addDocument({ pdf: createPdf("pending") });
    await first.services.sync.syncNow();

    await openDocument(second);

    expect(
      await screen.findByText("Waiting for your other phone to upload it"),
    ).toBeOnTheScreen();
  });
});
