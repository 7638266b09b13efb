import { existsSync, globSync, mkdirSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Browser, Page } from "playwright-core";
import sharp from "sharp";

import { launchBrowser } from "../browser/launchBrowser";
import { PreviewApp } from "../browser/PreviewApp";
import { startPreviewServer, startTemporaryApi } from "../browser/servers";
import type { Scene } from "../scenes/scene";

import { writeContactSheets } from "./contactSheet";
import { APP_DIRECTORY } from "./processes";
import {
  parseScreenshotOptions,
  type ScreenshotOptions,
} from "./screenshotOptions";

/** Longer than the app's fades and press ripples. */
const ANIMATION_MS = 500;

interface Session {
  options: ScreenshotOptions;
  browser: Browser;
  previewUrl: string;
  apiUrl?: string;
}

async function loadScenes(filter: RegExp): Promise<Scene[]> {
  const paths = globSync(
    path.join(APP_DIRECTORY, "dev/scenes/*.scenes.ts"),
  ).sort();
  const modules = await Promise.all(
    paths.map((file) => import(file) as Promise<{ scenes: Scene[] }>),
  );
  const scenes = modules
    .flatMap(({ scenes }) => scenes)
    .filter(({ name }) => filter.test(name));
  if (scenes.length === 0) throw new Error(`No scene matches ${filter}`);
  return scenes;
}

function getPicturePath(
  { outputDirectory }: ScreenshotOptions,
  scene: Scene,
  theme: string,
): string {
  return path.join(outputDirectory, `${scene.name}-${theme}.png`);
}

async function savePicture(page: Page, picturePath: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await sharp(await page.screenshot())
    .png({ palette: true, dither: 0.4 })
    .toFile(picturePath);
}

async function captureScene(
  scene: Scene,
  { options, browser, previewUrl, apiUrl }: Session,
): Promise<void> {
  const app = await PreviewApp.open(browser, {
    previewUrl,
    size: options.size,
    query: {
      data: "typical",
      ...scene.query,
      language: options.language,
      textScale: options["text-scale"],
      api: scene.needsApi ? apiUrl : undefined,
    },
  });
  try {
    if (!scene.isLocked) await app.unlock();
    await scene.arrange?.(app);
    // A phone has no pointer to hover with.
    await app.page.mouse.move(0, 0);
    for (const colorScheme of options.themes) {
      await app.page.emulateMedia({ colorScheme });
      await savePicture(app.page, getPicturePath(options, scene, colorScheme));
    }
    console.log(scene.name);
  } catch (error) {
    const failurePath = path.join(tmpdir(), `coldre-failed-${scene.name}.png`);
    await savePicture(app.page, failurePath);
    console.error(`${scene.name} failed (${failurePath}): ${String(error)}`);
    process.exitCode = 1;
  } finally {
    new Set(app.errors).forEach((error) =>
      console.error(`  ${error.split("\n")[0]}`),
    );
    await app.close();
  }
}

async function writeSheets(
  scenes: Scene[],
  options: ScreenshotOptions,
): Promise<void> {
  for (const theme of options.themes) {
    const paths = scenes
      .map((scene) => getPicturePath(options, scene, theme))
      .filter(existsSync);
    await writeContactSheets(
      paths,
      options.size,
      path.join(options.outputDirectory, `sheet-${theme}`),
    );
  }
}

async function captureScreenshots(): Promise<void> {
  const options = parseScreenshotOptions();
  const scenes = await loadScenes(options.scene);
  mkdirSync(options.outputDirectory, { recursive: true });

  const browser = await launchBrowser();
  const preview = options.preview ? undefined : await startPreviewServer();
  const api = scenes.some(({ needsApi }) => needsApi)
    ? startTemporaryApi()
    : undefined;
  try {
    const [previewUrl = "", apiUrl] = await Promise.all([
      options.preview ?? preview?.url,
      api?.url,
    ]);
    for (const scene of scenes) {
      await captureScene(scene, { options, browser, previewUrl, apiUrl });
    }
    if (options.sheets) await writeSheets(scenes, options);
  } finally {
    await Promise.all([browser.close(), preview?.stop(), api?.stop()]);
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
