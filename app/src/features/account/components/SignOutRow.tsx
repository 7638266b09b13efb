import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { ListRow } from "@/common/components/ListRow";
import { showToast } from "@/common/components/Toast";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { account, sync } = useServices();
  const pendingCount = useStore(sync.store, (state) => state.pendingCount);
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut(): Promise<void> {
    await account.signOut();
    showToast(t("account.signOut.done"));
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t("account.signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={t("account.signOut.action")}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {pendingCount > 0 && (
          <Banner
            tone="expiring"
            icon="cloud-upload-outline"
            message={t("account.signOut.pending", { count: pendingCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
