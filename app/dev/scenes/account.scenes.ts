import { randomUUID } from "node:crypto";

import type { PreviewApp } from "../browser/PreviewApp";
import { submitSignIn } from "../browser/signIn";

import type { Scene } from "./scene";
import { attachFile, createPermitPdf, openNewDocumentForm } from "./steps";

const PERMIT_NUMBER = "2027000163";
const TOAST_DURATION_MS = 3000;
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

/** Scenes share one server, and a purchase belongs to one account. */
const createEmail = () => `ana.${randomUUID().slice(0, 4)}@example.com`;

async function openSignIn(app: PreviewApp): Promise<void> {
  await app.tap(app.t("common.tabs.settings"));
  await app.tap(app.t("account.signIn"));
}

async function submitEmail(app: PreviewApp, email: string): Promise<void> {
  await openSignIn(app);
  await app.fill(app.t("account.email.label"), email);
  await app.tap(app.t("account.email.submit"));
}

async function signIn(
  app: PreviewApp,
  status: "synced" | "planRequired" = "synced",
): Promise<void> {
  await openSignIn(app);
  await submitSignIn(app, createEmail());
  await app.tap(app.t("account.signedIn"));
  await app.waitFor(app.t(`sync.status.${status}`));
}

async function addPermit(app: PreviewApp): Promise<void> {
  await app.tap(app.t("common.tabs.collection"));
  await openNewDocumentForm(app);
  await attachFile(app, await createPermitPdf());
  await app.waitFor(app.t("extraction.accept"));
  await app.tap(app.t("common.save"));
  await app.tap(new RegExp(PERMIT_NUMBER));
}

async function syncWithStatus(app: PreviewApp, status: number): Promise<void> {
  await app.page.route(`${app.apiUrl}/**`, (route) =>
    route.fulfill({ status, headers: CORS_HEADERS }),
  );
  await app.tap(app.t("sync.syncNow"));
}

export const scenes: Scene[] = [
  { name: "account-sign-in", arrange: openSignIn },
  {
    name: "account-sign-in-unreachable",
    async arrange(app) {
      await submitEmail(app, createEmail());
      await app.waitFor(app.t("account.errors.unreachable"));
    },
  },
  {
    name: "account-code",
    needsApi: true,
    async arrange(app) {
      await submitEmail(app, createEmail());
      await app.fill(app.t("account.code.label"), "482");
    },
  },
  {
    name: "account-code-wrong",
    needsApi: true,
    async arrange(app) {
      await submitEmail(app, createEmail());
      await app.fill(app.t("account.code.label"), "000000");
      await app.waitFor(app.t("account.errors.invalidCode"));
    },
  },
  {
    name: "account-switch",
    needsApi: true,
    query: { data: "lapsed" },
    async arrange(app) {
      await signIn(app, "planRequired");
      await app.tap(app.t("account.signOut.action"));
      await app.waitFor(app.t("account.signOut.title"));
      await app.tap(app.t("account.signOut.action"));
      await openSignIn(app);
      await submitSignIn(app, createEmail());
      await app.tap(app.t("account.switch.replace"));
      await app.page.waitForTimeout(TOAST_DURATION_MS);
    },
  },
  { name: "account-synced", needsApi: true, arrange: (app) => signIn(app) },
  {
    name: "account-sync-failed",
    needsApi: true,
    async arrange(app) {
      await signIn(app);
      await syncWithStatus(app, 503);
      await app.waitFor(app.t("sync.failures.server"));
    },
  },
  {
    name: "account-session-expired",
    needsApi: true,
    async arrange(app) {
      await signIn(app);
      await syncWithStatus(app, 401);
      await app.waitFor(app.t("account.expired"));
    },
  },
  {
    name: "account-delete",
    needsApi: true,
    async arrange(app) {
      await signIn(app);
      await app.tap(app.t("account.delete.action"));
    },
  },
  {
    name: "account-upload-too-large",
    needsApi: true,
    async arrange(app) {
      await signIn(app);
      await app.page.route(`${app.apiUrl}/media/*`, (route) =>
        route.fulfill({ status: 413, headers: CORS_HEADERS }),
      );
      await addPermit(app);
      await app.find(app.t("sync.transfer.tooLarge")).scrollIntoViewIfNeeded();
    },
  },
];
