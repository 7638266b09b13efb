import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";

export function FilledFieldsBanner({
  count,
  onAccept,
}: {
  count: number;
  onAccept: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Banner
        icon="auto-fix"
        message={t("extraction.filled", { count })}
        action={{ label: t("extraction.accept"), onPress: onAccept }}
      />
    )
  );
}
