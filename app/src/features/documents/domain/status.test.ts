import { createStatusRule } from "./status";

test.each([
  [null, "valid"],
  ["2027-01-09", "expired"],
  ["2027-01-10", "expiring"],
  ["2027-02-09", "expiring"],
  ["2027-02-10", "valid"],
])("on 10 January 2027, expiry %s is %s", (expiryDate, expected) => {
  expect(createStatusRule("2027-01-10")(expiryDate)).toBe(expected);
});
