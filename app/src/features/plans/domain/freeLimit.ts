import type { Firearm } from "@/features/firearms/domain/firearm";

import type { PlanId } from "./plan";

const FREE_FIREARM_COUNT = 1;

export function canAddFirearm(planId: PlanId, firearmCount: number): boolean {
  return planId !== "free" || firearmCount < FREE_FIREARM_COUNT;
}

/** The firearm that the free plan keeps editable: the oldest manual one, else the oldest. */
export function findAllowedFirearm(firearms: Firearm[]): Firearm | undefined {
  const manualFirearms = firearms.filter(({ source }) => source === "manual");
  const candidates = manualFirearms.length > 0 ? manualFirearms : firearms;
  return candidates.reduce<Firearm | undefined>(
    (oldest, firearm) =>
      oldest && isOlder(oldest, firearm) ? oldest : firearm,
    undefined,
  );
}

/** The id breaks a tie, so that every phone allows the same firearm. */
function isOlder(left: Firearm, right: Firearm): boolean {
  return left.createdAt === right.createdAt
    ? left.id < right.id
    : left.createdAt < right.createdAt;
}
