import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";

import { PDF_FILE } from "../support/files";
import {
  addDocument,
  addFirearm,
  countRows,
  createPlatform,
  listFiles,
  PIN,
  seedPhone,
} from "../support/phone";
import { openApp, renderApp, unlockApp } from "../support/renderApp";
import {
  attachFrom,
  enterPin,
  leaveAppFor,
  openPersonalDocumentForm,
  openTab,
  press,
  setLifecycle,
  typeText,
} from "../support/user";

const MINUTE_MS = 60_000;
const HIDDEN = { includeHiddenElements: true };

async function createPhoneWithBiometrics() {
  const platform = createPlatform();
  await seedPhone(platform, async (services) => {
    await addFirearm(services);
    await services.unlock.setBiometricsEnabled(true);
  });
  return platform;
}

const openAppThatLocksImmediately = () =>
  openApp(async ({ preferences }) =>
    preferences.setState({ autoLockMinutes: 0 }),
  );

describe("PIN", () => {
  test("setup starts again when the confirmation differs", async () => {
    const platform = await renderApp();
    await enterPin("123456");
    await enterPin("654321");

    expect(
      screen.getByText("The PINs did not match. Start again."),
    ).toBeOnTheScreen();
    expect(await platform.secureStore.get("pin")).toBeNull();
  });

  test("a cold start renders no record before the PIN", async () => {
    const platform = await openApp(addFirearm);

    await renderApp(platform);

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    expect(screen.queryByText(/Taurus|ACB482913/, HIDDEN)).toBeNull();
  });

  test("a changed PIN replaces the old one", async () => {
    const platform = await openApp();
    await openTab("Settings");
    await press("Change PIN");
    for (const pin of [PIN, "987654", "987654"]) await enterPin(pin);
    await renderApp(platform);

    await enterPin(PIN);
    expect(screen.getByText("Wrong PIN. Try again.")).toBeOnTheScreen();
    await enterPin("987654");
    expect(await screen.findByText("No firearms yet")).toBeOnTheScreen();
  });

  test("a forgotten PIN erases the phone only after the typed confirmation", async () => {
    const platform = createPlatform();
    await seedPhone(platform, (services) =>
      addDocument(services, { files: [PDF_FILE] }),
    );
    await renderApp(platform);
    await press("Forgot your PIN?");
    expect(
      screen.getByRole("button", { name: "Erase this phone's data" }),
    ).toBeDisabled();

    await typeText("Type ERASE to confirm", "erase");
    await press("Erase this phone's data");

    expect(await screen.findByText("Create a 6-digit PIN")).toBeOnTheScreen();
    expect(countRows(platform).documents).toBe(0);
    expect(listFiles(platform, "documents")).toEqual([]);
  });
});

describe("biometrics", () => {
  test("an accepted prompt unlocks", async () => {
    await renderApp(await createPhoneWithBiometrics());

    expect(await screen.findByText("Taurus G3")).toBeOnTheScreen();
  });

  test("cancelling the prompt, pressing Back and reopening leaves the app locked", async () => {
    const platform = await createPhoneWithBiometrics();
    platform.biometrics.promptAnswer = "rejected";
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
    await renderApp(platform);
    await waitFor(() => expect(platform.biometrics.promptCount).toBe(1));

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    await leaveAppFor(platform, 1000);

    expect(exitApp).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    expect(screen.queryByText("Taurus G3", HIDDEN)).toBeNull();
  });

  test("a new fingerprint forces the PIN, which then enrols it", async () => {
    const platform = await createPhoneWithBiometrics();
    platform.biometrics.changeEnrolment();
    await renderApp(platform);

    expect(await screen.findByText(/biometrics changed/)).toBeOnTheScreen();
    await unlockApp();
    await waitFor(() => expect(platform.biometrics.isEnrolled).toBe(true));
  });

  test("the PIN works after every fingerprint is removed", async () => {
    const platform = await createPhoneWithBiometrics();
    platform.biometrics.removeEnrolment();
    await renderApp(platform);

    await unlockApp();

    expect(await screen.findByText("Taurus G3")).toBeOnTheScreen();
  });
});

describe("auto-lock", () => {
  test("an inactive app is covered, and not locked", async () => {
    const platform = await openApp(addFirearm);

    await setLifecycle(platform, "inactive");
    expect(screen.queryByText("Taurus G3")).toBeNull();
    await setLifecycle(platform, "active");
    expect(screen.getByText("Taurus G3")).toBeOnTheScreen();
  });

  test("a lock hides a form and keeps its input", async () => {
    const platform = await openApp();
    await openPersonalDocumentForm();
    await typeText("Number", "A-77");

    await leaveAppFor(platform, MINUTE_MS);
    expect(screen.queryByLabelText("Number")).toBeNull();
    await unlockApp();

    expect(screen.getByLabelText("Number")).toHaveDisplayValue("A-77");
  });

  test("the file picker does not lock the app or lose the file", async () => {
    const platform = await openAppThatLocksImmediately();
    await openPersonalDocumentForm();
    const finishPicking = platform.filePicker.defer();
    await attachFrom("Files");

    await leaveAppFor(platform, 2 * MINUTE_MS);
    await act(async () => finishPicking(PDF_FILE));

    expect(await screen.findByText("guia.pdf")).toBeOnTheScreen();
  });

  test("after a failed attachment, leaving the app locks it again", async () => {
    const platform = await openAppThatLocksImmediately();
    await openPersonalDocumentForm();
    platform.filePicker.enqueue(new Error("The provider crashed"));
    await attachFrom("Files");
    await screen.findByText(/could not be opened/);

    await leaveAppFor(platform, 1000);

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });
});
