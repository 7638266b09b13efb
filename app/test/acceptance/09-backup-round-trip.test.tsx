import { screen } from "@testing-library/react-native";

import {
  chooseBackupFile,
  getSharedBytes,
  openBackupScreen,
  submitExport,
  submitRestorePassword,
} from "../backup/backupActions";
import {
  readCollection,
  saveCollection,
  startPhone,
} from "../backup/backupPhone";
import { createPlatform } from "../support/phone";
import { openApp } from "../support/renderApp";
import { openTab, press } from "../support/user";

test("an exported collection returns after everything is deleted, but only with its password", async () => {
  const platform = createPlatform();
  const phone = await startPhone(platform);
  await saveCollection(phone, "AB123");
  const original = await readCollection(phone);
  await openApp(undefined, platform);

  await openBackupScreen();
  await submitExport("secret123");
  await press("Share");
  await press("The file is saved");
  await press("Back");

  await openTab("Collection");
  await press(/AB123/);
  await press("Delete firearm");
  await press("Delete");
  await screen.findByText("No firearms yet");

  await press("Restore a backup");
  await chooseBackupFile(platform, getSharedBytes(platform));
  await submitRestorePassword("wrong");
  expect(
    await screen.findByText("Wrong password or damaged file"),
  ).toBeOnTheScreen();
  expect(await readCollection(phone)).toEqual({
    firearms: [],
    documents: [],
    attachments: [],
  });
  expect(platform.fileStore.listTree("file:///documents")).toEqual([]);

  await submitRestorePassword("secret123");
  await press("Restore");
  await press("Restore now");
  expect(
    await screen.findByRole("button", { name: /AB123/ }),
  ).toBeOnTheScreen();
  expect(await readCollection(phone)).toEqual(original);
});
