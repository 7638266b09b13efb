import { PRODUCT_IDS, type PaidPlanId } from "@/features/plans/domain/plan";
import type {
  Billing,
  Entitlement,
  PlanOffer,
  PurchaseResult,
} from "@/platform/billing";
import type { Clock } from "@/platform/clock";
import type { Unsubscribe } from "@/platform/subscription";

import { Emitter } from "./Emitter";

const YEAR_MS = 365 * 86_400_000;

export class FakeBilling implements Billing {
  offers: PlanOffer[] = [
    { planId: "premium", displayPrice: "R$ 89,90", period: "year" },
    { planId: "partner", displayPrice: "R$ 49,90", period: "year" },
  ];
  purchaseOutcome: PurchaseResult["status"] | "refused" = "purchased";
  isReachable = true;
  /** The store account's subscription, which may have expired. */
  subscription: Entitlement | null = null;
  managementOpenCount = 0;
  private pendingPlanId: PaidPlanId | null = null;
  private readonly changes = new Emitter();

  constructor(private readonly clock: Clock) {}

  async getPlans(): Promise<PlanOffer[]> {
    this.assertReachable();
    return this.offers;
  }

  async purchase(planId: PaidPlanId): Promise<PurchaseResult> {
    this.assertReachable();
    const status = this.purchaseOutcome;
    if (status === "refused") throw new Error(`The store refused ${planId}`);
    if (status === "purchased") {
      return { status, entitlement: this.grant(planId) };
    }
    if (status === "pending") this.pendingPlanId = planId;
    return { status };
  }

  restore(): Promise<Entitlement | null> {
    return this.entitlement();
  }

  async entitlement(): Promise<Entitlement | null> {
    this.assertReachable();
    const expiresAtMs = this.subscription?.expiresAtMs ?? Infinity;
    return expiresAtMs > this.clock.getEpochMs() ? this.subscription : null;
  }

  onEntitlementChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    this.managementOpenCount += 1;
  }

  /** Gives the store account a subscription, with a token that the dev server accepts. */
  grant(planId: PaidPlanId, durationMs = YEAR_MS): Entitlement {
    const expiresAtMs = Math.round(this.clock.getEpochMs() + durationMs);
    const purchaseId = Math.random().toString(36).slice(2);
    this.subscription = {
      planId,
      store: "apple",
      purchaseToken: `fake:${PRODUCT_IDS[planId]}:${purchaseId}:${expiresAtMs}`,
      expiresAtMs,
    };
    return this.subscription;
  }

  completePendingPurchase(): void {
    if (!this.pendingPlanId) throw new Error("No purchase is pending");
    this.grant(this.pendingPlanId);
    this.pendingPlanId = null;
    this.changes.emit();
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error("The store is unreachable");
  }
}
