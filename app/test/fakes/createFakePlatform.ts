import nodeCrypto from "node:crypto";

import type { Cryptography } from "@/platform/cryptography";
import type { Platform } from "@/platform/platform";
import type { LiveChannel } from "@/platform/pushGateway";

import { FakePushGateway } from "../../dev/FakePushGateway";
import { SAMPLE_LEGAL_URLS } from "../../dev/legalUrls";

import { FakeBilling } from "./FakeBilling";
import { FakeBiometrics } from "./FakeBiometrics";
import { FakeClock } from "./FakeClock";
import { FakeDevice } from "./FakeDevice";
import { FakeFileExporter } from "./FakeFileExporter";
import { FakeFilePicker } from "./FakeFilePicker";
import { FakeFileStore } from "./FakeFileStore";
import { createFakeFileViews } from "./FakeFileViews";
import { FakeImageEncoder } from "./FakeImageEncoder";
import { FakeKeyValueStore } from "./FakeKeyValueStore";
import { FakeNotifications } from "./FakeNotifications";
import { FakeSecureStore } from "./FakeSecureStore";
import { FakeTextRecognizer } from "./FakeTextRecognizer";
import { HttpFileTransfer } from "./HttpFileTransfer";
import { MemoryDatabaseDriver } from "./MemoryDatabaseDriver";

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One phone. Rendering the app again with the same object is a restart. */
export function createFakePlatform() {
  const clock = new FakeClock();
  const fileStore = new FakeFileStore();
  const cryptography: Cryptography = nodeCrypto;
  const notifications = new FakeNotifications(clock);
  const pushGateway = new FakePushGateway(notifications);
  const platform = {
    // Not a URL, so a test that calls the API without starting a server opens no socket.
    apiUrl: "",
    billing: new FakeBilling(clock),
    biometrics: new FakeBiometrics(),
    clock,
    createPushGateway: (liveChannel: LiveChannel) =>
      pushGateway.attach(liveChannel),
    cryptography,
    databaseDriver: new MemoryDatabaseDriver(),
    device: new FakeDevice(),
    fileExporter: new FakeFileExporter(fileStore),
    filePicker: new FakeFilePicker(fileStore),
    fileStore,
    fileTransfer: new HttpFileTransfer(fileStore),
    fileViews: createFakeFileViews(fileStore),
    imageEncoder: new FakeImageEncoder(fileStore),
    keyValueStore: new FakeKeyValueStore(),
    legalUrls: SAMPLE_LEGAL_URLS,
    notifications,
    secureStore: new FakeSecureStore(),
    textRecognizer: new FakeTextRecognizer(fileStore),
  } satisfies Platform;
  return { ...platform, pushGateway };
}
