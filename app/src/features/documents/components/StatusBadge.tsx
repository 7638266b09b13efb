import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";

import type { Status } from "../domain/status";

const STATUS_ICONS = {
  valid: "check-circle",
  expiring: "clock-alert",
  expired: "alert-circle",
} as const;

export function StatusBadge({
  status,
  isArchived,
}: {
  status: Status;
  isArchived?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (isArchived)
    return (
      <Badge tone="neutral" icon="archive" label={t("documents.archived")} />
    );
  return (
    <Badge
      tone={status}
      icon={STATUS_ICONS[status]}
      label={t(`documents.statuses.${status}`)}
    />
  );
}
