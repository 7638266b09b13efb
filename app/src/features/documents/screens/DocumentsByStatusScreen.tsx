import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Chips } from "@/common/components/Chips";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";

import { DocumentList } from "../components/DocumentList";
import { selectActive } from "../domain/documentEntry";
import { STATUSES } from "../domain/status";
import { useAllDocuments } from "../hooks/useDocumentEntries";

export function DocumentsByStatusScreen({
  navigation,
  route,
}: ScreenProps<"DocumentsByStatus">): ReactNode {
  const { t } = useTranslation();
  const { status } = route.params;
  const entries = selectActive(useAllDocuments()).filter(
    (entry) => entry.status === status,
  );
  const options = STATUSES.map((value) => ({
    value,
    label: t(`documents.byStatus.${value}.filter`),
  }));
  return (
    <Screen title={t("documents.byStatus.title")}>
      <DocumentList
        showsFirearm
        entries={entries}
        header={
          <Chips
            options={options}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        }
        emptyState={
          <EmptyState
            icon="text-box-check-outline"
            title={t(`documents.byStatus.${status}.emptyTitle`)}
            message={t(`documents.byStatus.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
