import { screen } from "@testing-library/react-native";

import { submitExport } from "../backup/backupActions";
import { addFirearm, createPlatform, seedPhone } from "../support/phone";
import { renderApp, unlockApp } from "../support/renderApp";
import { press } from "../support/user";

const SUGGESTION = /only on this phone/;

async function openHomeAfter(dayCount: number) {
  const platform = createPlatform();
  await seedPhone(platform, addFirearm);
  platform.clock.advance(dayCount * 86_400_000);
  await renderApp(platform);
  await unlockApp();
  return platform;
}

it("Home suggests nothing for a change of 30 days ago", async () => {
  await openHomeAfter(30);

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

it("a dismissal survives a restart", async () => {
  const platform = await openHomeAfter(31);
  expect(screen.getByText(SUGGESTION)).toBeOnTheScreen();

  await press("Dismiss");
  await renderApp(platform);
  await unlockApp();

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

it("following the suggestion and saving a backup ends it", async () => {
  await openHomeAfter(31);

  await press("Back up");
  await submitExport();
  await press("Save to a folder");
  await screen.findByText("Backup saved");
  await press("Back");

  await screen.findByRole("button", { name: /ACB482913/ });
  expect(screen.queryByText(SUGGESTION)).toBeNull();
});
