import { addDays, type CalendarDate } from "@/common/dates/calendarDate";

export const STATUSES = ["valid", "expiring", "expired"] as const;
export type Status = (typeof STATUSES)[number];

/** A document is expiring from this many days before its expiry date. */
export const EXPIRING_DAY_COUNT = 30;

/** Computes the threshold once, so that each document costs two string comparisons. */
export function createStatusRule(
  today: CalendarDate,
): (expiryDate: CalendarDate | null) => Status {
  const lastExpiringDate = addDays(today, EXPIRING_DAY_COUNT);
  return (expiryDate) => {
    if (expiryDate === null || expiryDate > lastExpiringDate) return "valid";
    return expiryDate < today ? "expired" : "expiring";
  };
}

/** Earliest first; no expiry date sorts last. */
export function compareExpiryDates(
  left: CalendarDate | null,
  right: CalendarDate | null,
): number {
  if (left === right) return 0;
  return right === null || (left !== null && left < right) ? -1 : 1;
}
