/** Logs the operation and the error's class only: a message can quote a record, a query or a file name. */
export function logFailure(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  // eslint-disable-next-line no-console -- the app's only log sink
  console.warn(`${operation} failed with ${errorName}`);
}

/** For work that nothing awaits and whose failure the user cannot act on. */
export function runInBackground(
  operation: string,
  task: Promise<unknown>,
): void {
  task.catch((error: unknown) => logFailure(operation, error));
}

/** For a step whose failure must not fail the work around it. */
export function runBestEffort(operation: string, step: () => void): void {
  try {
    step();
  } catch (error) {
    logFailure(operation, error);
  }
}
