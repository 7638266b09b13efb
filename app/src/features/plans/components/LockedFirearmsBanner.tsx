import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getFirearmName } from "@/features/firearms/domain/firearmText";
import { useCollection } from "@/features/firearms/hooks/useCollection";

import { ReadOnlyBanner } from "./ReadOnlyBanner";

const MAX_NAME_COUNT = 3;

/** Names the firearms that get no reminders on the free plan. */
export function LockedFirearmsBanner(): ReactNode {
  const { t } = useTranslation();
  const lockedEntries = useCollection().firearms.filter(
    ({ isLocked }) => isLocked,
  );
  if (lockedEntries.length === 0) return null;

  const names = lockedEntries
    .slice(0, MAX_NAME_COUNT)
    .map(({ firearm }) => getFirearmName(t, firearm))
    .join(", ");
  const otherCount = lockedEntries.length - MAX_NAME_COUNT;
  return (
    <ReadOnlyBanner
      message={
        otherCount > 0
          ? t("plans.noRemindersForMany", { names, count: otherCount })
          : t("plans.noRemindersFor", { names })
      }
    />
  );
}
