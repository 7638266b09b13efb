import type { PreviewApp } from "../browser/PreviewApp";
import { signInFromClubTab } from "../browser/signIn";

import type { Scene } from "./scene";

const MEMBER_EMAIL = "member@example.com";
const CLUB_NAME = "Clube de Tiro Serra Azul";
const LEAGUE_NAME = "Liga Mineira de Tiro Prático";
/** The sign-in toast covers the header for this long. */
const TOAST_MS = 2500;
const FEED_URL = "**/me/feed";

const signedIn = { needsApi: true, query: { data: "empty" } } as const;

async function signIn(app: PreviewApp, email: string): Promise<void> {
  await signInFromClubTab(app, email);
  await app.waitFor(app.t("account.signedIn"));
  await app.page.waitForTimeout(TOAST_MS);
}

async function openClubTab(app: PreviewApp): Promise<void> {
  await signIn(app, MEMBER_EMAIL);
  await app.waitFor(app.t("club.habituality.title"));
}

async function openHabituality(app: PreviewApp, name: string): Promise<void> {
  await openClubTab(app);
  await app.tap(new RegExp(`^${app.t("club.habituality.title")}, ${name}`));
  await app.waitFor(app.t("club.habituality.chart"));
}

function scrollToTop(app: PreviewApp, text: string): Promise<void> {
  return app.find(text).evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: "club", ...signedIn, arrange: openClubTab },
  {
    name: "club-news",
    ...signedIn,
    async arrange(app) {
      await openClubTab(app);
      await scrollToTop(app, app.t("club.news.section"));
    },
  },
  {
    name: "club-competitions",
    ...signedIn,
    async arrange(app) {
      await openClubTab(app);
      await scrollToTop(app, app.t("club.competitions.section"));
    },
  },
  {
    name: "club-offline",
    ...signedIn,
    async arrange(app) {
      await openClubTab(app);
      await app.page.evaluate(() => previewPlatform.device.setOnline(false));
    },
  },
  {
    name: "club-news-item",
    ...signedIn,
    async arrange(app) {
      await openClubTab(app);
      await app.tap("Safety course: enrolment is open");
    },
  },
  {
    name: "club-news-removed",
    ...signedIn,
    async arrange(app) {
      await openClubTab(app);
      await app.page.evaluate(() => {
        previewPlatform.pushGateway.pushNews("removed-item");
        previewPlatform.pushGateway.tapLatest();
      });
      await app.waitFor(app.t("club.news.goneTitle"));
    },
  },
  {
    name: "club-habituality",
    ...signedIn,
    arrange: (app) => openHabituality(app, CLUB_NAME),
  },
  {
    name: "club-habituality-reached",
    ...signedIn,
    arrange: (app) => openHabituality(app, LEAGUE_NAME),
  },
  {
    name: "club-habituality-sessions",
    ...signedIn,
    async arrange(app) {
      await openHabituality(app, CLUB_NAME);
      await scrollToTop(app, app.t("club.habituality.chart"));
    },
  },
  {
    name: "club-signed-out",
    arrange: (app) => app.tap(app.t("common.tabs.club")),
  },
  {
    name: "club-not-linked",
    ...signedIn,
    async arrange(app) {
      await signIn(app, "visitor@example.com");
      await app.waitFor(app.t("club.noClub.title"));
    },
  },
  {
    name: "club-loading",
    ...signedIn,
    async arrange(app) {
      await app.page.route(FEED_URL, () => undefined);
      await signIn(app, MEMBER_EMAIL);
      await app.waitFor(app.t("common.loading"));
    },
  },
  {
    name: "club-failed",
    ...signedIn,
    async arrange(app) {
      await app.page.route(FEED_URL, (route) => route.abort());
      await signIn(app, MEMBER_EMAIL);
      await app.waitFor(app.t("club.failed.title"));
    },
  },
];
