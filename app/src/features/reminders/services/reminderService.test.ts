import type { Services } from "@/app/createServices";

import type { FakePlatform } from "../../../../test/fakes/createFakePlatform";
import {
  addDocument,
  addFirearm,
  createPlatform,
  getDateIn,
  seedPhone,
  TODAY,
} from "../../../../test/support/phone";
import { buildDocument } from "../../../../test/support/records";

let platform: FakePlatform;
beforeEach(() => {
  platform = createPlatform();
  platform.notifications.permission = "granted";
});

const listScheduledDates = () =>
  platform.notifications.scheduled.map(({ date }) => date);
const listDatesFrom = (firstDay: number, count: number) =>
  Array.from({ length: count }, (_, index) => getDateIn(firstDay + index));

function seedExpiries(dayCounts: number[]) {
  const documents = dayCounts.map((dayCount) =>
    buildDocument({ expiryDate: getDateIn(dayCount) }),
  );
  return seedPhone(platform, (services: Services) =>
    services.recordWriter.saveEdits(() => ({ documents })),
  );
}

test("after 09:00, today's reminder is not scheduled", async () => {
  platform.clock.setTime(`${TODAY}T09:01`);

  await seedExpiries([10]);

  expect(listScheduledDates()).toEqual(listDatesFrom(1, 10));
});

test("a day with one document opens it, and a day with several opens the inbox", async () => {
  await seedExpiries([0, 1]);

  expect(
    platform.notifications.scheduled.map(({ link }) => link.target),
  ).toEqual(["inbox", "document"]);
});

test("the text holds no make, serial or number", async () => {
  await seedPhone(platform, async (services) =>
    addDocument(services, {
      firearmId: await addFirearm(services),
      expiryDate: TODAY,
    }),
  );

  expect(platform.notifications.scheduled).toMatchObject([
    {
      hour: 9,
      title: "A document expires today",
      body: "Open Coldre for the details.",
    },
  ]);
});

test("an unchanged schedule makes no call to the system", async () => {
  await seedExpiries([10, 200]);
  const { schedule, cancel } = platform.notifications.callCounts;

  await seedPhone(platform);

  expect(platform.notifications.callCounts).toMatchObject({ schedule, cancel });
});

test("a new process arms the alarms again where a force stop can cancel them", async () => {
  platform.notifications.survivesForceStop = false;
  await seedExpiries([10]);
  platform.notifications.callCounts.schedule = 0;

  await seedPhone(platform);

  expect(platform.notifications.callCounts.schedule).toBe(11);
});

test("a reminder that the system has not delivered at 09:30 is not cancelled", async () => {
  await seedExpiries([0]);
  const lateIds = await platform.notifications.listScheduledIds();
  jest
    .spyOn(platform.notifications, "listScheduledIds")
    .mockResolvedValue(lateIds);
  platform.clock.setTime(`${TODAY}T09:30`);

  await seedPhone(platform);

  expect(platform.notifications.callCounts.cancel).toBe(0);
});

test("a change of language rewords the pending notifications", async () => {
  await seedExpiries([0]);

  await seedPhone(platform, async ({ preferences }) =>
    preferences.setState({ language: "pt-BR" }),
  );

  expect(platform.notifications.scheduled).toMatchObject([
    { title: "Um documento vence hoje" },
  ]);
});

test("the permission is not requested behind the lock", async () => {
  platform.notifications.permission = "undetermined";

  await seedExpiries([10]);

  expect(platform.notifications.callCounts.requestPermission).toBe(0);
});

describe("with 200 documents that expire over two years", () => {
  const dayCounts = Array.from(
    { length: 200 },
    (_, index) => 40 + Math.round(index * 3.45),
  );
  beforeEach(() => seedExpiries(dayCounts));

  test("the phone holds each of the next 31 due days", () => {
    expect(listScheduledDates().slice(0, 31)).toEqual(listDatesFrom(10, 31));
  });

  test("one notification then asks to open the app", () => {
    const requests = platform.notifications.scheduled.filter(
      ({ body }) => body === "Open Coldre to keep your reminders",
    );

    expect(requests.map(({ date }) => date)).toEqual([getDateIn(41)]);
  });

  test("the other slots go to the nearest first and last days of later expiries", () => {
    const laterDays = new Set(
      dayCounts
        .flatMap((dayCount) => [dayCount - 30, dayCount])
        .filter((day) => day > 41),
    );
    const expectedDates = [...laterDays].map(getDateIn).sort().slice(0, 28);

    expect(listScheduledDates().slice(32)).toEqual(expectedDates);
  });
});
