import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { z } from "zod";

import { App } from "@/app/App";
import { createNativePlatform } from "@/platform/native/createNativePlatform";
import { defineFeedPollTask } from "@/platform/native/feedPollTask";

// app.config.js reads these from the environment.
const buildSettings = z
  .object({
    apiUrl: z.string(),
    legalUrls: z.object({ terms: z.string(), privacy: z.string() }),
  })
  .parse(Constants.expoConfig?.extra);
const platform = createNativePlatform(buildSettings);

defineFeedPollTask(platform);
registerRootComponent(() => createElement(App, { platform }));
