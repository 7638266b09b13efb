import { findLatestReminderDate, listDailyReminderDates } from "./schedule";

const TODAY = "2027-01-10";

test("the daily reminders run from 30 days before expiry to the expiry day", () => {
  const dates = listDailyReminderDates("2027-03-31", TODAY);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    31,
    "2027-03-01",
    "2027-03-31",
  ]);
});

test.each([
  ["2027-01-20", 11],
  ["2027-01-10", 1],
  ["2027-01-09", 0],
  ["2020-01-01", 0],
])("expiry %s has %i reminders left", (expiryDate, expectedCount) => {
  expect(listDailyReminderDates(expiryDate, TODAY)).toHaveLength(expectedCount);
});

test.each([
  ["2027-03-31", null],
  ["2027-04-01", "2027-04-01"],
  ["2027-05-15", "2027-05-01"],
  ["2027-06-10", "2027-06-10"],
  ["2027-08-01", "2027-06-30"],
])(
  "on %s, the latest reminder of a licence that expires on 30 June is %s",
  (today, expected) => {
    expect(
      findLatestReminderDate(
        {
          documentId: "id",
          expiryDate: "2027-06-30",
          renewalLeadDays: [90, 60],
        },
        today,
      ),
    ).toBe(expected);
  },
);
