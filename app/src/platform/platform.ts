import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { Clock } from "./clock";
import type { Cryptography } from "./cryptography";
import type { DatabaseDriver } from "./databaseDriver";
import type { Device } from "./device";
import type { FileExporter } from "./fileExporter";
import type { FilePicker } from "./filePicker";
import type { FileStore } from "./fileStore";
import type { FileTransfer } from "./fileTransfer";
import type { FileViews } from "./fileViews";
import type { ImageEncoder } from "./imageEncoder";
import type { KeyValueStore } from "./keyValueStore";
import type { Notifications } from "./notifications";
import type { LiveChannel, PushGateway } from "./pushGateway";
import type { SecureStore } from "./secureStore";
import type { TextRecognizer } from "./textRecognizer";

/** Everything that an entry point hands to `App`. */
export interface Platform {
  apiUrl: string;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  /** A factory, because the live connection is built after the entry point. */
  createPushGateway: (liveChannel: LiveChannel) => PushGateway;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  device: Device;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  fileViews: FileViews;
  imageEncoder: ImageEncoder;
  keyValueStore: KeyValueStore;
  /** The stores require both links beside a subscription offer. */
  legalUrls: { terms: string; privacy: string };
  notifications: Notifications;
  secureStore: SecureStore;
  textRecognizer: TextRecognizer;
}
