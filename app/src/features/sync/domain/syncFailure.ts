const PLAN_FAILURES = [
  "planRequired",
  "purchaseInUse",
  "purchaseInvalid",
] as const;

const TRANSIENT_FAILURES = ["unreachable", "server", "device"] as const;

export type SyncFailure =
  | (typeof PLAN_FAILURES)[number]
  | (typeof TRANSIENT_FAILURES)[number]
  | "rejected";

/** The server answered, and the account has no plan that syncs. */
export function isPlanFailure(failure: SyncFailure | null): boolean {
  return PLAN_FAILURES.some((planFailure) => planFailure === failure);
}

/** The run stopped early, and a retry can succeed without the user. */
export function isTransientFailure(failure: SyncFailure | null): boolean {
  return TRANSIENT_FAILURES.some((transient) => transient === failure);
}
