import { Mutex } from "async-mutex";

/**
 * Runs `task` one at a time. A run in progress can predate the reason for a call, so the calls
 * made during it share the one run that follows.
 */
export function coalesceRuns<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  const mutex = new Mutex();
  let nextRun: Promise<Result> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
