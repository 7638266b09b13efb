import { registerRootComponent } from "expo";
import { createElement } from "react";
import { z } from "zod";

import { App } from "@/app/App";

import {
  createPreviewPlatform,
  type PreviewPlatform,
} from "./createPreviewPlatform";
import { previewOptionsSchema } from "./options";
import { installSample } from "./samples/installSample";

declare global {
  /** Lets screenshot scenes and the browser's console steer the stand-ins. */
  var previewPlatform: PreviewPlatform;
}

async function startPreview(): Promise<void> {
  const url = new URL(location.href);
  const options = previewOptionsSchema.parse(
    Object.fromEntries(url.searchParams),
  );
  const platform = await createPreviewPlatform(options);
  if (options.data) {
    await installSample(platform, options.data);
    // A reload keeps what has been entered since.
    url.searchParams.delete("data");
    history.replaceState(null, "", url);
  }
  globalThis.previewPlatform = platform;
  registerRootComponent(() => createElement(App, { platform }));
}

startPreview().catch((error: unknown) => {
  document.body.innerText =
    error instanceof z.ZodError ? z.prettifyError(error) : String(error);
  throw error;
});
