import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { useToday } from "@/common/hooks/useToday";
import { formatInstant } from "@/common/i18n/formatters";

export function OfflineBanner({
  fetchedAtMs,
}: {
  fetchedAtMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const time = formatInstant(t, fetchedAtMs, useToday());
  return (
    <Banner icon="cloud-off-outline" message={t("club.offline", { time })} />
  );
}
