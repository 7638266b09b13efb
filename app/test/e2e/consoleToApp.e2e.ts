import axios from "axios";
import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";

import { launchBrowser } from "../../dev/browser/launchBrowser";
import { PreviewApp } from "../../dev/browser/PreviewApp";
import {
  startPreviewServer,
  startTemporaryApi,
} from "../../dev/browser/servers";
import { fetchMailedCode, signInFromClubTab } from "../../dev/browser/signIn";

const CLUB_NAME = "Clube Pedra Branca";
const STAFF_EMAIL = "secretary@example.com";
const MEMBER_EMAIL = "ana@example.com";
const SERIAL = "00731954";
const ROSTER = [
  "Nome;E-mail;Tipo;Marca;Modelo;Nº de série",
  `Ana Araújo;${MEMBER_EMAIL};Pistola;Glock;G25;${SERIAL}`,
].join("\r\n");
const NOTICE = {
  title: "<b>Range closed</b>",
  body: '<img src="x" onerror="document.body.remove()">',
};

const findField = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });
const clickControl = (page: Page, role: "button" | "link", name: string) =>
  page.getByRole(role, { name, exact: true }).first().click();

async function signInToConsole(page: Page, apiUrl: string): Promise<void> {
  await page.goto(`${apiUrl}/console/sign-in`);
  await findField(page, "Email").fill(STAFF_EMAIL);
  await clickControl(page, "button", "Send code");
  await findField(page, "Code").waitFor();
  const code = await fetchMailedCode(apiUrl, STAFF_EMAIL);
  await findField(page, "Code").fill(code);
  await clickControl(page, "button", "Sign in");
}

async function importRoster(page: Page): Promise<void> {
  await clickControl(page, "link", "Import");
  await findField(page, "Spreadsheet").setInputFiles({
    name: "roster.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(ROSTER),
  });
  await clickControl(page, "button", "Preview import");
  await clickControl(page, "button", "Confirm import");
  await page.getByText("Import complete.").waitFor();
}

async function publishNotice(page: Page): Promise<void> {
  await clickControl(page, "link", "News and notices");
  await clickControl(page, "link", "New post");
  await findField(page, "Notice").check();
  await findField(page, "Title").fill(NOTICE.title);
  await findField(page, "Text").fill(NOTICE.body);
  await page.getByLabel("Members only").check();
  await clickControl(page, "button", "Publish");
  await page.getByText("Published to your members.").waitFor();
}

void test("a roster and a notice from the console reach the member's running app", async (context) => {
  const api = startTemporaryApi();
  context.after(() => api.stop());
  // PREVIEW_URL names a preview that is running already, which saves the bundling.
  const runningUrl = process.env.PREVIEW_URL as string | undefined;
  const preview = runningUrl
    ? { url: runningUrl, stop: () => undefined }
    : await startPreviewServer();
  context.after(() => preview.stop());
  const browser = await launchBrowser();
  context.after(() => browser.close());
  const [apiUrl, previewUrl] = await Promise.all([api.url, preview.url]);

  const club = { name: CLUB_NAME, staffEmail: STAFF_EMAIL };
  await axios.post(`${apiUrl}/dev/clubs`, club);
  const consolePage = await browser.newPage({ locale: "en" });
  const [app] = await Promise.all([
    PreviewApp.open(browser, {
      previewUrl,
      query: { data: "empty", api: apiUrl },
    }),
    signInToConsole(consolePage, apiUrl),
  ]);
  await app.unlock();
  await signInFromClubTab(app, MEMBER_EMAIL);
  await app.waitFor("No club linked yet");

  await importRoster(consolePage);
  await app.waitFor(CLUB_NAME);

  await publishNotice(consolePage);
  await app.waitFor(NOTICE.title);
  assert.equal(await app.find(NOTICE.body).isVisible(), true);
  assert.equal(await app.find("Members only").isVisible(), true);

  await app.tap("Collection");
  await app.waitFor(new RegExp(SERIAL));
});
