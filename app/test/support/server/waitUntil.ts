import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting for ${condition.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
