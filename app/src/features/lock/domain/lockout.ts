export const PIN_LENGTH = 6;

const ALLOWED_FAILURE_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;

/** 30 s after the fifth failure, doubled by each further one. */
export function getLockoutMs(failedPinCount: number): number {
  if (failedPinCount < ALLOWED_FAILURE_COUNT) return 0;
  return FIRST_LOCKOUT_MS * 2 ** (failedPinCount - ALLOWED_FAILURE_COUNT);
}
