import { screen, waitFor } from "@testing-library/react-native";

import {
  PDF_FILE,
  PHOTO_FILE,
  PROTECTED_PDF_FILE,
  TRUNCATED_PDF_FILE,
} from "../support/files";
import {
  addDocument,
  addFirearm,
  countRows,
  listFiles,
} from "../support/phone";
import { openApp, renderApp, unlockApp } from "../support/renderApp";
import {
  attachFrom,
  openPersonalDocumentForm,
  press,
  typeText,
} from "../support/user";

async function openFormWithNumber() {
  const platform = await openApp();
  await openPersonalDocumentForm();
  await typeText("Number", "A-77");
  return platform;
}

async function openDocumentWith(file: typeof PDF_FILE) {
  const platform = await openApp(async (services) =>
    addDocument(services, {
      firearmId: await addFirearm(services),
      files: [file],
    }),
  );
  await press(/ACB482913/);
  await press(/No\. 2026004418/);
  return platform;
}

async function openViewerWith(file: typeof PDF_FILE) {
  const platform = await openDocumentWith(file);
  await press(/on this phone/);
  return platform;
}

describe("attaching", () => {
  test("a refused file gets a message that names the cause, and the form keeps its input", async () => {
    const platform = await openFormWithNumber();
    platform.filePicker.enqueue({
      name: "guia.pdf",
      bytes: new TextEncoder().encode("PK not a pdf"),
    });

    await attachFrom("Files");

    expect(await screen.findByText(/not a PDF or a photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Number")).toHaveDisplayValue("A-77");
  });

  test("discarding the form removes its file", async () => {
    const platform = await openFormWithNumber();
    platform.filePicker.enqueue(PHOTO_FILE);
    await attachFrom("Gallery");
    await screen.findByText(/Could not read/);

    await press("Back");
    await press("Discard");

    await waitFor(() => expect(listFiles(platform, "documents")).toEqual([]));
  });

  test("a form that Android closed behind the picker is offered again", async () => {
    const platform = await openFormWithNumber();
    platform.filePicker.defer();
    await attachFrom("Files");

    await renderApp(platform);
    await unlockApp();
    await press("Continue");

    expect(await screen.findByLabelText("Number")).toHaveDisplayValue("A-77");
  });

  test("a removed attachment is deleted on Save, with its file", async () => {
    const platform = await openDocumentWith(PDF_FILE);
    await press("Edit document");
    await press("Remove guia.pdf");
    expect(countRows(platform).attachments).toBe(1);

    await press("Save");

    await waitFor(() => expect(countRows(platform).attachments).toBe(0));
    expect(listFiles(platform, "documents")).toEqual([]);
  });
});

describe("the viewer", () => {
  test("shows a photo", async () => {
    await openViewerWith(PHOTO_FILE);

    expect(await screen.findByTestId("photo-view")).toBeOnTheScreen();
  });

  test("says when a file is damaged", async () => {
    await openViewerWith(TRUNCATED_PDF_FILE);

    expect(await screen.findByText("This file is damaged")).toBeOnTheScreen();
  });

  test("asks for a PDF's password until it is right", async () => {
    await openViewerWith(PROTECTED_PDF_FILE);
    await typeText("PDF password", "wrong");
    await press("Open");
    expect(
      await screen.findByText("Wrong password. Try again."),
    ).toBeOnTheScreen();

    await typeText("PDF password", "secret");
    await press("Open");

    expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
  });

  test("shares the file under a readable name", async () => {
    const platform = await openViewerWith(PDF_FILE);

    await press("Share");

    await waitFor(() =>
      expect(platform.fileExporter.shared).toMatchObject([
        {
          name: "Transit permit 2026004418 - Taurus G3.pdf",
          mimeType: "application/pdf",
        },
      ]),
    );
  });
});
