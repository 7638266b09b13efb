export const CHUNK_BYTE_COUNT = 256 * 1024;

export interface ByteSource {
  readonly sizeBytes: number;
  read(byteCount: number): Promise<Uint8Array>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
}

export type ByteProducer = (sink: ByteSink) => Promise<void>;

/** A file is missing, truncated, altered, or encrypted under another key. */
export class DamagedFileError extends Error {
  override name = "DamagedFileError";
}

export async function readExactly(
  source: ByteSource,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = await source.read(byteCount);
  if (bytes.length !== byteCount) {
    throw new DamagedFileError(
      `Expected ${byteCount} bytes, read ${bytes.length}`,
    );
  }
  return bytes;
}

/** Copies the next `byteCount` bytes of `source`, reading each chunk while the previous one is written. */
export async function copyBytes(
  source: ByteSource,
  sink: ByteSink,
  byteCount = source.sizeBytes,
): Promise<void> {
  let previousWrite = Promise.resolve();
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const read = readExactly(source, chunkByteCount);
    // A failure closes both files, so neither call may still be running when one is thrown.
    await Promise.allSettled([previousWrite, read]);
    await previousWrite;
    previousWrite = sink.write(await read);
  }
  await previousWrite;
}
