import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Chips } from "@/common/components/Chips";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { useCollection } from "@/features/firearms/hooks/useCollection";

import { DocumentList } from "../components/DocumentList";
import { STATUSES } from "../domain/status";

export function DocumentsByStatusScreen({
  navigation,
  route,
}: ScreenProps<"DocumentsByStatus">): ReactNode {
  const { t } = useTranslation();
  const { status } = route.params;
  const active = useCollection().activeDocuments.filter(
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
        group={{ active, archived: [] }}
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
