import type { TFunction } from "i18next";
import type { Browser, Locator, Page } from "playwright-core";

import { createI18n, type Language } from "@/common/i18n/createI18n";

import { DEV_API_PORT } from "../apiPort";
import { SAMPLE_PIN, type PreviewQuery } from "../preview/options";

/** Long enough for Metro to compile pdf.js at its first use. */
const ACTION_TIMEOUT_MS = 60_000;
/** Metro compiles the bundle on the first request. */
const LOAD_TIMEOUT_MS = 300_000;

export interface ScreenSize {
  width: number;
  height: number;
}

export interface PreviewSetup {
  previewUrl: string;
  query: PreviewQuery & { language?: Language };
  size?: ScreenSize;
}

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A notch and a home bar on a tall screen; only a status bar on a short one. */
function getSafeArea({ height }: ScreenSize) {
  return height > 700 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

/** The preview in a browser context of its own, which starts with no stored data. */
export class PreviewApp {
  /** Uncaught errors and console errors. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly t: TFunction,
    readonly apiUrl: string | undefined,
  ) {
    page.on("pageerror", (error) => this.errors.push(String(error)));
    page.on("console", (message) => {
      if (message.type() === "error") this.errors.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    { previewUrl, query, size = { width: 390, height: 844 } }: PreviewSetup,
  ): Promise<PreviewApp> {
    const language = query.language ?? "en";
    const page = await browser.newPage({
      viewport: size,
      deviceScaleFactor: 2,
      hasTouch: true,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const app = new PreviewApp(page, createI18n(language).t, query.api);

    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: getSafeArea(size),
    });
    // An edit to the source must not reload the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

    if (!query.api) {
      // The preview's default address may be a developer's running API.
      await page.route(`http://localhost:${DEV_API_PORT}/**`, (route) =>
        route.abort(),
      );
    }

    const url = new URL(previewUrl);
    for (const [name, value] of Object.entries({ ...query, language })) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
    await page.waitForFunction(
      "globalThis.previewPlatform || document.body.innerText",
    );
    return app;
  }

  /** The topmost visible element whose label or text is exactly `name`, or matches it. */
  find(name: string | RegExp): Locator {
    const options = { exact: true };
    return this.page
      .getByLabel(name, options)
      .or(this.page.getByText(name, options))
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true })
      .last();
  }

  tap(name: string | RegExp): Promise<void> {
    return this.find(name).click();
  }

  waitFor(name: string | RegExp): Promise<void> {
    return this.find(name).waitFor();
  }

  fill(label: string | RegExp, text: string): Promise<void> {
    return this.page
      .getByRole("textbox", { name: label, exact: true })
      .last()
      .fill(text);
  }

  async enterPin(pin = SAMPLE_PIN): Promise<void> {
    for (const digit of pin) {
      await this.page
        .getByRole("button", { name: digit, exact: true })
        .last()
        .click();
    }
  }

  async unlock(): Promise<void> {
    await this.enterPin();
    await this.page.getByRole("tab").first().waitFor();
  }

  /** Taps the control that opens a picker, and chooses `file`. */
  async chooseFile(name: string | RegExp, file: ChosenFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tap(name),
    ]);
    await chooser.setFiles(file);
  }

  close(): Promise<void> {
    return this.page.close();
  }
}
