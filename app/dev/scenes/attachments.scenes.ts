import type { ChosenFile, PreviewApp } from "../browser/PreviewApp";

import type { Scene } from "./scene";
import {
  attachFile,
  createBlankPhoto,
  createPermitPdf,
  openNewDocumentForm,
  openPistolDocument,
  PISTOL_NAME,
} from "./steps";

async function attachToNewDocument(
  app: PreviewApp,
  file: ChosenFile,
): Promise<void> {
  await openNewDocumentForm(app);
  await attachFile(app, file);
}

async function attachAndOpen(app: PreviewApp, file: ChosenFile): Promise<void> {
  await app.tap(PISTOL_NAME);
  await app.tap(app.t("documents.kinds.report"));
  await app.tap(app.t("documents.edit"));
  await attachFile(app, file);
  await app.waitFor(app.t("attachments.attachAnother"));
  await app.tap(app.t("common.save"));
  await app.waitFor(app.t("documents.archive"));
  await app.tap(file.name);
}

export const scenes: Scene[] = [
  {
    name: "attach-source",
    async arrange(app) {
      await openNewDocumentForm(app);
      await app.tap(app.t("attachments.attach"));
    },
  },
  {
    name: "attach-analysing",
    async arrange(app) {
      await app.page.evaluate(() => {
        previewPlatform.textRecognizer.recognize = () =>
          new Promise(() => undefined);
      });
      await attachToNewDocument(app, await createBlankPhoto());
      await app.waitFor(app.t("extraction.analyzing"));
    },
  },
  {
    name: "attach-filled",
    async arrange(app) {
      await attachToNewDocument(app, await createPermitPdf());
      await app.waitFor(app.t("extraction.accept"));
    },
  },
  {
    name: "attach-not-read",
    async arrange(app) {
      await attachToNewDocument(app, await createBlankPhoto());
      await app.waitFor(app.t("attachments.failures.notRead"));
    },
  },
  {
    name: "attach-unsupported",
    async arrange(app) {
      await attachToNewDocument(app, {
        name: "notes.txt",
        mimeType: "text/plain",
        buffer: Buffer.from("notes"),
      });
      await app.waitFor(app.t("attachments.failures.unsupported"));
    },
  },
  {
    name: "attach-disk-full",
    async arrange(app) {
      await app.page.evaluate(
        () => (previewPlatform.fileStore.capacityBytes = 0),
      );
      await attachToNewDocument(app, await createPermitPdf());
      await app.waitFor(app.t("attachments.failures.diskFull"));
    },
  },
  {
    name: "viewer-pdf",
    query: { network: "offline" },
    async arrange(app) {
      await openPistolDocument(app, "transit");
      await app.tap(/\.pdf$/);
      await app.page.getByTestId("pdf-page").waitFor();
    },
  },
  {
    name: "viewer-photo",
    async arrange(app) {
      await openPistolDocument(app, "craf");
      await app.tap(/\.jpg$/);
      await app.page.locator("img[src^=blob]").waitFor({ state: "attached" });
    },
  },
  {
    name: "viewer-password",
    async arrange(app) {
      await attachAndOpen(app, await createPermitPdf("secret"));
      await app.waitFor(app.t("attachments.viewer.password.title"));
    },
  },
  {
    name: "viewer-damaged",
    async arrange(app) {
      await openPistolDocument(app, "transit");
      await app.page.evaluate(() =>
        previewPlatform.fileStore.remove("file:///documents/"),
      );
      await app.tap(/\.pdf$/);
      await app.waitFor(app.t("attachments.viewer.damaged.title"));
    },
  },
];
