import type { PreviewApp } from "../browser/PreviewApp";

import type { Scene } from "./scene";
import { PISTOL_NAME } from "./steps";

async function searchFor(app: PreviewApp, query: string): Promise<void> {
  await app.tap(app.t("firearms.search.title"));
  await app.fill(app.t("firearms.search.label"), query);
}

export const scenes: Scene[] = [
  { name: "home" },
  { name: "home-empty", query: { data: "empty" } },
  { name: "home-permission-denied", query: { permission: "denied" } },
  { name: "home-lapsed-plan", query: { data: "lapsed" } },
  { name: "home-long-text", query: { data: "long" } },
  { name: "home-500-firearms", query: { data: "large" } },
  {
    name: "home-filter-empty",
    query: { data: "long" },
    arrange: (app) => app.tap(app.t("firearms.filters.revolver")),
  },
  { name: "firearm", arrange: (app) => app.tap(PISTOL_NAME) },
  {
    name: "firearm-locked",
    query: { data: "lapsed" },
    arrange: (app) => app.tap("CBC 7022"),
  },
  {
    name: "firearm-long-text",
    query: { data: "long" },
    arrange: (app) => app.tap(/^Companhia/),
  },
  {
    name: "firearm-delete",
    async arrange(app) {
      await app.tap(PISTOL_NAME);
      await app.tap(app.t("firearms.delete"));
    },
  },
  { name: "firearm-form", arrange: (app) => app.tap(app.t("firearms.add")) },
  {
    name: "firearm-form-errors",
    async arrange(app) {
      await app.tap(app.t("firearms.add"));
      await app.tap(app.t("common.save"));
    },
  },
  {
    name: "firearm-form-discard",
    async arrange(app) {
      await app.tap(app.t("firearms.add"));
      await app.fill(app.t("firearms.fields.serial"), "KL204417");
      await app.tap(app.t("common.back"));
    },
  },
  { name: "search", arrange: (app) => searchFor(app, "1482076") },
  { name: "search-no-results", arrange: (app) => searchFor(app, "glock") },
];
