export class CancelledError extends Error {
  override name = "CancelledError";
}

export function throwIfCancelled(signal: AbortSignal): void {
  // React Native's AbortSignal has no throwIfAborted().
  if (signal.aborted) throw new CancelledError("The signal was aborted");
}

/** Settles like `task`, or rejects as soon as `signal` aborts, for work that cannot be stopped. */
export async function raceAbort<Result>(
  task: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  let onAbort = (): void => undefined;
  const aborted = new Promise<never>((_resolve, reject) => {
    onAbort = () => reject(new CancelledError("The signal was aborted"));
  });
  if (signal.aborted) onAbort();
  signal.addEventListener("abort", onAbort);
  try {
    return await Promise.race([aborted, task]);
  } finally {
    signal.removeEventListener("abort", onAbort);
  }
}

/** Lets touches, rendering and timers run. A resolved promise would not: it is only a microtask. */
export function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  return raceAbort(new Promise((resolve) => setTimeout(resolve, 0)), signal);
}
