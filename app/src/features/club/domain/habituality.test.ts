import {
  createEntity,
  createSession,
} from "../../../../test/support/clubFixtures";

import { computeHabituality, getLastCountedDate } from "./habituality";

const TODAY = "2027-01-10";

function compute(dates: string[], requiredSessionCount = 2, today = TODAY) {
  const sessions = dates.map((date) => createSession({ date }));
  return computeHabituality(
    createEntity({ requiredSessionCount }),
    sessions,
    today,
  );
}

test.each([
  ["2026-01-10", 0],
  ["2026-01-11", 1],
  [TODAY, 1],
  ["2027-01-11", 0],
])("a session on %s adds %i to the count", (date, expectedCount) => {
  expect(compute([date]).sessions).toHaveLength(expectedCount);
});

test("another entity's sessions do not count", () => {
  const sessions = [createSession({ date: TODAY, entityId: "league" })];

  const habituality = computeHabituality(createEntity(), sessions, TODAY);

  expect(habituality.sessions).toEqual([]);
});

test("a short count has missing sessions and no shortfall date", () => {
  expect(compute(["2026-06-01"], 8)).toMatchObject({
    missingCount: 7,
    shortfallDate: null,
  });
});

test("surplus sessions postpone the shortfall to the oldest one that is needed", () => {
  expect(compute(["2026-02-01", "2026-12-01", "2026-05-20"])).toMatchObject({
    missingCount: 0,
    shortfallDate: "2027-05-20",
  });
});

test("an entity that requires no sessions never falls short", () => {
  expect(compute(["2026-06-01"], 0)).toMatchObject({
    missingCount: 0,
    shortfallDate: null,
  });
});

test.each(["2026-05-20", "2026-12-31", "2027-02-28", "2028-02-29"])(
  "a session on %s counts on its last date and not on the shortfall date",
  (date) => {
    const { shortfallDate } = compute([date], 1, date);

    expect(compute([date], 1, getLastCountedDate(date)).missingCount).toBe(0);
    expect(compute([date], 1, shortfallDate ?? date).missingCount).toBe(1);
  },
);

test("the months cover the whole window, including both partial ones", () => {
  const { months } = compute(["2026-01-11", "2027-01-02", "2027-01-09"]);

  expect(months).toHaveLength(13);
  expect(months.filter(({ sessionCount }) => sessionCount > 0)).toEqual([
    { month: "2026-01-01", sessionCount: 1 },
    { month: "2027-01-01", sessionCount: 2 },
  ]);
});
