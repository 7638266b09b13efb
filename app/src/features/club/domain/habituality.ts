import dayjs from "dayjs";

import {
  addDays,
  toCalendarDate,
  type CalendarDate,
} from "@/common/dates/calendarDate";

import type { Entity, PracticeSession } from "./feed";

const WINDOW_MONTH_COUNT = 12;

export interface MonthCount {
  /** The first day of the month. */
  month: CalendarDate;
  sessionCount: number;
}

export interface Habituality {
  /** The sessions of the last 12 months, newest first. */
  sessions: PracticeSession[];
  requiredCount: number;
  missingCount: number;
  /** The first day with too few sessions if none is added. Null when the count is short already or none is required. */
  shortfallDate: CalendarDate | null;
  /** Oldest first. There are usually 13, because the window starts and ends inside a month. */
  months: MonthCount[];
}

function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(monthCount, "month").toDate());
}

const getMonthStart = (date: CalendarDate) => `${date.slice(0, 7)}-01`;

/** The earliest date that counts on `today`. The staff console uses the same rule. */
function getWindowStart(today: CalendarDate): CalendarDate {
  return addDays(addMonths(today, -WINDOW_MONTH_COUNT), 1);
}

/** The last day on which a session held on `date` counts. */
export function getLastCountedDate(date: CalendarDate): CalendarDate {
  const anniversary = addMonths(date, WINDOW_MONTH_COUNT);
  // The anniversary of 29 February is 28 February, when it still counts.
  return getWindowStart(anniversary) <= date
    ? anniversary
    : addDays(anniversary, -1);
}

function countByMonth(
  sessions: PracticeSession[],
  today: CalendarDate,
): MonthCount[] {
  const months: MonthCount[] = [];
  let month = getMonthStart(getWindowStart(today));
  while (month <= today) {
    const sessionCount = sessions.filter(
      ({ date }) => getMonthStart(date) === month,
    ).length;
    months.push({ month, sessionCount });
    month = addMonths(month, 1);
  }
  return months;
}

export function computeHabituality(
  entity: Entity,
  allSessions: PracticeSession[],
  today: CalendarDate,
): Habituality {
  const windowStart = getWindowStart(today);
  const sessions = allSessions
    .filter(
      ({ entityId, date }) =>
        entityId === entity.id && windowStart <= date && date <= today,
    )
    .sort((left, right) => right.date.localeCompare(left.date));
  const requiredCount = entity.requiredSessionCount;
  const oldestRequiredSession = sessions[requiredCount - 1];
  return {
    sessions,
    requiredCount,
    missingCount: Math.max(0, requiredCount - sessions.length),
    shortfallDate: oldestRequiredSession
      ? addDays(getLastCountedDate(oldestRequiredSession.date), 1)
      : null,
    months: countByMonth(sessions, today),
  };
}
