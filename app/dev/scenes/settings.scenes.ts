import type { PreviewApp } from "../browser/PreviewApp";

import type { Scene } from "./scene";

async function openSetting(app: PreviewApp, title: string): Promise<void> {
  await app.tap(app.t("common.tabs.settings"));
  await app.tap(title);
}

const openInbox = (app: PreviewApp) =>
  app.tap(new RegExp(`^${app.t("inbox.title")}`));

export const scenes: Scene[] = [
  { name: "inbox", arrange: openInbox },
  { name: "inbox-empty", query: { data: "empty" }, arrange: openInbox },
  {
    name: "settings",
    arrange: (app) => app.tap(app.t("common.tabs.settings")),
  },
  {
    name: "settings-auto-lock",
    arrange: (app) => openSetting(app, app.t("settings.autoLock")),
  },
  {
    name: "settings-change-pin",
    arrange: (app) => openSetting(app, app.t("lock.changePin")),
  },
  {
    name: "plans",
    query: { data: "empty" },
    arrange: (app) => openSetting(app, app.t("plans.title")),
  },
  {
    name: "plans-premium",
    arrange: (app) => openSetting(app, app.t("plans.title")),
  },
  {
    name: "plans-loading",
    query: { data: "empty" },
    async arrange(app) {
      await app.page.evaluate(() => {
        previewPlatform.billing.getPlans = () => new Promise(() => undefined);
      });
      await openSetting(app, app.t("plans.title"));
    },
  },
  {
    name: "plans-pending",
    query: { data: "empty" },
    async arrange(app) {
      await app.page.evaluate(
        () => (previewPlatform.billing.purchaseOutcome = "pending"),
      );
      await openSetting(app, app.t("plans.title"));
      await app.tap(
        app.t("plans.subscribe", { name: app.t("plans.names.premium") }),
      );
      await app.waitFor(app.t("plans.pending"));
    },
  },
  {
    name: "plans-store-unreachable",
    query: { data: "empty" },
    async arrange(app) {
      await app.page.evaluate(
        () => (previewPlatform.billing.isReachable = false),
      );
      await openSetting(app, app.t("plans.title"));
      await app.waitFor(app.t("plans.pricesFailed"));
    },
  },
];
