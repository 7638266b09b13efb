import { throwIfCancelled } from "@/common/cancellation";
import type { ByteSink, ByteSource } from "@/common/crypto/byteStream";

export interface TaskControl {
  /** Aborting rejects the task with CancelledError at its next chunk. */
  signal: AbortSignal;
  /** Receives each whole percentage once. */
  onProgress: (percent: number) => void;
}

interface ProgressTracker {
  getProcessedBytes(): number;
  trackSink(sink: ByteSink): ByteSink;
  trackSource(source: ByteSource): ByteSource;
}

/** Wraps streams so that the bytes passing through them count towards `totalBytes`. */
export function createProgressTracker(
  { signal, onProgress }: TaskControl,
  totalBytes: number,
): ProgressTracker {
  let processedBytes = 0;
  let reportedPercent = 0;

  function addBytes(byteCount: number): void {
    throwIfCancelled(signal);
    processedBytes += byteCount;
    const percent = Math.floor(100 * Math.min(processedBytes / totalBytes, 1));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent);
    }
  }

  return {
    getProcessedBytes: () => processedBytes,
    trackSink: (sink) => ({
      async write(bytes) {
        await sink.write(bytes);
        addBytes(bytes.length);
      },
    }),
    trackSource: (source) => ({
      sizeBytes: source.sizeBytes,
      async read(byteCount) {
        const bytes = await source.read(byteCount);
        addBytes(bytes.length);
        return bytes;
      },
    }),
  };
}
