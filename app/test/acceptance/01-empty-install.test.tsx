import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { enterPin, press, typeText } from "../support/user";

test("a new holder sets a PIN and adds a pistol, which Home shows as valid", async () => {
  await renderApp();
  await enterPin("123456");
  expect(screen.getByText("Confirm your PIN")).toBeVisible();
  await enterPin("123456");

  expect(await screen.findByText("No firearms yet")).toBeOnTheScreen();
  await press("Add firearm");
  await press("Pistol", "radio");
  await typeText("Serial", "AB123");
  await press("Save");
  await screen.findByText("Present documents");
  await press("Back");

  const card = await screen.findByRole("button", { name: /AB123/ });
  expect(card).toHaveTextContent(/Pistol.*AB123.*Valid/);
});
