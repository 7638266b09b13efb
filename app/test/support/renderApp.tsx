import {
  cleanup,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";

import { App } from "@/app/App";

import type { FakePlatform } from "../fakes/createFakePlatform";

import { createPlatform, PIN, seedPhone, type SeedTask } from "./phone";
import { enterPin } from "./user";

/** Closes the app if it is open, and cold-starts it as far as the lock, PIN setup or recovery screen. */
export async function renderApp(
  platform = createPlatform(),
): Promise<FakePlatform> {
  await cleanup();
  await render(<App platform={platform} />);
  await screen.findAllByRole("heading");
  return platform;
}

export async function unlockApp(): Promise<void> {
  await enterPin(PIN);
  await waitFor(() =>
    expect(screen.queryByLabelText(/of 6 digits/)).toBeNull(),
  );
}

/** Opens Home on a phone that has a PIN and whatever `seed` saves. */
export async function openApp(
  seed?: SeedTask,
  platform = createPlatform(),
): Promise<FakePlatform> {
  await seedPhone(platform, seed);
  await renderApp(platform);
  await unlockApp();
  return platform;
}
