import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";

export function EmptyCollection({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useStore(
    useServices().account.store,
    ({ user }) => user !== null,
  );
  return (
    <EmptyState
      icon="file-certificate-outline"
      title={t("firearms.empty.title")}
      message={t("firearms.empty.message")}
    >
      <Button icon="plus" label={t("firearms.add")} onPress={onAdd} />
      <Button
        variant="text"
        label={t("firearms.empty.restore")}
        onPress={() => navigation.navigate("Restore")}
      />
      {!isSignedIn && (
        <Button
          variant="text"
          label={t("firearms.empty.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
    </EmptyState>
  );
}
