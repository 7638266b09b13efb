import { act, screen } from "@testing-library/react-native";

import { PDF_FILE, PHOTO_FILE } from "../support/files";
import { addDocument, addFirearm, getDateIn } from "../support/phone";
import { openApp, unlockApp } from "../support/renderApp";
import { press } from "../support/user";

async function presentDocuments(permitDayCount = 40) {
  const platform = await openApp(async (services) => {
    const firearmId = await addFirearm(services);
    await addDocument(services, {
      kind: "cr",
      number: "CR-1",
      files: [PDF_FILE],
    });
    await addDocument(services, {
      firearmId,
      kind: "craf",
      number: "CRAF-2",
      files: [PHOTO_FILE],
    });
    await addDocument(services, {
      firearmId,
      number: "",
      notes: "Private note",
      expiryDate: getDateIn(permitDayCount),
    });
  });
  await press(/ACB482913/);
  await press("Present documents");
  return platform;
}

test("one tap shows the licence's file, and the CRAF's is next", async () => {
  await presentDocuments();
  expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
  expect(screen.getByText(/CR-1/)).toBeOnTheScreen();

  await press("Next page");

  expect(await screen.findByTestId("photo-view")).toBeOnTheScreen();
  expect(screen.getByText(/CRAF-2/)).toBeOnTheScreen();
});

test("a document without a file shows its details, and not the holder's notes", async () => {
  await presentDocuments();

  await press("Next page");
  await press("Next page");

  expect(await screen.findByText("19 Feb 2027")).toBeOnTheScreen();
  expect(screen.queryByText(/Private note/)).toBeNull();
});

test("an expired permit is said first", async () => {
  await presentDocuments(-1);

  expect(
    await screen.findByText("This firearm's transit permit has expired."),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/CR-1/)).toBeNull();
});

test("leaving needs the PIN", async () => {
  await presentDocuments();

  await press("Close and lock");

  expect(screen.queryByText("Present documents")).toBeNull();
  await unlockApp();
  expect(screen.getByText("Present documents")).toBeOnTheScreen();
});

test("a notification tap does not lead out of it", async () => {
  const platform = await presentDocuments();

  await act(async () => platform.notifications.tap({ target: "inbox" }));

  expect(screen.getByText(/CR-1/)).toBeOnTheScreen();
  expect(
    screen.queryByText("You are up to date", { includeHiddenElements: true }),
  ).toBeNull();
});
