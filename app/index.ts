import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { z } from "zod";

import { App } from "@/app/App";
import { createNativePlatform } from "@/platform/native/createNativePlatform";
import { defineFeedPollTask } from "@/platform/native/feedPollTask";

// app.config.js copies the address from API_URL.
const { apiUrl } = z
  .object({ apiUrl: z.string() })
  .parse(Constants.expoConfig?.extra);
const platform = createNativePlatform(apiUrl);

defineFeedPollTask(platform);
registerRootComponent(() => createElement(App, { platform }));
