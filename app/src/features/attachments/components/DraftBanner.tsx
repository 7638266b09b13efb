import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";

/** Offers the form that was open when Android closed the app behind a picker. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formDraft } = useServices();
  const { abandonedDraft } = useStore(formDraft.store);
  if (!abandonedDraft) return null;

  const resumeDraft = () =>
    navigation.navigate(abandonedDraft.routeName, {
      ...abandonedDraft.routeParams,
      resumesDraft: true,
    });
  return (
    <Banner
      icon="pencil-outline"
      message={t("attachments.draft.message")}
      action={{ label: t("attachments.draft.resume"), onPress: resumeDraft }}
      onDismiss={() => formDraft.clearDraft()}
    />
  );
}
