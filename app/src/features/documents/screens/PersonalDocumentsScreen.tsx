import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Fab } from "@/common/components/Fab";
import { Screen } from "@/common/components/Screen";
import { useTheme } from "@/common/theme/ThemeContext";
import { InboxButton } from "@/features/inbox/components/InboxButton";

import { DocumentList } from "../components/DocumentList";
import { usePersonalDocuments } from "../hooks/useDocumentEntries";

export function PersonalDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useTheme();
  const documents = usePersonalDocuments();
  const hasDocuments = documents.length > 0;
  const addDocument = () => navigation.navigate("DocumentForm", {});

  const emptyState = (
    <EmptyState
      icon="card-account-details-outline"
      title={t("documents.emptyPersonal.title")}
      message={t("documents.emptyPersonal.message")}
    >
      <Button icon="plus" label={t("documents.add")} onPress={addDocument} />
    </EmptyState>
  );
  return (
    <Screen
      isTab
      title={t(isCompact ? "common.tabs.documents" : "documents.personalTitle")}
      actions={<InboxButton />}
    >
      <DocumentList entries={documents} emptyState={emptyState} />
      {hasDocuments && (
        <Fab showsLabel label={t("documents.add")} onPress={addDocument} />
      )}
    </Screen>
  );
}
