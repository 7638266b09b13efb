import { screen, waitFor } from "@testing-library/react-native";

import {
  chooseBackupFile,
  openBackupScreen,
  pauseKeyDerivation,
  submitRestorePassword,
} from "../backup/backupActions";
import {
  exportBytes,
  listStoredFiles,
  PASSWORD,
  readCollection,
  readFixture,
  saveCollection,
  startPhone,
} from "../backup/backupPhone";
import { encryptBackup } from "../backup/referenceFormat";
import { createPlatform, createPremiumPlatform } from "../support/phone";
import { openApp } from "../support/renderApp";
import { press } from "../support/user";

/** Opens Restore on a phone that holds a collection, and chooses `bytes`. */
async function openRestore(bytes: Uint8Array = readFixture()) {
  const phone = await startPhone(createPlatform());
  await saveCollection(phone, "OLD1");
  await openApp(undefined, phone.platform);
  await openBackupScreen();
  await press("Restore from a file");
  await chooseBackupFile(phone.platform, bytes);
  return phone;
}

async function restoreOnEmptyInstall(bytes: Uint8Array) {
  const platform = await openApp();
  await press("Restore a backup");
  await chooseBackupFile(platform, bytes);
  await submitRestorePassword();
  await press("Restore");
  await press("Restore now");
  await screen.findByText("Backup restored");
  return platform;
}

afterEach(() => jest.restoreAllMocks());

describe("before the confirmation", () => {
  it("shows what the backup contains beside what the phone has", async () => {
    await openRestore();

    await submitRestorePassword();

    await screen.findByText("In this backup");
    const counts = screen.getAllByLabelText(
      /^\d (Firearm|Document|Attachment)s?$/,
    );
    expect(counts.map(({ props }) => props["aria-label"] as string)).toEqual([
      "2 Firearms",
      "3 Documents",
      "2 Attachments",
      "1 Firearm",
      "1 Document",
      "2 Attachments",
    ]);
  });

  it("declining and leaving changes nothing and leaves no file", async () => {
    const phone = await openRestore();
    const [collection, storedFiles] = [
      await readCollection(phone),
      listStoredFiles(phone),
    ];
    await submitRestorePassword();
    await press("Restore");

    await press("Cancel");
    await press("Back");

    await waitFor(() =>
      expect(phone.platform.fileStore.listTree()).toEqual(storedFiles),
    );
    expect(await readCollection(phone)).toEqual(collection);
  });

  it("cancelling the check returns to the password", async () => {
    const { platform } = await openRestore();
    pauseKeyDerivation(platform);
    await submitRestorePassword();
    await screen.findByRole("progressbar");

    await press("Cancel");

    expect(screen.getByLabelText("Backup password")).toHaveDisplayValue(
      PASSWORD,
    );
  });
});

describe("after the confirmation", () => {
  it("Home shows the backup's firearms in place of the phone's", async () => {
    await openRestore();
    await submitRestorePassword();
    await press("Restore");

    await press("Replace");

    expect(
      await screen.findByRole("button", { name: /KL204417/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /OLD1/ })).toBeNull();
  });

  it("the picked copy is removed", async () => {
    const platform = await restoreOnEmptyInstall(readFixture());

    await waitFor(() =>
      expect(platform.fileStore.listTree("file:///cache")).toEqual([]),
    );
  });

  it("the restored documents get reminders", async () => {
    const platform = await restoreOnEmptyInstall(readFixture());

    await waitFor(() =>
      expect([...platform.notifications.scheduled.values()]).toContainEqual(
        expect.objectContaining({ date: "2027-01-20" }),
      ),
    );
  });

  it("a Premium phone's backup leaves this phone on the free plan", async () => {
    const premiumPhone = await startPhone(createPremiumPlatform());
    await premiumPhone.plans.refresh();
    await saveCollection(premiumPhone, "AB123");
    await restoreOnEmptyInstall(await exportBytes(premiumPhone));

    await press("Add firearm");

    expect(
      await screen.findByRole("heading", { name: "Plans" }),
    ).toBeOnTheScreen();
  });

  it("a failure says that nothing changed, and can be retried", async () => {
    const { platform } = await openRestore();
    await submitRestorePassword();
    platform.keyValueStore.isWritable = false;
    await press("Restore");
    await press("Replace");
    await screen.findByText(/could not be restored. Nothing was changed/);
    platform.keyValueStore.isWritable = true;

    await press("Restore");
    await press("Replace");

    expect(
      await screen.findByRole("button", { name: /KL204417/ }),
    ).toBeOnTheScreen();
  });
});

describe("errors", () => {
  it.each([
    [
      "a truncated file",
      readFixture().subarray(0, 5000),
      "Wrong password or damaged file",
    ],
    [
      "a foreign file",
      Buffer.from("%PDF-1.7 %%EOF"),
      "Wrong password or damaged file",
    ],
    [
      "a newer format",
      encryptBackup(Buffer.of(0), PASSWORD, 2),
      /Update the app/,
    ],
  ])("%s is explained", async (_file, bytes, message) => {
    await openRestore(bytes);

    await submitRestorePassword();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("a full phone is not reported as a wrong password", async () => {
    const { fileStore } = (await openRestore()).platform;
    fileStore.capacityBytes = fileStore.usedBytes;

    await submitRestorePassword();

    expect(await screen.findByText(/not enough space/)).toBeOnTheScreen();
  });

  it("a picker failure is explained", async () => {
    const platform = await openApp();
    await press("Restore a backup");
    platform.filePicker.enqueue(new Error("The provider is offline"));

    await press("Choose the backup file");

    expect(
      await screen.findByText(/The file could not be opened/),
    ).toBeOnTheScreen();
  });
});
