import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";

/** Explains a firearm that is past the free plan's limit. */
export function ReadOnlyBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="expiring"
      icon="lock-outline"
      message={message ?? t("plans.readOnly")}
      action={{
        label: t("plans.seePlans"),
        onPress: () => navigation.navigate("Plans"),
      }}
    />
  );
}
