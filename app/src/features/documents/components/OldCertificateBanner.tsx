import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import type { CalendarDate } from "@/common/dates/calendarDate";

import { needsExpiryConfirmation } from "../domain/validity";

export function OldCertificateBanner({
  kind,
  issueDate,
}: {
  kind: string;
  issueDate: CalendarDate | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    needsExpiryConfirmation(kind, issueDate) && (
      <Banner
        tone="expiring"
        icon="alert-outline"
        message={t("documents.confirmOldCertificate")}
      />
    )
  );
}
