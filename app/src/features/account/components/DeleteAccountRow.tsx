import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { ListRow } from "@/common/components/ListRow";
import { showToast } from "@/common/components/Toast";
import { useFileCount } from "@/features/sync/hooks/useFileCount";

import { classifyAccountFailure } from "../services/accountFailure";

export function DeleteAccountRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const missingFileCount = useFileCount(({ localPath }) => !localPath);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount(): Promise<void> {
    try {
      await account.deleteAccount();
      showToast(t("account.delete.done"));
    } catch (error) {
      showToast(t(`account.errors.${classifyAccountFailure(error)}`), "error");
    }
  }

  return (
    <>
      <ListRow
        icon="account-remove-outline"
        title={t("account.delete.action")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("account.delete.title")}
        message={t("account.delete.message", { email })}
        confirmLabel={t("account.delete.confirm")}
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(false)}
      >
        {missingFileCount > 0 && (
          <Banner
            tone="expired"
            icon="alert-circle-outline"
            message={t("account.delete.missingFiles", {
              count: missingFileCount,
            })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
