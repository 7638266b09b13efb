import {
  addDays,
  countDays,
  type CalendarDate,
} from "@/common/dates/calendarDate";
import type {
  DocumentExpiry,
  DocumentKind,
} from "@/features/documents/domain/document";
import { EXPIRING_DAY_COUNT } from "@/features/documents/domain/status";
import {
  findOwner,
  type Collection,
} from "@/features/firearms/domain/collection";

export const REMINDER_HOUR = 9;

/** A renewal has to be filed 30 days before expiry, the day on which the daily reminders begin. */
const RENEWAL_LEAD_DAYS = [90, 60];
/** No reminder or notice comes earlier than this before an expiry. */
export const MAX_LEAD_DAYS = Math.max(...RENEWAL_LEAD_DAYS, EXPIRING_DAY_COUNT);
const RENEWABLE_KINDS: readonly string[] = [
  "cr",
  "craf",
] satisfies DocumentKind[];

export interface ReminderSubject {
  documentId: string;
  expiryDate: CalendarDate;
  /** Days before expiry on which a renewal notice is due, earliest notice first. */
  renewalLeadDays: number[];
}

export function getRenewalLeadDays(
  kind: string,
  areRenewalNoticesEnabled: boolean,
): number[] {
  return areRenewalNoticesEnabled && RENEWABLE_KINDS.includes(kind)
    ? RENEWAL_LEAD_DAYS
    : [];
}

/** Those of `expiries` that get reminders, in the same order. */
export function listReminderSubjects(
  collection: Collection,
  expiries: DocumentExpiry[],
  areRenewalNoticesEnabled: boolean,
): ReminderSubject[] {
  return expiries
    .filter((expiry) => !findOwner(collection, expiry)?.isLocked)
    .map(({ id, kind, expiryDate }) => ({
      documentId: id,
      expiryDate,
      renewalLeadDays: getRenewalLeadDays(kind, areRenewalNoticesEnabled),
    }));
}

/** One date for each of the 30 days before expiry and for the expiry day, from today on. */
export function listDailyReminderDates(
  expiryDate: CalendarDate,
  today: CalendarDate,
): CalendarDate[] {
  const firstLeadDays = Math.min(
    EXPIRING_DAY_COUNT,
    countDays(today, expiryDate),
  );
  return Array.from({ length: firstLeadDays + 1 }, (_, index) =>
    addDays(expiryDate, index - firstLeadDays),
  );
}

export function listRenewalNoticeDates(
  expiryDate: CalendarDate,
  renewalLeadDays: number[],
  today: CalendarDate,
): CalendarDate[] {
  return renewalLeadDays
    .map((leadDays) => addDays(expiryDate, -leadDays))
    .filter((date) => date >= today);
}

/** The date of the last reminder or renewal notice up to today; null before the first. */
export function findLatestReminderDate(
  { expiryDate, renewalLeadDays }: ReminderSubject,
  today: CalendarDate,
): CalendarDate | null {
  const remainingDays = countDays(today, expiryDate);
  if (remainingDays < 0) return expiryDate;
  if (remainingDays <= EXPIRING_DAY_COUNT) return today;
  const passedLeadDays = renewalLeadDays
    .filter((leadDays) => leadDays >= remainingDays)
    .at(-1);
  return passedLeadDays === undefined
    ? null
    : addDays(expiryDate, -passedLeadDays);
}
