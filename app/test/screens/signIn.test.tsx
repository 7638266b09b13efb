import { act, cleanup, screen } from "@testing-library/react-native";
import { setTimeout as sleep } from "node:timers/promises";

import { respondWith } from "../support/server/NetworkProxy";
import { openSettings } from "../support/server/onlineApp";
import { closePhones, createPdf, TestPhone } from "../support/server/TestPhone";
import { createEmail, readMailedCode } from "../support/server/testServer";
import { leaveAppFor, openTab, press, typeText } from "../support/user";

afterEach(async () => {
  await cleanup();
  closePhones();
});

async function submitEmail(phone: TestPhone, email: string): Promise<void> {
  await openSettings(phone);
  await press(/^Sign in/);
  await typeText("Email", email);
  await press("Send code");
}

async function typeMailedCode(email: string): Promise<void> {
  await screen.findByText("Check your email");
  await typeText("6-digit code", await readMailedCode(email));
}

test("without an account the app sends no request", async () => {
  const phone = await TestPhone.create();
  phone.platform.billing.grant("premium");
  await phone.addDocument({ pdf: createPdf("offline") });
  await openSettings(phone);

  await leaveAppFor(phone.platform, 1000);
  phone.platform.device.setOnline(false);
  phone.platform.device.setOnline(true);
  await openTab("Collection");
  await press("Add firearm");
  await press("Pistol", "radio");
  await typeText("Serial", "AB123");
  await press("Save");
  await screen.findByText("Present documents");
  await phone.exportBackup();
  // Longer than the delay between an edit and its sync.
  await act(() => sleep(1000));

  expect(phone.network.requests).toEqual([]);
});

test("a holder signs in on a second phone and finds the collection", async () => {
  const first = await TestPhone.createPremium();
  await first.addFirearm({ serial: "AB123" });
  await first.sync();

  await submitEmail(await TestPhone.create(), ` ${first.email.toUpperCase()} `);
  await typeMailedCode(first.email);

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  expect(screen.getByText(first.email)).toBeOnTheScreen();
  await openTab("Collection");
  expect(
    await screen.findByRole("button", { name: /AB123/ }),
  ).toBeOnTheScreen();
});

test("a malformed email is refused without a request", async () => {
  const phone = await TestPhone.create();

  await submitEmail(phone, "ana@example");

  expect(await screen.findByText(/^Enter a valid email/)).toBeOnTheScreen();
  expect(phone.network.requests).toEqual([]);
});

test("an unreachable server is named, and the email stays typed", async () => {
  const phone = await TestPhone.create();
  phone.network.setOnline(false);

  await submitEmail(phone, "ana@example.com");

  expect(
    await screen.findByText(/^Could not reach the server/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
});

test("a wrong code is named and cleared, and the right one still works", async () => {
  const phone = await TestPhone.create();
  const email = createEmail();
  await submitEmail(phone, email);
  await screen.findByText("Check your email");
  const wrongCode =
    (await readMailedCode(email)) === "000000" ? "111111" : "000000";

  await typeText("6-digit code", wrongCode);

  expect(await screen.findByText(/^Wrong or expired code/)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  expect(await phone.services.api.getSession()).toBeNull();
  await typeMailedCode(email);
  expect(await screen.findByText("Your account")).toBeOnTheScreen();
});

test("too many tries are named, and the holder stays signed out", async () => {
  const phone = await TestPhone.create();
  const email = createEmail();
  phone.network.intercept("POST /auth/verify", respondWith(429));
  await submitEmail(phone, email);

  await typeMailedCode(email);

  expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
  expect(await phone.services.api.getSession()).toBeNull();
});

test("a new code can be sent only after the countdown", async () => {
  const phone = await TestPhone.create();
  await submitEmail(phone, createEmail());
  await screen.findByText(/^You can ask for a new code in/);
  expect(screen.queryByText("Send a new code")).toBeNull();

  phone.platform.clock.advance(60_000);
  await press("Send a new code");

  await screen.findByText(/^You can ask for a new code in/);
  expect(screen.queryByText("Send a new code")).toBeNull();
  expect(phone.network.countRequests("POST /auth/code")).toBe(2);
});

test("a different user sees the unsynced count and can export before replacing", async () => {
  const phone = await TestPhone.createPremium();
  await phone.addFirearm();
  await phone.services.account.signOut();
  const email = createEmail();
  await submitEmail(phone, email);
  await typeMailedCode(email);

  await press(/^Replace them/, "radio");
  expect(
    screen.getByText(/^1 item exists only on this phone/),
  ).toBeOnTheScreen();
  await press("Export a backup first");
  await screen.findByRole("heading", { name: "Backup" });
  await press("Back");
  await press("Replace and sign in");

  expect(await screen.findByText("Your account")).toBeOnTheScreen();
  await openTab("Collection");
  expect(await screen.findByText("No firearms yet")).toBeOnTheScreen();
});
