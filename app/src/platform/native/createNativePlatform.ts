import AsyncStorage from "@react-native-async-storage/async-storage";
import QuickCrypto from "react-native-quick-crypto";

import type { Platform } from "../platform";

import { createBilling } from "./billing";
import { createBiometrics } from "./biometrics";
import { createDatabaseDriver } from "./databaseDriver";
import { createDevice } from "./device";
import { createFileExporter } from "./fileExporter";
import { createFilePicker } from "./filePicker";
import { createFileStore } from "./fileStore";
import { createFileTransfer } from "./fileTransfer";
import { createImageEncoder } from "./imageEncoder";
import { createNotifications } from "./notifications";
import { PdfView } from "./PdfView";
import { PhotoView } from "./PhotoView";
import { createNativePushGateway } from "./pushGateway";
import { createSecureStore } from "./secureStore";
import { createTextRecognizer } from "./textRecognizer";

export function createNativePlatform(
  buildSettings: Pick<Platform, "apiUrl" | "legalUrls">,
): Platform {
  const fileStore = createFileStore();
  const notifications = createNotifications();
  return {
    ...buildSettings,
    billing: createBilling(),
    biometrics: createBiometrics(),
    clock: {
      getEpochMs: () => Date.now(),
      getMonotonicMs: () => performance.now(),
    },
    createPushGateway: (liveChannel) =>
      createNativePushGateway(liveChannel, notifications),
    cryptography: QuickCrypto,
    databaseDriver: createDatabaseDriver(),
    device: createDevice(),
    fileExporter: createFileExporter(),
    filePicker: createFilePicker(fileStore),
    fileStore,
    fileTransfer: createFileTransfer(),
    fileViews: { PdfView, PhotoView },
    imageEncoder: createImageEncoder(),
    keyValueStore: AsyncStorage,
    notifications,
    secureStore: createSecureStore(),
    textRecognizer: createTextRecognizer(),
  };
}
