export const PIN_LENGTH = 6;

const ALLOWED_FAILURE_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;

/** 30 s after the fifth failure, doubled by each further one. */
export function getLockoutMs(failedPinCount: number): number {
  if (failedPinCount < ALLOWED_FAILURE_COUNT) return 0;
  return FIRST_LOCKOUT_MS * 2 ** (failedPinCount - ALLOWED_FAILURE_COUNT);
}

const RESTART_PENALTY_FAILURE_COUNT = 8;

/**
 * A restart leaves only the wall clock, which can be set forward. From the eighth failure on,
 * a restart therefore always costs that failure's 4 minutes.
 */
export function getRestartLockoutMs(failedPinCount: number): number {
  return failedPinCount < RESTART_PENALTY_FAILURE_COUNT
    ? 0
    : getLockoutMs(RESTART_PENALTY_FAILURE_COUNT);
}
