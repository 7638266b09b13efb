import { screen } from "@testing-library/react-native";

import { PIN } from "../phone";
import { renderApp, unlockApp } from "../renderApp";
import { openTab } from "../user";

import type { TestPhone } from "./TestPhone";

/** Hands a prepared phone over to the rendered app, which opens on Home. */
export async function openPhone(phone: TestPhone): Promise<void> {
  await phone.services.pin.setPin(PIN);
  await renderApp(phone.platform);
  await unlockApp();
}

export async function openSettings(phone: TestPhone): Promise<void> {
  await openPhone(phone);
  await openTab("Settings");
  await screen.findByText("Account and sync");
}
