import {
  addDays,
  countDays,
  type CalendarDate,
} from "@/common/dates/calendarDate";
import { EXPIRING_DAY_COUNT } from "@/features/documents/domain/status";

import type { ReminderSubject } from "./schedule";

/** iOS holds 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
const DUE_DAY_COUNT = 31;

/** The one notification of a calendar day. */
export interface PlannedNotification {
  date: CalendarDate;
  /** The documents with a reminder on that day, earliest expiry first. */
  documents: { documentId: string; remainingDays: number }[];
  /** Marks the day after which daily reminders stop unless the app is opened. */
  asksToOpenApp: boolean;
}

/** Days are counted from the plan's first date. */
interface Expiry extends Omit<ReminderSubject, "expiryDate"> {
  day: number;
}

/**
 * Gives the available slots to the next 31 days with a daily reminder, then to one request to open
 * the app, then to renewal notices and the first and last days of later expiries, nearest first.
 * `subjects` is sorted by expiry.
 */
export function planNotifications(
  subjects: ReminderSubject[],
  firstDate: CalendarDate,
): PlannedNotification[] {
  const expiries = subjects
    .map(({ documentId, expiryDate, renewalLeadDays }) => ({
      documentId,
      renewalLeadDays,
      day: countDays(firstDate, expiryDate),
    }))
    .filter(({ day }) => day >= 0);

  const dueDays = listDueDays(expiries, DUE_DAY_COUNT + 1);
  const days = new Set(dueDays.slice(0, DUE_DAY_COUNT));
  const openAppDay =
    dueDays.length > DUE_DAY_COUNT ? Math.max(...days) + 1 : null;
  if (openAppDay !== null) days.add(openAppDay);
  for (const day of listMilestoneDays(expiries)) {
    if (days.size === MAX_NOTIFICATION_COUNT) break;
    days.add(day);
  }

  return [...days].sort(compareNumbers).map((day) => ({
    date: addDays(firstDate, day),
    documents: expiries
      .filter((expiry) => hasReminderOn(expiry, day))
      .map((expiry) => ({
        documentId: expiry.documentId,
        remainingDays: expiry.day - day,
      })),
    asksToOpenApp: day === openAppDay,
  }));
}

const compareNumbers = (left: number, right: number) => left - right;

function listDueDays(expiries: Expiry[], maxCount: number): number[] {
  const days: number[] = [];
  for (const expiry of expiries) {
    const firstDay = Math.max(
      expiry.day - EXPIRING_DAY_COUNT,
      (days.at(-1) ?? -1) + 1,
    );
    for (
      let day = firstDay;
      day <= expiry.day && days.length < maxCount;
      day += 1
    )
      days.push(day);
  }
  return days;
}

function listMilestoneDays(expiries: Expiry[]): number[] {
  const days = new Set<number>();
  for (const { day, renewalLeadDays } of expiries) {
    for (const leadDays of [...renewalLeadDays, EXPIRING_DAY_COUNT, 0])
      days.add(day - leadDays);
  }
  return [...days].filter((day) => day >= 0).sort(compareNumbers);
}

function hasReminderOn(expiry: Expiry, day: number): boolean {
  const remainingDays = expiry.day - day;
  if (remainingDays <= EXPIRING_DAY_COUNT) return remainingDays >= 0;
  return expiry.renewalLeadDays.includes(remainingDays);
}
