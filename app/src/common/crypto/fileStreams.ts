import type { FileStore } from "@/platform/fileStore";

import type { ByteSink, ByteSource } from "./byteStream";

/** Keeps the file open while `consume` runs. */
export async function readFile<Result>(
  fileStore: FileStore,
  uri: string,
  consume: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const reader = fileStore.openReader(uri);
  try {
    return await consume(reader);
  } finally {
    reader.close();
  }
}

/** Leaves no partial file when `produce` or a write fails. */
export async function writeFile<Result>(
  fileStore: FileStore,
  uri: string,
  produce: (sink: ByteSink) => Promise<Result>,
): Promise<Result> {
  try {
    const writer = fileStore.openWriter(uri);
    try {
      return await produce(writer);
    } finally {
      writer.close();
    }
  } catch (error) {
    fileStore.remove(uri);
    throw error;
  }
}
