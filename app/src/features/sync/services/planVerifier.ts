import type { ApiClient } from "@/api/apiClient";
import { ApiError, HTTP_STATUS } from "@/api/apiError";
import type { Schemas } from "@/api/types";
import type { SessionGuard } from "@/features/account/services/accountService";
import type { PlanService } from "@/features/plans/services/planService";

/** Updates the server's grant in `plans`, and rejects with the cause if the account is on the free plan. */
export type PlanVerifier = (
  userId: string,
  assertSession: SessionGuard,
) => Promise<void>;

interface Dependencies {
  api: ApiClient;
  plans: PlanService;
}

export function createPlanVerifier({ api, plans }: Dependencies): PlanVerifier {
  let verifiedPurchase: { userId: string; purchaseToken: string } | undefined;

  /** Resolves to the failure, which matters only if the account has no other purchase. */
  async function sendPurchase(userId: string): Promise<ApiError | null> {
    const { entitlement } = plans.store.getState();
    if (!entitlement) return null;
    const { store, purchaseToken } = entitlement;
    if (
      verifiedPurchase?.userId === userId &&
      verifiedPurchase.purchaseToken === purchaseToken
    ) {
      return null;
    }
    try {
      const data: Schemas["PurchaseRequest"] = { store, purchaseToken };
      await api.request({ method: "POST", url: "/billing/purchases", data });
      verifiedPurchase = { userId, purchaseToken };
      return null;
    } catch (error) {
      if (error instanceof ApiError && error.status !== null) return error;
      throw error;
    }
  }

  return async (userId, assertSession) => {
    await plans.refresh();
    assertSession();
    const purchaseError = await sendPurchase(userId);
    const { data } = await api.request<Schemas["Account"]>({ url: "/me" });
    assertSession();

    const { plan, expiresAt } = data.entitlement;
    if (plan !== "free" && expiresAt) {
      return plans.setServerGrant({
        planId: plan,
        expiresAtMs: Date.parse(expiresAt),
      });
    }
    plans.setServerGrant(null);
    // A recovered Google subscription keeps its token, so the next run sends it again.
    verifiedPurchase = undefined;
    // Stands in for the answer of /sync, so that no record leaves the phone on the free plan.
    throw purchaseError ?? new ApiError(HTTP_STATUS.forbidden, "plan_required");
  };
}
