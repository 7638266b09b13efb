import type { PaidPlanId } from "@/features/plans/domain/plan";
import type { Entitlement } from "@/platform/billing";

import { FakeBilling } from "../../../test/fakes/FakeBilling";

const STORAGE_KEY = "preview.subscription";

/** Keeps the subscription across reloads, as a store account does. */
export class BrowserBilling extends FakeBilling {
  override subscription = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? "null",
  ) as Entitlement | null;

  override grant(planId: PaidPlanId, durationMs?: number): Entitlement {
    const entitlement = super.grant(planId, durationMs);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  reset(): void {
    this.subscription = null;
    localStorage.removeItem(STORAGE_KEY);
  }
}
