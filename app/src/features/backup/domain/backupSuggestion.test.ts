import { createRepositoryWith } from "../../../../test/support/database";
import { buildFirearm } from "../../../../test/support/records";

import { shouldSuggestBackup } from "./backupSuggestion";

const NOW_MS = new Date("2027-03-15T12:00").getTime();
const getPastMs = (dayCount: number) => NOW_MS - dayCount * 86_400_000;
const getPastInstant = (dayCount: number) =>
  new Date(getPastMs(dayCount)).toISOString();

function isSuggested({ ageDays = 40, firearm = {}, history = {}, sync = {} }) {
  const changedAt = getPastInstant(ageDays);
  return shouldSuggestBackup({
    hasChangeBetween: createRepositoryWith({
      firearms: [
        buildFirearm({
          createdAt: changedAt,
          updatedAt: changedAt,
          ...firearm,
        }),
      ],
    }).hasChangeBetween,
    history: {
      exportedAtMs: null,
      restoredAtMs: null,
      dismissedAtMs: null,
      ...history,
    },
    sync: { lastSyncAt: null, pendingCount: 0, ...sync },
    today: "2027-03-15",
  });
}

it.each([
  ["the change is 31 days old", { ageDays: 31 }],
  [
    "the last export is older than the change",
    { history: { exportedAtMs: getPastMs(41) } },
  ],
  [
    "an old firearm was edited yesterday",
    { firearm: { updatedAt: getPastInstant(1) } },
  ],
  [
    "the change is still waiting to sync",
    { sync: { lastSyncAt: getPastInstant(41), pendingCount: 1 } },
  ],
  [
    "the dismissal is 31 days old",
    { history: { dismissedAtMs: getPastMs(31) } },
  ],
])("suggests a backup when %s", (_condition, input) => {
  expect(isSuggested(input)).toBe(true);
});

it.each([
  ["the change is 30 days old", { ageDays: 30 }],
  [
    "an export followed the change",
    { history: { exportedAtMs: getPastMs(39) } },
  ],
  [
    "the record came from a backup",
    { history: { restoredAtMs: getPastMs(35) } },
  ],
  ["nothing is waiting to sync", { sync: { lastSyncAt: getPastInstant(41) } }],
  [
    "only a later change is waiting to sync",
    { sync: { lastSyncAt: getPastInstant(39), pendingCount: 1 } },
  ],
  ["the record belongs to a club", { firearm: { source: "club" } }],
  [
    "the dismissal is 29 days old",
    { history: { dismissedAtMs: getPastMs(29) } },
  ],
])("suggests no backup when %s", (_condition, input) => {
  expect(isSuggested(input)).toBe(false);
});
