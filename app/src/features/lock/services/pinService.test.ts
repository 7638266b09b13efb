import type { FakePlatform } from "../../../../test/fakes/createFakePlatform";
import { createPlatform, PIN } from "../../../../test/support/phone";

import { loadPinService } from "./pinService";

let platform: FakePlatform;

beforeEach(() => {
  jest.useFakeTimers();
  platform = createPlatform();
});
afterEach(() => jest.useRealTimers());

async function failPin(failureCount: number) {
  const pin = await loadPinService(platform);
  await pin.setPin(PIN);
  for (let index = 0; index < failureCount; index += 1) {
    platform.clock.advance(pin.getRemainingLockoutMs());
    await pin.verifyPin("000000");
  }
  return pin;
}

test("the same PIN is stored under a different salt and hash each time", async () => {
  await failPin(0);
  const first = JSON.parse(String(await platform.secureStore.get("pin"))) as {
    pinHash: string;
  };
  await failPin(0);

  expect(await platform.secureStore.get("pin")).not.toContain(first.pinHash);
});

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
])("%i failures give a lockout of %i ms", async (failureCount, expectedMs) => {
  expect((await failPin(failureCount)).getRemainingLockoutMs()).toBe(
    expectedMs,
  );
});

test("the right PIN is refused during a lockout", async () => {
  expect(await (await failPin(5)).verifyPin(PIN)).toBe(false);
});

test("a lockout survives a restart", async () => {
  await failPin(5);
  platform.clock.advance(10_000);

  expect((await loadPinService(platform)).getRemainingLockoutMs()).toBe(20_000);
});

test("setting the clock forward does not shorten a lockout", async () => {
  const pin = await failPin(5);

  platform.clock.setTime("2030-01-01T00:00");

  expect(pin.getRemainingLockoutMs()).toBe(30_000);
});

test("after eight failures, setting the clock forward and restarting still costs 4 minutes", async () => {
  await failPin(8);

  platform.clock.setTime("2030-01-01T00:00");

  expect((await loadPinService(platform)).getRemainingLockoutMs()).toBe(
    240_000,
  );
});

test("setting the clock back does not lengthen a lockout", async () => {
  await failPin(5);

  platform.clock.setTime("2020-01-01T00:00");

  expect((await loadPinService(platform)).getRemainingLockoutMs()).toBe(30_000);
});

test("the right PIN resets the count", async () => {
  const pin = await failPin(4);
  await pin.verifyPin(PIN);

  await pin.verifyPin("000000");

  expect(pin.getRemainingLockoutMs()).toBe(0);
});
