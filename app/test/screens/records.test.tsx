import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PDF_FILE } from "../support/files";
import {
  addDocument,
  addFirearm,
  countRows,
  createPremiumPlatform,
  getDateIn,
  listFiles,
} from "../support/phone";
import { openApp } from "../support/renderApp";
import {
  chooseOption,
  leaveAppFor,
  openPersonalDocumentForm,
  openTab,
  press,
  typeText,
} from "../support/user";

describe("firearms", () => {
  test("the form names each missing field and saves nothing", async () => {
    const platform = await openApp();
    await press("Add firearm");

    await press("Save");

    expect(await screen.findByText("Serial is required.")).toBeOnTheScreen();
    expect(screen.getByText("Choose the type of firearm.")).toBeOnTheScreen();
    expect(countRows(platform).firearms).toBe(0);
  });

  test("a repeated serial gets a warning and is still saved", async () => {
    const platform = await openApp(addFirearm, createPremiumPlatform());
    await press("Add firearm");
    await press("Revolver", "radio");
    await typeText("Serial", "acb 482913");
    expect(
      screen.getByText(/Taurus G3 already has this serial/),
    ).toBeOnTheScreen();

    await press("Save");

    await waitFor(() => expect(countRows(platform).firearms).toBe(2));
  });

  test("an edit returns to the firearm, which shows it", async () => {
    await openApp(addFirearm);
    await press(/Taurus G3/);
    await press("Edit firearm");
    await typeText("Model", "GX4");

    await press("Save");

    expect(
      await screen.findByRole("heading", { name: "Taurus GX4" }),
    ).toBeOnTheScreen();
  });

  test("deleting a firearm removes its documents, files and reminders", async () => {
    const platform = await openApp(async (services) => {
      const firearmId = await addFirearm(services);
      await addDocument(services, {
        firearmId,
        expiryDate: getDateIn(5),
        files: [PDF_FILE],
      });
    });
    await waitFor(() =>
      expect(platform.notifications.scheduled).toHaveLength(6),
    );
    await press(/ACB482913/);
    await press("Delete firearm");

    await press("Delete");

    await screen.findByText("No firearms yet");
    expect(countRows(platform)).toEqual({
      firearms: 0,
      documents: 0,
      attachments: 0,
    });
    expect(listFiles(platform, "documents")).toEqual([]);
    await waitFor(() => expect(platform.notifications.scheduled).toEqual([]));
  });
});

describe("the document form", () => {
  test("a numeric keypad can type a date", async () => {
    await openApp();
    await openPersonalDocumentForm();

    await typeText("Expiry date", "03042027");

    expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue(
      "3 Apr 2027",
    );
  });

  test("a date picked from the calendar fills the field", async () => {
    await openApp();
    await openPersonalDocumentForm();
    await typeText("Expiry date", "03/04/2027");
    await press("Pick Expiry date from a calendar");

    // The calendar draws nothing until it has been measured.
    const nativeEvent = { layout: { width: 390, height: 600 } };
    for (const view of screen
      .getByTestId("calendar")
      .queryAll(({ props }) => "onLayout" in props))
      await fireEvent(view, "layout", { nativeEvent });
    await fireEvent.press(
      await screen.findByTestId("react-native-paper-dates-day-2027-3-15"),
    );

    expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue(
      "15 Apr 2027",
    );
  });

  test("editing the notes leaves the dates as they were", async () => {
    await openApp((services) =>
      addDocument(services, {
        kind: "carry",
        issueDate: "2026-03-01",
        expiryDate: "2028-03-01",
      }),
    );
    await openTab("Documents");
    await press(/No\. 2026004418/);
    await press("Edit document");
    await typeText("Notes", "In the safe");

    await press("Save");

    await screen.findByText("In the safe");
    expect(screen.getByText("1 Mar 2026")).toBeOnTheScreen();
    expect(screen.getAllByText("1 Mar 2028")).not.toHaveLength(0);
  });

  test("going back asks first, and keeps the input when the user stays", async () => {
    await openApp();
    await openPersonalDocumentForm();
    await typeText("Number", "A-77");

    await press("Back");
    await press("Keep editing");

    expect(await screen.findByLabelText("Number")).toHaveDisplayValue("A-77");
  });

  test("a double tap on Save stores one document", async () => {
    const platform = await openApp();
    await openPersonalDocumentForm();
    await chooseOption("Kind", "Authorization");
    const saveButton = await screen.findByRole("button", { name: "Save" });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await screen.findByRole("button", { name: /Authorization.*Valid/ });
    expect(countRows(platform).documents).toBe(1);
  });

  test("a failed save is shown and keeps the input", async () => {
    const platform = await openApp();
    await openPersonalDocumentForm();
    await chooseOption("Kind", "Authorization");
    await typeText("Number", "A-77");
    platform.databaseDriver.connection.pragma("query_only = ON");

    await press("Save");

    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Number")).toHaveDisplayValue("A-77");
  });
});

describe("Home", () => {
  test("a count in the summary lists its documents, personal ones included", async () => {
    await openApp(async (services) => {
      await addDocument(services, {
        firearmId: await addFirearm(services),
        number: "OLD-1",
        expiryDate: getDateIn(-1),
      });
      await addDocument(services, {
        kind: "cr",
        number: "OLD-2",
        expiryDate: getDateIn(-9),
      });
      await addDocument(services, { kind: "carry", number: "NEW-3" });
    });

    await press("2 Expired");

    expect(await screen.findAllByText(/OLD-/)).toHaveLength(2);
    expect(screen.queryByText(/NEW-3/)).toBeNull();
  });

  test("statuses follow the date when the app returns to the foreground", async () => {
    const platform = await openApp((services) =>
      addDocument(services, { kind: "cr", expiryDate: getDateIn(0) }),
    );
    await screen.findByLabelText("1 Expiring");

    platform.clock.setTime(`${getDateIn(1)}T08:00`);
    await leaveAppFor(platform, 0);

    expect(await screen.findByLabelText("1 Expired")).toBeOnTheScreen();
  });

  test("search ignores case, accents and punctuation", async () => {
    await openApp(async (services) => {
      await addFirearm(services);
      await addDocument(services, {
        kind: "cr",
        number: "000.123.456-78",
        notes: "Renovação pendente",
      });
    });
    await press("Search");

    await typeText("Firearm or document", "RENOVACAO 123456");

    expect(await screen.findByText(/000\.123\.456-78/)).toBeOnTheScreen();
    expect(screen.queryByText("Taurus G3")).toBeNull();
  });

  test("the language setting applies at once", async () => {
    await openApp();
    await openTab("Settings");
    await press(/^Language/);

    await press("Português (Brasil)", "radio");

    expect(
      await screen.findByRole("heading", { name: "Ajustes" }),
    ).toBeOnTheScreen();
  });
});
