import {
  addDays,
  MAX_DATE,
  type CalendarDate,
} from "@/common/dates/calendarDate";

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

/** Earliest first, and no expiry date last. It sorts only the distinct dates, so it is linear in `items`. */
export function sortByExpiry<Item>(
  items: Item[],
  getExpiryDate: (item: Item) => CalendarDate | null,
): Item[] {
  const itemsByDate = new Map<CalendarDate, Item[]>();
  for (const item of items) {
    const date = getExpiryDate(item) ?? MAX_DATE;
    const group = itemsByDate.get(date);
    if (group) group.push(item);
    else itemsByDate.set(date, [item]);
  }
  return [...itemsByDate.keys()]
    .sort()
    .flatMap((date) => itemsByDate.get(date) ?? []);
}
