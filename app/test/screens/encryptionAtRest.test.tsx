import { screen, waitFor } from "@testing-library/react-native";

import {
  chooseBackupFile,
  openBackupScreen,
  submitExport,
  submitRestorePassword,
} from "../backup/backupActions";
import {
  createBackupOf,
  saveCollection,
  startPhone,
} from "../backup/backupPhone";
import type { FakePlatform } from "../fakes/createFakePlatform";
import { JPEG_SIGNATURE } from "../fakes/fileSignatures";
import { createPlatform } from "../support/phone";
import { openApp, renderApp, unlockApp } from "../support/renderApp";
import { chooseOption, leaveAppFor, press, typeText } from "../support/user";

// Every attachment of these tests contains the serial, so one search finds records and files alike.
const SERIAL = "ZK771204";
const PHOTO_FILE = {
  name: "guia.jpg",
  bytes: Buffer.concat([JPEG_SIGNATURE, Buffer.from(SERIAL)]),
};

/** The names of the files and AsyncStorage keys that reveal the serial. SQLCipher covers the database. */
function listLeaks({ fileStore, keyValueStore }: FakePlatform): string[] {
  const files = fileStore
    .listTree()
    .map(
      (uri) =>
        [uri, Buffer.from(fileStore.readFile(uri)).toString("latin1")] as const,
    );
  return [...files, ...keyValueStore.values]
    .filter((entry) => entry.join().includes(SERIAL))
    .map(([name]) => name);
}

async function openViewer(): Promise<FakePlatform> {
  const platform = await openApp((services) =>
    saveCollection(services, SERIAL),
  );
  await press(new RegExp(SERIAL));
  await press(/Registration \(CRAF\)/);
  await press(/craf\.pdf/);
  await screen.findByTestId("pdf-view");
  expect(listLeaks(platform)).toHaveLength(1);
  return platform;
}

describe("storage holds no serial and no attachment in clear", () => {
  it("after a firearm and a document with a file are saved", async () => {
    const platform = await openApp();
    await press("Add firearm");
    await press("Pistol", "radio");
    await typeText("Serial", SERIAL);
    await press("Save");
    await press("Add document");
    await chooseOption("Kind", "Transit permit");
    platform.filePicker.enqueue(PHOTO_FILE);
    await press(/Attach a PDF or photo/);
    await press(/^Files/);
    await screen.findByText("Could not read the document; fill in manually");

    await press("Save");
    await screen.findByRole("button", { name: /Transit permit/ });

    expect(platform.fileStore.listTree()).toHaveLength(1);
    expect(platform.keyValueStore.values.size).toBeGreaterThanOrEqual(3);
    expect(listLeaks(platform)).toEqual([]);
  });

  it("while an export waits to be shared", async () => {
    const platform = await openApp((services) =>
      saveCollection(services, SERIAL),
    );
    await openBackupScreen();

    await submitExport();
    await screen.findByText("Your backup is ready");

    expect(listLeaks(platform)).toEqual([]);
  });

  it("while a restore waits for confirmation", async () => {
    const platform = await openApp();
    await press("Restore a backup");
    await chooseBackupFile(platform, await createBackupOf(SERIAL));

    await submitRestorePassword();
    await screen.findByText("In this backup");

    expect(listLeaks(platform)).toEqual([]);
  });
});

describe("the viewer's decrypted copy is removed", () => {
  it("on close", async () => {
    const platform = await openViewer();

    await press("Back");

    await waitFor(() => expect(listLeaks(platform)).toEqual([]));
  });

  it("on lock, and opened again after unlock", async () => {
    const platform = await openViewer();

    await leaveAppFor(platform, 120_000);

    expect(listLeaks(platform)).toEqual([]);
    await unlockApp();
    expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
  });

  it("at start-up, with a picker's copy, after the process died", async () => {
    const phone = await startPhone(createPlatform());
    const { pdf } = await saveCollection(phone, SERIAL);
    await phone.attachmentStore.openCopy(pdf.localPath, pdf.name);
    phone.platform.filePicker.enqueue(PHOTO_FILE);
    await phone.platform.filePicker.pickDocument();
    expect(listLeaks(phone.platform)).toHaveLength(2);

    await renderApp(phone.platform);

    expect(listLeaks(phone.platform)).toEqual([]);
  });
});
