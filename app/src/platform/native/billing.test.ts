import * as Store from "expo-iap";

import { createBilling } from "./billing";

jest.mock("expo-iap", () => ({
  ErrorCode: {
    UserCancelled: "user-cancelled",
    DeferredPayment: "deferred-payment",
    Pending: "pending",
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const store = jest.mocked(Store);
const updateListeners = new Set<(purchase: Store.Purchase) => void>();
const errorListeners = new Set<(error: never) => void>();

const createPhase = (formattedPrice: string, billingPeriod: string) => ({
  formattedPrice,
  billingPeriod,
});

const createGoogleProduct = (id: string) =>
  ({
    id,
    type: "subs",
    platform: "android",
    displayPrice: "Free",
    subscriptionOffers: [
      {
        offerTokenAndroid: "trial",
        pricingPhasesAndroid: {
          pricingPhaseList: [
            createPhase("Free", "P1W"),
            createPhase("R$ 89,90", "P1Y"),
          ],
        },
      },
      {
        offerTokenAndroid: "base",
        pricingPhasesAndroid: {
          pricingPhaseList: [createPhase("R$ 89,90", "P1Y")],
        },
      },
    ],
  }) as Store.ProductSubscription;

const createAppleProduct = (subscriptionPeriodNumberIOS: string) =>
  ({
    id: "app.coldre.premium",
    type: "subs",
    platform: "ios",
    displayPrice: "R$ 9,90",
    subscriptionPeriodNumberIOS,
    subscriptionPeriodUnitIOS: "month",
  }) as Store.ProductSubscription;

const createPurchase = (fields: object = {}) =>
  ({
    store: "google",
    productId: "app.coldre.premium",
    purchaseState: "purchased",
    purchaseToken: "token",
    transactionDate: 1,
    ...fields,
  }) as Store.Purchase;

function answerWithUpdate(purchase: Store.Purchase) {
  store.requestPurchase.mockImplementation(async () => {
    setTimeout(() => updateListeners.forEach((listener) => listener(purchase)));
    return [];
  });
}

function answerWithError(code: string) {
  store.requestPurchase.mockImplementation(async () => {
    setTimeout(() =>
      errorListeners.forEach((listener) => listener({ code } as never)),
    );
    return [];
  });
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

beforeEach(() => {
  jest.resetAllMocks();
  store.initConnection.mockResolvedValue(true);
  store.getAvailablePurchases.mockResolvedValue([]);
  store.fetchProducts.mockResolvedValue(
    ["app.coldre.premium", "app.coldre.partner"].map(createGoogleProduct),
  );
  store.purchaseUpdatedListener.mockImplementation((listener) =>
    subscribe(updateListeners, listener),
  );
  store.purchaseErrorListener.mockImplementation((listener) =>
    subscribe(errorListeners, listener),
  );
});

describe("getPlans", () => {
  it("states the price of Google's base plan, not of its trial", async () => {
    const [offer] = await createBilling().getPlans();
    expect(offer).toMatchObject({
      planId: "premium",
      displayPrice: "R$ 89,90",
      period: "year",
    });
  });

  it("states Apple's price and period", async () => {
    store.fetchProducts.mockResolvedValue([createAppleProduct("1")]);
    expect(await createBilling().getPlans()).toEqual([
      { planId: "premium", displayPrice: "R$ 9,90", period: "month" },
    ]);
  });

  it("omits a six-month product instead of calling it monthly", async () => {
    store.fetchProducts.mockResolvedValue([createAppleProduct("6")]);
    expect(await createBilling().getPlans()).toEqual([]);
  });

  it("rejects when the store does not connect", async () => {
    store.initConnection.mockResolvedValue(false);
    await expect(createBilling().getPlans()).rejects.toThrow("unavailable");
  });
});

describe("purchase", () => {
  it("resolves with the purchase that arrives as an event", async () => {
    answerWithUpdate(createPurchase());
    expect(await createBilling().purchase("premium")).toEqual({
      status: "purchased",
      entitlement: {
        planId: "premium",
        store: "google",
        purchaseToken: "token",
        expiresAtMs: null,
      },
    });
  });

  it("finishes a paid transaction", async () => {
    const purchase = createPurchase();
    answerWithUpdate(purchase);
    await createBilling().purchase("premium");
    expect(store.finishTransaction).toHaveBeenCalledWith({
      purchase,
      isConsumable: false,
    });
  });

  it("leaves a pending payment unfinished", async () => {
    answerWithUpdate(createPurchase({ purchaseState: "pending" }));
    expect(await createBilling().purchase("premium")).toEqual({
      status: "pending",
    });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ["user-cancelled", "cancelled"],
    ["deferred-payment", "pending"],
  ])("maps the error %s to the status %s", async (code, status) => {
    answerWithError(code);
    expect(await createBilling().purchase("premium")).toEqual({ status });
  });

  it("maps a cancellation that arrives as a rejection", async () => {
    store.requestPurchase.mockRejectedValue({ code: "user-cancelled" });
    expect(await createBilling().purchase("premium")).toEqual({
      status: "cancelled",
    });
  });

  it("rejects on any other error", async () => {
    answerWithError("network-error");
    await expect(createBilling().purchase("premium")).rejects.toEqual({
      code: "network-error",
    });
  });

  it("removes its listeners when it ends", async () => {
    answerWithError("user-cancelled");
    await createBilling().purchase("premium");
    expect(updateListeners.size + errorListeners.size).toBe(0);
  });

  it("replaces the current Google subscription instead of adding one", async () => {
    store.getAvailablePurchases.mockResolvedValue([
      createPurchase({ purchaseToken: "old" }),
    ]);
    answerWithUpdate(createPurchase({ productId: "app.coldre.partner" }));
    await createBilling().purchase("partner");
    expect(
      store.requestPurchase.mock.calls[0]?.[0].request.google,
    ).toMatchObject({
      purchaseToken: "old",
      subscriptionOffers: [{ sku: "app.coldre.partner", offerToken: "base" }],
      subscriptionProductReplacementParams: {
        oldProductId: "app.coldre.premium",
      },
    });
  });

  it("reports a change that Apple defers to the renewal as pending", async () => {
    store.requestPurchase.mockResolvedValue(createPurchase({ store: "apple" }));
    expect(await createBilling().purchase("partner")).toEqual({
      status: "pending",
    });
  });
});

describe("entitlement", () => {
  it("acknowledges a Google payment that completed while the app was closed", async () => {
    store.getAvailablePurchases.mockResolvedValue([
      createPurchase({ isAcknowledgedAndroid: false }),
    ]);
    await createBilling().entitlement();
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it("extends Apple's expiry to the end of the grace period", async () => {
    store.getAvailablePurchases.mockResolvedValue([
      createPurchase({
        store: "apple",
        expirationDateIOS: 100,
        renewalInfoIOS: { gracePeriodExpirationDate: 200 },
      }),
    ]);
    expect(await createBilling().entitlement()).toMatchObject({
      store: "apple",
      expiresAtMs: 200,
    });
  });

  it.each([
    ["refunded", { store: "apple", revocationDateIOS: 5 }],
    ["unpaid", { purchaseState: "pending" }],
    ["unknown", { productId: "app.coldre.other" }],
  ])("ignores a purchase that is %s", async (_state, fields) => {
    store.getAvailablePurchases.mockResolvedValue([createPurchase(fields)]);
    expect(await createBilling().entitlement()).toBeNull();
  });
});
