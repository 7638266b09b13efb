import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Skeleton } from "@/common/components/Skeleton";
import { Text } from "@/common/components/Text";
import { showToast } from "@/common/components/Toast";
import { logFailure } from "@/common/logging";
import { layout } from "@/common/theme/layout";
import { useHasActiveMembership } from "@/features/club/hooks/useHasActiveMembership";

import { PlanCard } from "../components/PlanCard";
import type { PaidPlanId } from "../domain/plan";

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const { plans, platform } = useServices();
  const { planId, entitlement, isPurchasePending } = useStore(plans.store);
  const isMember = useHasActiveMembership();
  const offers = useQuery({
    queryKey: ["planOffers"],
    queryFn: () => platform.billing.getPlans(),
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });
  const paidPlanIds: PaidPlanId[] = isMember
    ? ["premium", "partner"]
    : ["premium"];
  // The store replaces its own subscription, but one bought elsewhere would be billed beside the new one.
  const canPurchase = (id: PaidPlanId) =>
    !isPurchasePending &&
    (entitlement ? entitlement.planId !== id : planId === "free");
  const isPartnerInactive =
    entitlement?.planId === "partner" && planId !== "partner";

  function showStoreFailure(error: unknown): void {
    logFailure("billing", error);
    showToast(t("plans.storeRefused"), "error");
  }

  async function purchasePlan(paidPlanId: PaidPlanId): Promise<void> {
    if ((await plans.purchase(paidPlanId)) !== "purchased") return;
    platform.device.playHaptic("success");
    showToast(t("plans.purchased"));
  }

  async function restorePurchases(): Promise<void> {
    if (await plans.restore()) showToast(t("plans.restored"));
    else showToast(t("plans.nothingToRestore"), "error");
  }

  return (
    <Screen title={t("plans.title")}>
      <ScrollContent>
        {planId === "free" && (
          <Text color="textMuted">{t("plans.introduction")}</Text>
        )}

        {isPartnerInactive && (
          <Banner
            tone="expiring"
            icon="alert-outline"
            message={t(
              isMember ? "plans.partnerUnconfirmed" : "plans.formerMember",
            )}
          />
        )}
        {offers.isError && (
          <Banner
            tone="expired"
            icon="store-alert-outline"
            message={t("plans.pricesFailed")}
            action={{
              label: t("common.retry"),
              onPress: () => offers.refetch(),
            }}
          />
        )}
        {offers.isPending ? (
          <Skeleton cardCount={paidPlanIds.length} />
        ) : (
          paidPlanIds.map((id) => (
            <PlanCard
              key={id}
              planId={id}
              isCurrent={id === planId}
              offer={offers.data?.find((offer) => offer.planId === id)}
              onPurchase={
                canPurchase(id)
                  ? () => purchasePlan(id).catch(showStoreFailure)
                  : undefined
              }
            />
          ))
        )}
        {isPurchasePending && (
          <Banner icon="clock-outline" message={t("plans.pending")} />
        )}
        <PlanCard planId="free" isCurrent={planId === "free"} />
        {(entitlement !== null || planId !== "free") && (
          <Button
            variant="tonal"
            label={t("plans.manage")}
            onPress={() => platform.billing.openSubscriptionManagement()}
          />
        )}
        <Button
          variant="text"
          label={t("plans.restore")}
          onPress={() => restorePurchases().catch(showStoreFailure)}
        />
        <Text variant="caption" color="textMuted" centered>
          {t("plans.terms")}
        </Text>
        <View style={[layout.wrappingRow, layout.centered]}>
          <Button
            variant="text"
            label={t("plans.termsOfUse")}
            onPress={() => Linking.openURL(platform.legalUrls.terms)}
          />
          <Button
            variant="text"
            label={t("plans.privacyPolicy")}
            onPress={() => Linking.openURL(platform.legalUrls.privacy)}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
