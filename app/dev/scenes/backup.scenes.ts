import fs from "node:fs";
import path from "node:path";

import type { PreviewApp } from "../browser/PreviewApp";

import type { Scene } from "./scene";

const PASSWORD = "secret123";
const FIXTURE_PATH = path.join(
  __dirname,
  "../../test/fixtures/backup-v1.coldre",
);

async function openBackup(app: PreviewApp): Promise<void> {
  await app.tap(app.t("common.tabs.settings"));
  await app.tap(app.t("settings.backupHint"));
}

async function submitExport(
  app: PreviewApp,
  password = PASSWORD,
): Promise<void> {
  await openBackup(app);
  await app.fill(app.t("backup.password.label"), password);
  await app.fill(app.t("backup.password.confirmLabel"), PASSWORD);
  await app.tap(app.t("backup.export.submit"));
}

async function openRestore(app: PreviewApp): Promise<void> {
  await openBackup(app);
  await app.tap(app.t("backup.restore.open"));
}

async function submitRestore(
  app: PreviewApp,
  password = PASSWORD,
): Promise<void> {
  await openRestore(app);
  await app.chooseFile(app.t("backup.restore.choose"), {
    name: "coldre-2026-11-03.coldre",
    mimeType: "application/octet-stream",
    buffer: fs.readFileSync(FIXTURE_PATH),
  });
  await app.fill(app.t("backup.password.label"), password);
  await app.tap(app.t("backup.restore.submit"));
}

/** Blocks every read after the first full chunk, which holds an export midway. */
function blockLaterReads(): void {
  const { fileStore } = previewPlatform;
  const openReader = fileStore.openReader.bind(fileStore);
  let totalBytes = 0;
  fileStore.openReader = (uri) => {
    const reader = openReader(uri);
    const read = reader.read.bind(reader);
    reader.read = (byteCount) => {
      if (totalBytes > 200_000) return new Promise(() => undefined);
      totalBytes += byteCount;
      return read(byteCount);
    };
    return reader;
  };
}

function removeTwoAttachments(): void {
  const { fileStore } = previewPlatform;
  fileStore
    .listTree(fileStore.getUri("documents", "attachments"))
    .slice(0, 2)
    .forEach((uri) => fileStore.remove(uri));
}

function advanceFortyDays(): void {
  previewPlatform.clock.advance(40 * 86_400_000);
  previewPlatform.device.setLifecycle("active");
}

export const scenes: Scene[] = [
  { name: "backup", arrange: openBackup },
  { name: "backup-empty", query: { data: "empty" }, arrange: openBackup },
  {
    name: "backup-invalid-password",
    arrange: (app) => submitExport(app, "secret"),
  },
  {
    name: "backup-progress",
    async arrange(app) {
      await app.page.evaluate(blockLaterReads);
      await submitExport(app);
      await app.waitFor(app.t("backup.export.encrypting"));
    },
  },
  {
    name: "backup-omissions",
    async arrange(app) {
      await app.page.evaluate(removeTwoAttachments);
      await submitExport(app);
      await app.waitFor(app.t("backup.omissions.confirm"));
    },
  },
  {
    name: "backup-ready",
    async arrange(app) {
      await submitExport(app);
      await app.waitFor(app.t("backup.export.readyTitle"));
    },
  },
  {
    name: "backup-suggestion",
    async arrange(app) {
      await app.page.evaluate(advanceFortyDays);
      await app
        .find(app.t("backup.suggestion.message"))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: "backup-restore", arrange: openRestore },
  {
    name: "backup-restore-wrong-password",
    async arrange(app) {
      await submitRestore(app, "wrong");
      await app.waitFor(app.t("backup.restore.errors.damaged"));
    },
  },
  {
    name: "backup-restore-review",
    async arrange(app) {
      await submitRestore(app);
      await app.waitFor(app.t("backup.restore.reviewTitle"));
    },
  },
  {
    name: "backup-restore-confirmation",
    async arrange(app) {
      await submitRestore(app);
      await app.tap(app.t("backup.restore.start"));
      await app.waitFor(app.t("backup.restore.confirmReplace.title"));
    },
  },
];
