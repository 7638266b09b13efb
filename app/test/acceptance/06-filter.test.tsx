import { screen } from "@testing-library/react-native";

import { addFirearm, createPremiumPlatform } from "../support/phone";
import { openApp } from "../support/renderApp";
import { press } from "../support/user";

test('"Long" lists only the long gun', async () => {
  await openApp(async (services) => {
    await addFirearm(services, { type: "pistol", make: "Taurus", model: "G3" });
    await addFirearm(services, { type: "long", make: "CBC", model: "7022" });
  }, createPremiumPlatform());
  expect(await screen.findByText("Taurus G3")).toBeOnTheScreen();

  await press("Long", "radio");

  expect(screen.getByText("CBC 7022")).toBeOnTheScreen();
  expect(screen.queryByText("Taurus G3")).toBeNull();
});
