import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Skeleton } from "@/common/components/Skeleton";

function SignedOutState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-group"
      title={t("club.signedOut.title")}
      message={t("club.signedOut.message")}
    >
      <Button
        label={t("club.signedOut.action")}
        onPress={() => navigation.navigate("SignIn")}
      />
    </EmptyState>
  );
}

function FailedState(): ReactNode {
  const { t } = useTranslation();
  const { club } = useServices();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("club.failed.title")}
      message={t("club.failed.message")}
    >
      <Button
        icon="refresh"
        label={t("common.retry")}
        onPress={() => club.refreshAndSync()}
      />
    </EmptyState>
  );
}

const STATE_VIEWS = {
  signedOut: SignedOutState,
  loading: Skeleton,
  failed: FailedState,
};

/** Fills a club screen that has no feed to show. */
export function FeedPlaceholder({
  status,
}: {
  status: keyof typeof STATE_VIEWS;
}): ReactNode {
  const StateView = STATE_VIEWS[status];
  return (
    <ScrollContent>
      <StateView />
    </ScrollContent>
  );
}
