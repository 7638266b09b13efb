import Constants from "expo-constants";
import * as Store from "expo-iap";

import { logFailure, runInBackground } from "@/common/logging";
import { PRODUCT_IDS } from "@/features/plans/domain/plan";

import type { Billing, Entitlement, PurchaseResult } from "../billing";

import { toEntitlement, toStoreOffer, type StoreOffer } from "./storeRecords";

const STATUS_BY_ERROR_CODE: Partial<Record<string, "pending" | "cancelled">> = {
  [Store.ErrorCode.UserCancelled]: "cancelled",
  [Store.ErrorCode.DeferredPayment]: "pending",
  [Store.ErrorCode.Pending]: "pending",
};

export function createBilling(): Billing {
  return {
    getPlans: fetchOffers,
    async purchase(planId) {
      const offer = (await fetchOffers()).find(
        (candidate) => candidate.planId === planId,
      );
      if (!offer) throw new Error(`The store does not offer plan ${planId}`);
      const current = await fetchEntitlement();
      if (current?.planId === planId) {
        return { status: "purchased", entitlement: current };
      }
      return requestSubscription(offer, current);
    },
    async restore() {
      await connect();
      await Store.restorePurchases();
      return fetchEntitlement();
    },
    entitlement: fetchEntitlement,
    onEntitlementChange(listener) {
      const subscription = Store.purchaseUpdatedListener((purchase) => {
        runInBackground("finishPurchase", finishPurchase(purchase));
        listener();
      });
      return () => subscription.remove();
    },
    async openSubscriptionManagement() {
      const current = await fetchEntitlement();
      await Store.deepLinkToSubscriptions({
        packageNameAndroid: Constants.expoConfig?.android?.package,
        skuAndroid: PRODUCT_IDS[current?.planId ?? "premium"],
      });
    },
  };
}

/** The native module returns at once when it is already connected. */
async function connect(): Promise<void> {
  if (!(await Store.initConnection())) {
    throw new Error("The store is unavailable on this device");
  }
}

async function fetchOffers(): Promise<StoreOffer[]> {
  await connect();
  const products = await Store.fetchProducts({
    skus: Object.values(PRODUCT_IDS),
    type: "subs",
  });
  return (products ?? []).flatMap(
    (product) => (product.type === "subs" && toStoreOffer(product)) || [],
  );
}

async function fetchEntitlement(): Promise<Entitlement | null> {
  await connect();
  const purchases = await Store.getAvailablePurchases();
  // A payment that completed while the app was closed sends no event on Android.
  for (const purchase of purchases) {
    if (
      "isAcknowledgedAndroid" in purchase &&
      !purchase.isAcknowledgedAndroid
    ) {
      await finishPurchase(purchase);
    }
  }
  const [latest] = [...purchases]
    .sort((left, right) => right.transactionDate - left.transactionDate)
    .flatMap((purchase) => toEntitlement(purchase) ?? []);
  return latest ?? null;
}

/** Google refunds a purchase that stays unacknowledged for 3 days, and Apple replays it at each launch. */
async function finishPurchase(purchase: Store.Purchase): Promise<void> {
  if (purchase.purchaseState !== "purchased") return;
  try {
    await Store.finishTransaction({ purchase, isConsumable: false });
  } catch (error) {
    // The user has paid; the next check finishes the transaction.
    logFailure("finishTransaction", error);
  }
}

async function requestSubscription(
  offer: StoreOffer,
  current: Entitlement | null,
): Promise<PurchaseResult> {
  let purchase: Store.Purchase;
  try {
    purchase = await runPurchaseFlow(offer, current);
  } catch (error) {
    const status =
      STATUS_BY_ERROR_CODE[String((error as Store.PurchaseError).code)];
    if (status) return { status };
    throw error;
  }
  await finishPurchase(purchase);
  const entitlement = toEntitlement(purchase);
  // Apple answers a change that starts at the next renewal with the current product.
  return entitlement?.planId === offer.planId
    ? { status: "purchased", entitlement }
    : { status: "pending" };
}

/** The outcome arrives as an event, as the request's result, or as both. */
async function runPurchaseFlow(
  { planId, offerToken }: StoreOffer,
  current: Entitlement | null,
): Promise<Store.Purchase> {
  const sku = PRODUCT_IDS[planId];
  const { promise, resolve, reject } = Promise.withResolvers<Store.Purchase>();
  const subscriptions = [
    Store.purchaseUpdatedListener((purchase) => {
      if (purchase.productId === sku) resolve(purchase);
    }),
    Store.purchaseErrorListener(reject),
  ];
  const google: Store.RequestSubscriptionAndroidProps = {
    skus: [sku],
    subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    // Without these Google Play would bill both plans. Apple's subscription group replaces by itself.
    purchaseToken: current?.purchaseToken,
    subscriptionProductReplacementParams: current && {
      oldProductId: PRODUCT_IDS[current.planId],
      replacementMode: "with-time-proration",
    },
  };
  Store.requestPurchase({ type: "subs", request: { apple: { sku }, google } })
    .then((result) => {
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    })
    .catch(reject);
  try {
    return await promise;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
