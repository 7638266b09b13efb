import { act, screen, waitFor, within } from "@testing-library/react-native";

import type { Services } from "@/app/createServices";

import {
  addDocument,
  createPlatform,
  getDateIn,
  seedPhone,
} from "../support/phone";
import { openApp, renderApp, unlockApp } from "../support/renderApp";
import { leaveAppFor, openTab, press, typeText } from "../support/user";

const addExpiringPermit = (services: Services) =>
  addDocument(services, { kind: "carry", expiryDate: getDateIn(10) });

test("Home shows a banner, and the statuses, when notifications are denied", async () => {
  const platform = createPlatform();
  platform.notifications.promptAnswer = "denied";

  await openApp(addExpiringPermit, platform);

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  expect(screen.getByLabelText("1 Expiring")).toBeOnTheScreen();
});

test("allowing notifications in the phone's settings schedules the reminders", async () => {
  const platform = createPlatform();
  platform.notifications.permission = "denied";
  await openApp(addExpiringPermit, platform);

  platform.notifications.permission = "granted";
  await leaveAppFor(platform, 1000);

  await waitFor(() =>
    expect(platform.notifications.scheduled).toHaveLength(11),
  );
});

test("editing the expiry reschedules", async () => {
  const platform = await openApp(addExpiringPermit);
  await press(/Next to expire/);
  await press("Edit document");
  await typeText("Expiry date", "12/01/2027");

  await press("Save");

  await waitFor(() =>
    expect(platform.notifications.scheduled.map(({ date }) => date)).toEqual([
      "2027-01-10",
      "2027-01-11",
      "2027-01-12",
    ]),
  );
});

test("an inbox entry opens its document and becomes read", async () => {
  await openApp(addExpiringPermit);
  await press("Notifications, 1 unread");

  await press(/Carry permit expires in 10 days/);

  expect(
    await screen.findByRole("heading", { name: "Carry permit" }),
  ).toBeOnTheScreen();
  await press("Back");
  await screen.findByText("Carry permit expires in 10 days");
  expect(screen.queryByLabelText("Unread")).toBeNull();
});

test("a read entry is unread again the next day", async () => {
  const platform = await openApp(addExpiringPermit);
  await press("Notifications, 1 unread");
  await press("Mark all as read");

  platform.clock.setTime(`${getDateIn(1)}T10:00`);
  await leaveAppFor(platform, 0);

  expect(
    await screen.findByText("Carry permit expires in 9 days"),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText("Unread")).toHaveLength(1);
});

test("a tap that starts the app opens its document after the PIN", async () => {
  const platform = createPlatform();
  platform.notifications.permission = "granted";
  await seedPhone(platform, addExpiringPermit);
  platform.notifications.scheduled
    .slice(0, 1)
    .forEach(({ link }) => platform.notifications.tap(link));
  await renderApp(platform);

  await unlockApp();

  expect(
    await screen.findByRole("heading", { name: "Carry permit" }),
  ).toBeOnTheScreen();
});

test("a tap for a deleted document says that it is gone", async () => {
  const platform = await openApp();

  await act(async () =>
    platform.notifications.tap({ target: "document", targetId: "deleted-id" }),
  );

  expect(await screen.findByText("This is no longer here")).toBeOnTheScreen();
});

describe("renewal notices", () => {
  const addLicence = (services: Services) =>
    addDocument(services, { kind: "cr", expiryDate: "2027-06-30" });

  test("are listed apart from the daily schedule", async () => {
    await openApp(addLicence);
    await press(/Next to expire/);

    await press("31 daily reminders at 09:00, And 2 earlier renewal notices");

    const notices = within(await screen.findByLabelText("Renewal notices"));
    expect(notices.getByText("1 Apr 2027")).toBeOnTheScreen();
    expect(notices.getByText("1 May 2027")).toBeOnTheScreen();
  });

  test("can be turned off", async () => {
    const platform = await openApp(addLicence);
    await waitFor(() =>
      expect(platform.notifications.scheduled).toHaveLength(33),
    );
    await openTab("Settings");

    await press(/^Renewal notices/, "switch");

    await waitFor(() =>
      expect(platform.notifications.scheduled).toHaveLength(31),
    );
  });
});
