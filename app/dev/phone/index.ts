import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { App } from "@/app/App";
import { createNativePlatform } from "@/platform/native/createNativePlatform";
import type { Platform } from "@/platform/platform";

import { FakeBilling } from "../../test/fakes/FakeBilling";
import { DEV_API_PORT } from "../apiPort";
import { FakePushGateway } from "../FakePushGateway";
import { SAMPLE_LEGAL_URLS } from "../legalUrls";

// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const native = createNativePlatform({
  apiUrl: `http://${hostname}:${DEV_API_PORT}`,
  legalUrls: SAMPLE_LEGAL_URLS,
});
const pushGateway = new FakePushGateway(native.notifications);

const platform: Platform = {
  ...native,
  billing: new FakeBilling(native.clock),
  createPushGateway: (liveChannel) => pushGateway.attach(liveChannel),
};

registerRootComponent(() => createElement(App, { platform }));
