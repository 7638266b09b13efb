import { createStore, type StoreApi } from "zustand/vanilla";

import { DAY_MS } from "@/common/dates/calendarDate";
import { logFailure, runInBackground } from "@/common/logging";
import type { LockService } from "@/features/lock/services/lockService";
import type { Entitlement, PurchaseResult } from "@/platform/billing";
import type { Platform } from "@/platform/platform";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import {
  resolvePlan,
  type PaidPlanId,
  type PlanGrant,
  type PlanId,
} from "../domain/plan";

/** Stands for the expiry that Google Play does not tell the device: the shortest billing period. */
const ASSUMED_PERIOD_MS = 31 * DAY_MS;

interface Grants {
  store: PlanGrant | null;
  server: PlanGrant | null;
}

interface PlanState {
  planId: PlanId;
  /** The store's subscription, as last seen in this process. */
  entitlement: Entitlement | null;
  isPurchasePending: boolean;
}

export interface PlanService {
  store: StoreApi<PlanState>;
  /** Rechecks the store. Never rejects: when the store is unreachable, the last grant stands. */
  refresh(): Promise<void>;
  purchase(planId: PaidPlanId): Promise<PurchaseResult["status"]>;
  /** Resolves to whether the store account has a subscription. */
  restore(): Promise<boolean>;
  setServerGrant(grant: PlanGrant | null): void;
  start(): Unsubscribe;
}

interface Dependencies {
  platform: Pick<Platform, "billing" | "clock" | "device" | "secureStore">;
  lock: Pick<LockService, "runExternalActivity">;
}

export async function loadPlanService({
  platform: { billing, clock, device, secureStore },
  lock,
}: Dependencies): Promise<PlanService> {
  const storedGrants = await secureStore.get("plan");
  let grants = storedGrants
    ? (JSON.parse(storedGrants) as Grants)
    : { store: null, server: null };

  let isOnline = true;

  const getPlanId = () =>
    resolvePlan([grants.server, grants.store], clock.getEpochMs());
  const store = createStore<PlanState>(() => ({
    planId: getPlanId(),
    entitlement: null,
    isPurchasePending: false,
  }));

  function updateGrants(changes: Partial<Grants>): void {
    const previousJson = JSON.stringify(grants);
    grants = { ...grants, ...changes };
    const json = JSON.stringify(grants);
    if (json !== previousJson)
      runInBackground("saveGrants", secureStore.set("plan", json));
    store.setState({ planId: getPlanId() });
  }

  function applyEntitlement(entitlement: Entitlement | null): void {
    // Partner Premium depends on a membership, so only the server grants it.
    const grant: PlanGrant | null =
      entitlement?.planId === "premium"
        ? {
            planId: "premium",
            expiresAtMs:
              entitlement.expiresAtMs ?? clock.getEpochMs() + ASSUMED_PERIOD_MS,
          }
        : null;
    updateGrants({ store: grant });
    store.setState({
      entitlement,
      ...(entitlement && { isPurchasePending: false }),
    });
  }

  async function refresh(): Promise<void> {
    try {
      const entitlement = await billing.entitlement();
      // Offline, the store's own cache cannot know of a renewal, so its "none" proves nothing.
      if (entitlement || isOnline) applyEntitlement(entitlement);
    } catch (error) {
      logFailure("refreshEntitlement", error);
    }
    store.setState({ planId: getPlanId() });
  }

  return {
    store,
    refresh,
    async purchase(planId) {
      const result = await lock.runExternalActivity(() =>
        billing.purchase(planId),
      );
      if (result.status === "purchased") applyEntitlement(result.entitlement);
      if (result.status === "pending")
        store.setState({ isPurchasePending: true });
      return result.status;
    },
    async restore() {
      const entitlement = await lock.runExternalActivity(() =>
        billing.restore(),
      );
      applyEntitlement(entitlement);
      return entitlement !== null;
    },
    setServerGrant: (grant) => updateGrants({ server: grant }),
    start() {
      // Until the first report, which also starts the first check.
      isOnline = false;
      return combineSubscriptions([
        device.onConnectivityChange((isConnected) => {
          isOnline = isConnected;
          void refresh();
        }),
        billing.onEntitlementChange(() => void refresh()),
        device.onLifecycleChange((state) => {
          if (state === "active") void refresh();
        }),
      ]);
    },
  };
}
