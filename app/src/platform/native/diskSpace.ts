import { Paths } from "expo-file-system";

import { DiskFullError } from "../fileStore";

/** A write fails before the reported free space reaches zero. */
const LOW_SPACE_BYTES = 4 * 1024 * 1024;

/** No Expo module has an error code for a full disk: Android names ENOSPC, and iOS localizes its message. */
export function classifyWriteError(error: unknown): unknown {
  const isDiskFull =
    /ENOSPC|No space left/.test(String(error)) ||
    Paths.availableDiskSpace < LOW_SPACE_BYTES;
  return isDiskFull
    ? new DiskFullError("No space left on the device", { cause: error })
    : error;
}

export async function runDiskWrite<Result>(
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw classifyWriteError(error);
  }
}
