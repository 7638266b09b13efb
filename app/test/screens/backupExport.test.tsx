import { act, screen, waitFor } from "@testing-library/react-native";

import {
  getSharedBytes,
  openBackupScreen,
  pauseKeyDerivation,
  submitExport,
} from "../backup/backupActions";
import {
  createAttachment,
  PASSWORD,
  saveCollection,
  saveRecords,
} from "../backup/backupPhone";
import { decryptBackup } from "../backup/referenceFormat";
import type { FakePlatform } from "../fakes/createFakePlatform";
import { listFiles, type SeedTask } from "../support/phone";
import { openApp } from "../support/renderApp";
import { leaveAppFor, press } from "../support/user";

const seedCollection: SeedTask = (services) =>
  saveCollection(services, "AB123");

const seedUndownloaded: SeedTask = async (services) => {
  await saveCollection(services, "AB123");
  const attachment = await createAttachment(services, Buffer.from("remote"), {
    name: "laudo.pdf",
  });
  await saveRecords(services, {
    attachments: [{ ...attachment, localPath: null }],
  });
};

async function openBackup(seed = seedCollection): Promise<FakePlatform> {
  const platform = await openApp(seed);
  await openBackupScreen();
  return platform;
}

afterEach(() => jest.restoreAllMocks());

describe("the form", () => {
  it("warns that the password cannot be recovered", async () => {
    await openBackup();

    expect(
      screen.getByText(/This password cannot be recovered/),
    ).toBeOnTheScreen();
  });

  it.each([
    ["secret1", "secret1", "Use at least 8 characters."],
    ["secret123", "secret124", "The two passwords are different."],
  ])("refuses %j repeated as %j", async (password, confirmation, message) => {
    await openBackup();

    await submitExport(password, confirmation);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("is replaced by a hint when there is nothing to export", async () => {
    await openApp();
    await openBackupScreen();

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });

  it("returns with the password kept when the phone is full", async () => {
    const platform = await openBackup();
    platform.fileStore.capacityBytes = platform.fileStore.usedBytes;

    await submitExport();

    expect(await screen.findByText(/not enough space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Backup password")).toHaveDisplayValue(
      PASSWORD,
    );
  });

  it("returns at once when the export is cancelled", async () => {
    const platform = await openBackup();
    pauseKeyDerivation(platform);
    await submitExport();
    await screen.findByRole("progressbar");

    await press("Cancel");

    expect(screen.getByRole("button", { name: "Export" })).toBeOnTheScreen();
  });
});

describe("a finished export", () => {
  it("is saved to a chosen directory under a dated name", async () => {
    const platform = await openBackup();
    await submitExport();

    await press("Save to a folder");

    expect(await screen.findByText(/Last backup: today at/)).toBeOnTheScreen();
    expect(platform.fileExporter.saved).toMatchObject([
      { name: "coldre-2027-01-10.coldre" },
    ]);
    expect(listFiles(platform, "cache")).toEqual([]);
  });

  it("does not count as a backup just because the share sheet closed", async () => {
    await openBackup();
    await submitExport();

    await press("Share");

    await screen.findByText(/Check that the file arrived/);
    await press("Discard");
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });

  it("can be saved elsewhere after the directory refuses it", async () => {
    const platform = await openBackup();
    await submitExport();
    platform.fileExporter.failure = new Error("Read-only directory");
    await press("Save to a folder");
    await screen.findByText(/could not be saved there/);
    platform.fileExporter.failure = null;

    await press("Save to a folder");

    await waitFor(() => expect(platform.fileExporter.saved).toHaveLength(1));
  });

  it("does not lock the app while the share sheet is open", async () => {
    const platform = await openBackup();
    const shareSheet = Promise.withResolvers<void>();
    jest
      .spyOn(platform.fileExporter, "share")
      .mockReturnValue(shareSheet.promise);
    await submitExport();
    await press("Share");

    await leaveAppFor(platform, 90_000);
    await act(async () => shareSheet.resolve());

    expect(
      screen.getByRole("button", { name: "The file is saved" }),
    ).toBeOnTheScreen();
  });

  it.each(["Discard", "Back"])(
    "is removed from the cache on %s",
    async (buttonName) => {
      const platform = await openBackup();
      await submitExport();
      await screen.findByText("Your backup is ready");

      await press(buttonName);

      await waitFor(() => expect(listFiles(platform, "cache")).toEqual([]));
    },
  );
});

describe("an attachment that is not on the phone", () => {
  it("is named before anything is exported", async () => {
    const platform = await openBackup(seedUndownloaded);

    await submitExport();

    expect(
      await screen.findByText("Leave out 1 attachment?"),
    ).toBeOnTheScreen();
    expect(screen.getByText("laudo.pdf")).toBeOnTheScreen();
    expect(listFiles(platform, "cache")).toEqual([]);
  });

  it("is left out when the user agrees", async () => {
    const platform = await openBackup(seedUndownloaded);
    await submitExport();

    await press("Export the rest");
    await screen.findByText("1 attachment was left out.");
    await press("Share");

    const { manifest } = decryptBackup(getSharedBytes(platform), PASSWORD);
    expect(manifest.attachments).toMatchObject([
      { name: "craf.pdf" },
      { name: "verso.jpg" },
    ]);
  });
});
