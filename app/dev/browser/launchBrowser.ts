import { existsSync } from "node:fs";
import { chromium, type Browser } from "playwright-core";

const USUAL_PATHS = [
  "/usr/bin/chromium",
  "/usr/bin/chromium-browser",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
];

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    USUAL_PATHS.find(existsSync);
  if (!executablePath) {
    throw new Error("Cannot find Chromium. Install it, or set CHROMIUM_PATH.");
  }
  return chromium.launch({ executablePath });
}
