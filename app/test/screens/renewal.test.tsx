import { screen, waitFor } from "@testing-library/react-native";

import type { Services } from "@/app/createServices";

import { PDF_FILE, PHOTO_FILE } from "../support/files";
import {
  addDocument,
  addFirearm,
  countRows,
  createPremiumPlatform,
  getDateIn,
  listFiles,
} from "../support/phone";
import { openApp } from "../support/renderApp";
import { attachFrom, chooseOption, press, typeText } from "../support/user";

async function addTwoFirearms(services: Services) {
  return {
    firearmId: await addFirearm(services),
    copyFirearmIds: [
      await addFirearm(services, {
        make: "CBC",
        model: "7022",
        serial: "EVH447",
      }),
    ],
  };
}

async function openExpiringPermit(
  getOwners: (services: Services) => Promise<{ firearmId: string }>,
) {
  const platform = await openApp(
    async (services) =>
      addDocument(services, {
        ...(await getOwners(services)),
        expiryDate: getDateIn(2),
        files: [PDF_FILE],
      }),
    createPremiumPlatform(),
  );
  await press(/ACB482913/);
  await press(/No\. 2026004418/);
  return platform;
}

const addOneFirearm = async (services: Services) => ({
  firearmId: await addFirearm(services),
});

async function saveRenewal() {
  await typeText("Number", "2027000001");
  await typeText("Expiry date", "10/07/2027");
  await press("Save");
  await screen.findByText("181 days left");
}

async function returnHome() {
  await press("Back");
  await press("Back");
}

describe("renewing", () => {
  test("archives the old document, which keeps its file", async () => {
    await openExpiringPermit(addOneFirearm);
    await press("Renew");

    await saveRenewal();

    await press("Back");
    await press(/Archived \(1\)/);
    await press(/No\. 2026004418/);
    expect(await screen.findByText("guia.pdf")).toBeOnTheScreen();
  });

  test("a shared transit permit renews its copies too", async () => {
    await openExpiringPermit(addTwoFirearms);
    await press("Renew");
    expect(
      await screen.findByRole("button", { name: "Also renew for, CBC 7022" }),
    ).toBeOnTheScreen();

    await saveRenewal();

    await returnHome();
    expect(await screen.findAllByText("Valid until 10 Jul 2027")).toHaveLength(
      2,
    );
  });

  test("a copy that the user leaves out is not archived", async () => {
    await openExpiringPermit(addTwoFirearms);
    await press("Renew");
    await press(/^Also renew for/);
    await press(/^CBC 7022/, "checkbox");
    await press("Done");

    await saveRenewal();

    await returnHome();
    expect(
      await screen.findByRole("button", { name: /EVH447/ }),
    ).toHaveTextContent(/Expiring/);
  });
});

describe("archiving", () => {
  test("stops the status and the reminders", async () => {
    const platform = await openExpiringPermit(addOneFirearm);

    await press("Archive");

    await waitFor(() => expect(platform.notifications.scheduled).toEqual([]));
    await returnHome();
    expect(
      await screen.findByRole("button", { name: /ACB482913/ }),
    ).toHaveTextContent(/Valid/);
  });

  test("can be undone", async () => {
    const platform = await openExpiringPermit(addOneFirearm);
    await press("Archive");

    await press("Unarchive");

    expect(await screen.findByText("2 days left")).toBeOnTheScreen();
    await waitFor(() =>
      expect(platform.notifications.scheduled).toHaveLength(3),
    );
  });
});

describe('"Also applies to"', () => {
  test("saves a copy on each chosen firearm, with one stored file", async () => {
    const platform = await openApp(addTwoFirearms, createPremiumPlatform());
    await press(/ACB482913/);
    await press("Add document");
    await chooseOption("Kind", "Transit permit");
    platform.filePicker.enqueue(PHOTO_FILE);
    await attachFrom("Gallery");
    await screen.findByText("IMG_0042.jpg");
    await press(/^Also applies to/);
    await press(/^CBC 7022/, "checkbox");
    await press("Done");

    await press("Save");

    await waitFor(() =>
      expect(countRows(platform)).toEqual({
        firearms: 2,
        documents: 2,
        attachments: 2,
      }),
    );
    expect(listFiles(platform, "documents")).toHaveLength(1);
  });

  test("deleting one copy keeps the file for the other", async () => {
    const platform = await openExpiringPermit(addTwoFirearms);
    await press("Delete document");

    await press("Delete");

    await waitFor(() => expect(countRows(platform).attachments).toBe(1));
    expect(listFiles(platform, "documents")).toHaveLength(1);
  });
});
