import { screen, waitFor } from "@testing-library/react-native";

import { createPlatform, seedPhone } from "../support/phone";
import { renderApp, unlockApp } from "../support/renderApp";
import { enterPin } from "../support/user";

test("five wrong PINs disable input for 30 s", async () => {
  const platform = createPlatform();
  await seedPhone(platform);
  await renderApp(platform);

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterPin("000000");

  expect(screen.getByText(/Try again in (30|2\d) s/)).toBeOnTheScreen();
  expect(screen.getByLabelText("1")).toBeDisabled();

  platform.clock.advance(30_000);
  await waitFor(() => expect(screen.getByLabelText("1")).toBeEnabled());
  await unlockApp();
  expect(await screen.findByText("No firearms yet")).toBeOnTheScreen();
});
