import type { PaidPlanId } from "@/features/plans/domain/plan";

import type { Unsubscribe } from "./subscription";

export interface PlanOffer {
  planId: PaidPlanId;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  period: "month" | "year";
}

export interface Entitlement {
  planId: PaidPlanId;
  store: "apple" | "google";
  /** Apple's signed transaction or Google's purchase token, which the server verifies. */
  purchaseToken: string;
  /** Null on Google Play, which does not tell the device. */
  expiresAtMs: number | null;
}

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "pending" | "cancelled" };

/** The app store's subscriptions. Each call rejects when the store refuses or is unreachable. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(planId: PaidPlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  /** The active subscription, without prompting. */
  entitlement(): Promise<Entitlement | null>;
  /** Fires when a pending purchase completes or a subscription renews. */
  onEntitlementChange(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
