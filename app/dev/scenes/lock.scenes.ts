import type { Scene } from "./scene";

const LOCKOUT_ATTEMPT_COUNT = 5;

export const scenes: Scene[] = [
  {
    name: "lock",
    isLocked: true,
    async arrange(app) {
      const startUrl = app.page.url();
      await app.unlock();
      await app.tap(app.t("common.tabs.settings"));
      await app.tap(app.t("lock.unlockWith.fingerprint"));
      await app.page.goto(`${startUrl}&biometrics=rejected`);
      await app.enterPin("123");
    },
  },
  {
    name: "lock-setup",
    query: { data: "none" },
    isLocked: true,
    arrange: (app) => app.waitFor(app.t("lock.createPin")),
  },
  {
    name: "lock-lockout",
    isLocked: true,
    async arrange(app) {
      for (let count = 1; count <= LOCKOUT_ATTEMPT_COUNT; count += 1) {
        await app.enterPin("000000");
        await app.waitFor(app.t("lock.digitsEntered", { count: 0 }));
      }
    },
  },
  {
    name: "lock-forgot-pin",
    isLocked: true,
    arrange: (app) => app.tap(app.t("lock.forgotPin")),
  },
  {
    name: "lock-recovery",
    isLocked: true,
    async arrange(app) {
      await app.waitFor(app.t("lock.enterPin"));
      await app.page.evaluate(() =>
        previewPlatform.secureStore.remove("dataKey"),
      );
      await app.page.reload();
      await app.waitFor(app.t("lock.recovery.title"));
    },
  },
];
