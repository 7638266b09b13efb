import type { TFunction } from "i18next";

import type { Habituality } from "../domain/habituality";

/** "6 of 8 sessions", or "6 sessions" where no count is required. */
export function describeProgress(
  t: TFunction,
  { sessions, requiredCount }: Habituality,
): string {
  return requiredCount > 0
    ? t("club.habituality.progress", {
        sessionCount: sessions.length,
        count: requiredCount,
      })
    : t("club.habituality.sessionCount", { count: sessions.length });
}

export function describeStanding(
  t: TFunction,
  { requiredCount, missingCount }: Habituality,
): string {
  if (requiredCount === 0) return t("club.habituality.notRequired");
  return missingCount > 0
    ? t("club.habituality.missing", { count: missingCount })
    : t("club.habituality.reached");
}
