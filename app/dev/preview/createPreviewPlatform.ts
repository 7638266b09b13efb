import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Platform } from "@/platform/platform";
import type { LiveChannel } from "@/platform/pushGateway";

import { FakeBiometrics } from "../../test/fakes/FakeBiometrics";
import { FakeClock } from "../../test/fakes/FakeClock";
import { FakeNotifications } from "../../test/fakes/FakeNotifications";
import { FakePushGateway } from "../FakePushGateway";
import { SAMPLE_LEGAL_URLS } from "../legalUrls";

import type { PreviewOptions } from "./options";
import { BrowserBilling } from "./standIns/BrowserBilling";
import { BrowserFileStore } from "./standIns/BrowserFileStore";
import { cryptography } from "./standIns/cryptography";
import { createDatabaseDriver } from "./standIns/databaseDriver";
import { createDevice } from "./standIns/device";
import { createFileExporter } from "./standIns/fileExporter";
import { createFilePicker } from "./standIns/filePicker";
import { createFileTransfer } from "./standIns/fileTransfer";
import { createFileViews } from "./standIns/fileViews";
import { createImageEncoder } from "./standIns/imageEncoder";
import { createSecureStore } from "./standIns/secureStore";
import { createTextRecognizer } from "./standIns/textRecognizer";

export type PreviewPlatform = Awaited<ReturnType<typeof createPreviewPlatform>>;

export async function createPreviewPlatform(options: PreviewOptions) {
  const clock = new FakeClock();
  const fileStore = new BrowserFileStore();
  await fileStore.load();

  const biometrics = new FakeBiometrics();
  biometrics.isEnrolled = true;
  biometrics.promptAnswer = options.biometrics;
  const notifications = new FakeNotifications(clock);
  notifications.permission = options.permission;
  const pushGateway = new FakePushGateway(notifications);

  const platform = {
    apiUrl: options.api,
    billing: new BrowserBilling(clock),
    biometrics,
    clock,
    createPushGateway: (liveChannel: LiveChannel) =>
      pushGateway.attach(liveChannel),
    cryptography,
    databaseDriver: createDatabaseDriver(),
    device: createDevice(options),
    fileExporter: createFileExporter(fileStore),
    filePicker: createFilePicker(fileStore),
    fileStore,
    fileTransfer: createFileTransfer(fileStore),
    fileViews: createFileViews(fileStore),
    imageEncoder: createImageEncoder(fileStore),
    keyValueStore: AsyncStorage,
    legalUrls: SAMPLE_LEGAL_URLS,
    notifications,
    secureStore: createSecureStore(),
    textRecognizer: createTextRecognizer(fileStore),
  } satisfies Platform;
  return { ...platform, pushGateway };
}
