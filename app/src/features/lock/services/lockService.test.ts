import {
  loadPreferences,
  type Preferences,
} from "@/features/settings/services/preferences";

import { createPlatform } from "../../../../test/support/phone";

import { createLockService } from "./lockService";

async function startUnlocked(autoLockMinutes: Preferences["autoLockMinutes"]) {
  const platform = createPlatform();
  const preferences = await loadPreferences(platform.keyValueStore);
  preferences.setState({ autoLockMinutes });
  const lock = createLockService({
    platform,
    preferences,
    hasPin: true,
    attachmentStore: { removeCopies: jest.fn() },
  });
  lock.start();
  lock.unlock();

  function getStatusAfterBackground(whileAway: () => void) {
    platform.device.setLifecycle("background");
    whileAway();
    platform.device.setLifecycle("active");
    return lock.store.getState().status;
  }
  return { clock: platform.clock, lock, getStatusAfterBackground };
}

test.each([
  [0, 0, "locked"],
  [1, 55, "unlocked"],
  [1, 60, "locked"],
  [5, 295, "unlocked"],
  [5, 300, "locked"],
] as const)(
  "with a timeout of %i min, %i s in the background leaves it %s",
  async (minutes, seconds, expected) => {
    const { clock, getStatusAfterBackground } = await startUnlocked(minutes);

    expect(getStatusAfterBackground(() => clock.advance(seconds * 1000))).toBe(
      expected,
    );
  },
);

test("setting the clock back does not avoid the lock", async () => {
  const { clock, getStatusAfterBackground } = await startUnlocked(1);
  const departureMs = clock.getEpochMs();

  const status = getStatusAfterBackground(() => {
    clock.advance(3_600_000);
    clock.setTime(departureMs);
  });

  expect(status).toBe("locked");
});

test("a picker left open for 5 minutes locks the app", async () => {
  const { clock, lock, getStatusAfterBackground } = await startUnlocked(1);

  const status = await lock.runExternalActivity(async () =>
    getStatusAfterBackground(() => clock.advance(300_000)),
  );

  expect(status).toBe("locked");
});

test.each([
  ["resolves", () => Promise.resolve()],
  ["rejects", () => Promise.reject(new Error("The picker failed"))],
])("the exemption ends when the activity %s", async (_, task) => {
  const { clock, lock, getStatusAfterBackground } = await startUnlocked(0);

  await Promise.allSettled([lock.runExternalActivity(task)]);

  expect(getStatusAfterBackground(() => clock.advance(1))).toBe("locked");
});
