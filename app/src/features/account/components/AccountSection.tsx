import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { ListRow } from "@/common/components/ListRow";
import { Section } from "@/common/components/Section";
import { SyncSummary } from "@/features/sync/components/SyncSummary";

import { DeleteAccountRow } from "./DeleteAccountRow";
import { SignOutRow } from "./SignOutRow";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const { user, expiredEmail } = useStore(account.store);

  if (!user) {
    return (
      <Section title={t("account.title")}>
        <ListRow
          icon={
            expiredEmail ? "account-alert-outline" : "account-circle-outline"
          }
          title={t(expiredEmail ? "account.signInAgain" : "account.signIn")}
          description={t(
            expiredEmail ? "account.expired" : "account.signInHint",
          )}
          onPress={() => navigation.navigate("SignIn")}
        />
      </Section>
    );
  }
  return (
    <Section title={t("account.title")}>
      <ListRow
        icon="account-circle-outline"
        title={t("account.yourAccount")}
        description={user.email}
      />
      <SyncSummary />
      <SignOutRow />
      <DeleteAccountRow email={user.email} />
    </Section>
  );
}
