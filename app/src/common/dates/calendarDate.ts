import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";

dayjs.extend(customParseFormat);

/** A `YYYY-MM-DD` string with no time zone. Two of them compare chronologically with `<`. */
export type CalendarDate = string;

const STORAGE_FORMAT = "YYYY-MM-DD";
export const MIN_DATE: CalendarDate = "0000-01-01";
export const MAX_DATE: CalendarDate = "9999-12-31";
export const DAY_MS = 86_400_000;

/** The date that the phone's calendar shows at `instant`. */
export function toCalendarDate(instant: number | Date): CalendarDate {
  return dayjs(instant).format(STORAGE_FORMAT);
}

export function toLocalTime(date: CalendarDate, hour = 0): Date {
  return dayjs(date).hour(hour).toDate();
}

// Date.parse reads a bare date as UTC midnight, so daylight saving never enters these two.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDays(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Whole calendar months. */
export function countMonths(from: CalendarDate, to: CalendarDate): number {
  return dayjs(to).diff(from, "month");
}

/** Returns null unless `text` is a real date in exactly one of the dayjs `formats`. */
export function parseCalendarDate(
  text: string,
  formats: string[],
): CalendarDate | null {
  const parsed = dayjs(text, formats, true);
  return parsed.isValid() ? parsed.format(STORAGE_FORMAT) : null;
}
