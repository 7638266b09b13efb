import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";

export function NoClubState(): ReactNode {
  const { t } = useTranslation();
  const { account, club } = useServices();
  const email = useStore(account.store, ({ user }) => user?.email ?? "");
  return (
    <EmptyState
      icon="account-search-outline"
      title={t("club.noClub.title")}
      message={t("club.noClub.message", { email })}
    >
      <Button
        variant="tonal"
        icon="refresh"
        label={t("club.noClub.action")}
        onPress={() => club.refreshAndSync()}
      />
    </EmptyState>
  );
}
