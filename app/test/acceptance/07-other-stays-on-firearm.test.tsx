import { screen } from "@testing-library/react-native";

import { addFirearm } from "../support/phone";
import { openApp } from "../support/renderApp";
import { chooseOption, openTab, press, typeText } from "../support/user";

test('an "Other" document of a firearm is absent from Personal documents', async () => {
  await openApp(addFirearm);
  await press(/Taurus G3/);
  await press("Add document");
  await chooseOption("Kind", "Other");
  await typeText("Number", "NF-778");
  await press("Save");
  expect(await screen.findByText(/No\. NF-778/)).toBeOnTheScreen();

  await press("Back");
  await openTab("Documents");

  expect(
    await screen.findByText("No personal documents yet"),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/NF-778/)).toBeNull();
});
