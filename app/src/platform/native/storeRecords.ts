import type { ProductSubscription, Purchase, PurchaseIOS } from "expo-iap";

import {
  PAID_PLAN_IDS,
  PRODUCT_IDS,
  type PaidPlanId,
} from "@/features/plans/domain/plan";

import type { Entitlement, PlanOffer } from "../billing";

const PERIODS: Partial<Record<string, PlanOffer["period"]>> = {
  "1 month": "month",
  "1 year": "year",
  P1M: "month",
  P1Y: "year",
};

export interface StoreOffer extends PlanOffer {
  /** Google Play's token of the base plan. */
  offerToken?: string;
}

function findPlanId(productId: string): PaidPlanId | undefined {
  return PAID_PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

/** Null for a product that is not a monthly or yearly plan: its price could not be stated correctly. */
export function toStoreOffer(product: ProductSubscription): StoreOffer | null {
  const planId = findPlanId(product.id);
  const terms = readTerms(product);
  const period = terms && PERIODS[terms.period];
  return planId && period ? { ...terms, planId, period } : null;
}

function readTerms(product: ProductSubscription) {
  if (product.platform === "ios") {
    return {
      displayPrice: product.displayPrice,
      period: `${product.subscriptionPeriodNumberIOS} ${product.subscriptionPeriodUnitIOS}`,
    };
  }
  // A trial or an introductory price adds phases; the base plan has one.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  return (
    phase && {
      displayPrice: phase.formattedPrice,
      period: phase.billingPeriod,
      offerToken: basePlan.offerTokenAndroid ?? undefined,
    }
  );
}

/** Null unless the purchase is a paid and unrevoked subscription to one of the plans. */
export function toEntitlement(purchase: Purchase): Entitlement | null {
  const { purchaseState, purchaseToken, productId } = purchase;
  const planId = findPlanId(productId);
  if (!planId || !purchaseToken || purchaseState !== "purchased") return null;
  if (!isApplePurchase(purchase)) {
    return { planId, purchaseToken, store: "google", expiresAtMs: null };
  }
  if (purchase.revocationDateIOS || purchase.isUpgradedIOS) return null;
  const expiresAtMs =
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ??
    purchase.expirationDateIOS ??
    null;
  return { planId, purchaseToken, store: "apple", expiresAtMs };
}

function isApplePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === "apple";
}
