import { z } from "zod";

import { logFailure } from "@/common/logging";
import { migrateDatabase } from "@/database/migrateDatabase";
import {
  createRecordRepository,
  type RecordRepository,
} from "@/database/recordRepository";
import { ATTACHMENT_DIRECTORY } from "@/features/attachments/services/attachmentStore";
import type { Database } from "@/platform/databaseDriver";
import type { Platform } from "@/platform/platform";

const DATA_KEY_BYTE_COUNT = 32;

export interface Storage {
  database: Database;
  repository: RecordRepository;
  dataKey: Uint8Array;
  hasPin: boolean;
}

export type RecoveryCause =
  "secureStoreUnreadable" | "keyMissing" | "pinMissing" | "databaseUnreadable";

/** Data is on the phone but cannot be opened. Nothing was erased. */
export class RecoveryError extends Error {
  override name = "RecoveryError";

  constructor(override readonly cause: RecoveryCause) {
    super(`Storage needs recovery: ${cause}`);
  }
}

export async function openStorage(platform: Platform): Promise<Storage> {
  const { databaseDriver, fileStore } = platform;
  const hasDatabase = await databaseDriver.exists();
  const hasFiles =
    fileStore.list(fileStore.getUri("documents", ATTACHMENT_DIRECTORY)).length >
    0;

  const { hexKey, hasPin } = await (
    hasDatabase || hasFiles ? readSecrets(platform) : createSecrets(platform)
  ).catch((error: unknown) => {
    logFailure("openSecureStore", error);
    throw new RecoveryError("secureStoreUnreadable");
  });
  if (!hexKey) throw new RecoveryError("keyMissing");
  if (hasFiles && !hasDatabase) throw new RecoveryError("databaseUnreadable");

  const database = await databaseDriver.open(hexKey);
  await migrateDatabase(database);
  const repository = createRecordRepository(database);
  // PIN setup over existing records would hand them to whoever holds the phone.
  if (!hasPin && repository.hasLive()) throw new RecoveryError("pinMissing");

  return {
    database,
    repository,
    hasPin,
    dataKey: z.util.hexToUint8Array(hexKey),
  };
}

async function readSecrets({ secureStore }: Platform) {
  return {
    hexKey: await secureStore.get("dataKey"),
    hasPin: (await secureStore.get("pin")) !== null,
  };
}

async function createSecrets({
  biometrics,
  cryptography,
  secureStore,
}: Platform) {
  // The iOS keychain outlives an uninstall.
  await secureStore.clear();
  await biometrics.unenroll();
  const hexKey = z.util.uint8ArrayToHex(
    cryptography.randomBytes(DATA_KEY_BYTE_COUNT),
  );
  await secureStore.set("dataKey", hexKey);
  return { hexKey, hasPin: false };
}
