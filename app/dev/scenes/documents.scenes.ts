import type { PreviewApp } from "../browser/PreviewApp";

import type { Scene } from "./scene";
import { openNewDocumentForm, openPistolDocument, PISTOL_NAME } from "./steps";

const openDocumentsTab = (app: PreviewApp) =>
  app.tap(app.t("common.tabs.documents"));

async function presentDocuments(
  app: PreviewApp,
  firearmName: string,
): Promise<void> {
  await app.tap(firearmName);
  await app.tap(app.t("documents.presentation.open"));
}

export const scenes: Scene[] = [
  { name: "personal-documents", arrange: openDocumentsTab },
  {
    name: "personal-documents-empty",
    query: { data: "empty" },
    arrange: openDocumentsTab,
  },
  {
    name: "documents-by-status",
    arrange: (app) =>
      app.tap(
        new RegExp(
          `^6,? ${app.t("documents.statusCounts.valid", { count: 6 })}`,
        ),
      ),
  },
  { name: "document", arrange: (app) => openPistolDocument(app, "transit") },
  {
    name: "document-long-text",
    query: { data: "long" },
    async arrange(app) {
      await app.tap(/^Companhia/);
      await app.tap(app.t("documents.kinds.transit"));
    },
  },
  {
    name: "document-archived",
    async arrange(app) {
      await app.tap(PISTOL_NAME);
      await app.tap(app.t("documents.archivedCount", { total: 2 }));
      await app.tap(app.t("documents.kinds.authorization"));
    },
  },
  {
    name: "document-reminders",
    async arrange(app) {
      await openPistolDocument(app, "transit");
      await app.tap(app.t("reminders.dailyCount", { count: 11 }));
    },
  },
  { name: "document-form", arrange: openNewDocumentForm },
  {
    name: "document-form-kinds",
    async arrange(app) {
      await openNewDocumentForm(app);
      await app.tap(new RegExp(`^${app.t("documents.fields.kind")}`));
    },
  },
  {
    name: "document-form-errors",
    async arrange(app) {
      await openNewDocumentForm(app);
      await app.fill(app.t("documents.fields.issueDate"), "31/02/2027");
      await app.tap(app.t("common.save"));
    },
  },
  {
    name: "document-form-calendar",
    async arrange(app) {
      await openNewDocumentForm(app);
      await app.tap(
        app.t("common.pickDate", {
          field: app.t("documents.fields.expiryDate"),
        }),
      );
    },
  },
  {
    name: "document-form-save-failed",
    async arrange(app) {
      await openPistolDocument(app, "transit");
      await app.tap(app.t("documents.edit"));
      await app.fill(app.t("documents.fields.number"), "2026004419");
      await app.page.evaluate(() => {
        previewPlatform.keyValueStore.multiSet = () =>
          Promise.reject(new Error("disk is full"));
      });
      await app.tap(app.t("common.save"));
      await app.waitFor(app.t("common.saveFailed"));
    },
  },
  {
    name: "document-renew",
    async arrange(app) {
      await openPistolDocument(app, "transit");
      await app.tap(app.t("documents.renew"));
    },
  },
  {
    name: "present",
    async arrange(app) {
      await presentDocuments(app, PISTOL_NAME);
      await app.page.getByTestId("pdf-page").first().waitFor();
    },
  },
  {
    name: "present-problems",
    arrange: (app) => presentDocuments(app, "Taurus RT 85"),
  },
];
