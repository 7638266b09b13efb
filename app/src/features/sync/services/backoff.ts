const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 15 * 60_000;

export interface Backoff {
  /** Runs the task after a delay that doubles with each retry. Does nothing while a retry is due. */
  schedule(): void;
  /** Cancels a due retry, and returns to the initial delay. */
  reset(): void;
}

export function createBackoff(task: () => void): Backoff {
  let retryCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      if (timer !== undefined) return;
      const delayMs = Math.min(
        INITIAL_DELAY_MS * 2 ** retryCount,
        MAX_DELAY_MS,
      );
      retryCount += 1;
      // The jitter keeps phones from returning together after an outage.
      const jitter = 1 - Math.random() / 4;
      timer = setTimeout(() => {
        timer = undefined;
        task();
      }, delayMs * jitter);
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      retryCount = 0;
    },
  };
}
