import { DAY_MS } from "@/common/dates/calendarDate";

export const PAID_PLAN_IDS = ["premium", "partner"] as const;
export type PaidPlanId = (typeof PAID_PLAN_IDS)[number];
export type PlanId = "free" | PaidPlanId;

export const PRODUCT_IDS: Record<PaidPlanId, string> = {
  premium: "app.coldre.premium",
  partner: "app.coldre.partner",
};

/** A paid plan as the store or the server last confirmed it. */
export interface PlanGrant {
  planId: PaidPlanId;
  expiresAtMs: number;
}

/** How long a grant outlives its expiry while the phone cannot recheck it. */
const OFFLINE_GRACE_MS = 7 * DAY_MS;

export function resolvePlan(
  grants: (PlanGrant | null)[],
  nowMs: number,
): PlanId {
  const activeGrant = grants.find(
    (grant) => grant && nowMs <= grant.expiresAtMs + OFFLINE_GRACE_MS,
  );
  return activeGrant?.planId ?? "free";
}
