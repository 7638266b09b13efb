import { z } from "zod";

import { parseCalendarDate, type CalendarDate } from "./calendarDate";

// Day first in both languages, as Brazilian documents print it. A two-digit year is refused:
// "20/01/20" is as likely an unfinished 2027 as it is 2020.
const INPUT_FORMATS = [
  "DD/MM/YYYY",
  "D/M/YYYY",
  "D/MM/YYYY",
  "DD/M/YYYY",
  "YYYY/MM/DD",
];

export function parseDateInput(text: string): CalendarDate | null {
  const date = parseCalendarDate(
    text.trim().replace(/[-. ]/g, "/"),
    INPUT_FORMATS,
  );
  return date && date >= "1900" && date < "2200" ? date : null;
}

export function toDateInput(date: CalendarDate | null): string {
  return date ? date.split("-").reverse().join("/") : "";
}

/** Inserts the slashes that a numeric keypad lacks. */
export function insertDateSeparators(text: string): string {
  return text
    .replace(/^(\d{2})(\d+)$/, "$1/$2")
    .replace(/^(\d{2}\/\d{2})(\d+)$/, "$1/$2");
}

/** An optional date field: text in, a calendar date or null out. */
export const dateInputSchema = z
  .string()
  .refine((text) => !text.trim() || parseDateInput(text), {
    error: ({ input }) =>
      /^\d\d\/\d\d\/\d{4}$/.test(String(input))
        ? "dateNonexistent"
        : "dateInvalid",
  })
  .transform(parseDateInput);
