import { screen } from "@testing-library/react-native";

import { addFirearm } from "../support/phone";
import { openApp } from "../support/renderApp";
import { press } from "../support/user";

test('with one firearm on the free plan, "+" opens Plans and no form', async () => {
  await openApp(addFirearm);

  await press("Add firearm");

  expect(
    await screen.findByRole("heading", { name: "Plans" }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText("New firearm", { includeHiddenElements: true }),
  ).toBeNull();
});
