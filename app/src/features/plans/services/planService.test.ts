import type { FakePlatform } from "../../../../test/fakes/createFakePlatform";
import { createPlatform } from "../../../../test/support/phone";

import { loadPlanService } from "./planService";

const DAY_MS = 86_400_000;

async function getPlanAfterRestart(platform: FakePlatform) {
  const plans = await loadPlanService({
    platform,
    lock: { runExternalActivity: (task) => task() },
  });
  plans.start();
  await plans.refresh();
  return plans.store.getState().planId;
}

test.each([
  [6, "premium"],
  [8, "free"],
])(
  "offline, %i days past its expiry, the plan is %s",
  async (dayCount, expected) => {
    const platform = createPlatform();
    platform.billing.grant("premium", DAY_MS);
    await getPlanAfterRestart(platform);

    platform.billing.isReachable = false;
    platform.clock.advance((1 + dayCount) * DAY_MS);

    expect(await getPlanAfterRestart(platform)).toBe(expected);
  },
);

test("online, an expired subscription ends at once", async () => {
  const platform = createPlatform();
  platform.billing.grant("premium", DAY_MS);
  await getPlanAfterRestart(platform);

  platform.clock.advance(2 * DAY_MS);

  expect(await getPlanAfterRestart(platform)).toBe("free");
});

test("offline, a store that lists no subscription does not end the grace period", async () => {
  const platform = createPlatform();
  platform.billing.grant("premium", DAY_MS);
  await getPlanAfterRestart(platform);

  platform.device.setOnline(false);
  platform.clock.advance(2 * DAY_MS);

  expect(await getPlanAfterRestart(platform)).toBe("premium");
});

test("the store alone does not grant Partner Premium", async () => {
  const platform = createPlatform();
  platform.billing.grant("partner");

  expect(await getPlanAfterRestart(platform)).toBe("free");
});
