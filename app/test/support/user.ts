import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { LifecycleState } from "@/platform/device";

import type { FakePlatform } from "../fakes/createFakePlatform";

type Name = string | RegExp;

/** Presses the control with that name. When an open dialog or sheet repeats the name, it is the last one. */
export async function press(
  name: Name,
  role: "button" | "radio" | "checkbox" | "switch" | "combobox" = "button",
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await fireEvent.press(controls.reduce((_, control) => control));
}

export async function openTab(title: string): Promise<void> {
  const labels = await screen.findAllByText(title);
  await fireEvent.press(labels.reduce((_, label) => label));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseOption(
  label: string,
  option: string,
): Promise<void> {
  await press(label, "combobox");
  await press(option, "radio");
}

/** Types the PIN and waits until it has been checked. */
export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin)
    await fireEvent.press(await screen.findByLabelText(digit));
  await waitFor(() =>
    expect(screen.queryByLabelText("6 of 6 digits entered")).toBeNull(),
  );
}

export async function setLifecycle(
  platform: FakePlatform,
  state: LifecycleState,
): Promise<void> {
  await act(async () => platform.device.setLifecycle(state));
}

/** Sends the app to the background for `durationMs`, and brings it back. */
export async function leaveAppFor(
  platform: FakePlatform,
  durationMs: number,
): Promise<void> {
  await setLifecycle(platform, "background");
  platform.clock.advance(durationMs);
  await setLifecycle(platform, "active");
}

/** Attaches the file that the platform's picker has been given. */
export async function attachFrom(source: "Files" | "Gallery"): Promise<void> {
  await press(
    /Attach a PDF or photo|Attach another file|Fill from certificate/,
  );
  await press(new RegExp(`^${source}`));
}

export async function openPersonalDocumentForm(): Promise<void> {
  await openTab("Documents");
  await press("Add document");
}
