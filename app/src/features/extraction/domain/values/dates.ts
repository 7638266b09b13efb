import type { CalendarDate } from "@/common/dates/calendarDate";

import { MONTH_BY_NAME, NUMBER_BY_NAME } from "../vocabulary/calendar";

/** How to read "03/04/2026". */
export type DateOrder = "dayFirst" | "monthFirst" | "unknown";

export interface DateMatch {
  /** Null where the text has the form of a date but is impossible or ambiguous. */
  date: CalendarDate | null;
  start: number;
  end: number;
}

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;

const MONTH = `(${[...MONTH_BY_NAME.keys()].sort((a, b) => b.length - a.length).join("|")})(?![a-z])\\.?`;
const NUMBER_NAME = `(?:${[...NUMBER_BY_NAME.keys()].join("|")})\\b`;
const SPELLED_NUMBER = `${NUMBER_NAME}(?: e ${NUMBER_NAME})?`;
const DAY = `(\\d{1,2}|${SPELLED_NUMBER})(?:\\.?º|o|st|nd|rd|th)?(?: \\([a-z ]+\\))?`;
/** Two digits that are neither an hour, the day of the next date, nor half of a misread year. */
const SHORT_YEAR = "\\d{2}(?![a-z?!]|:\\d| de [a-z]+ de | dias)";
const YEAR = `(\\d{4}|2\\.\\d{3}|${SHORT_YEAR}|dois mil(?: e ${SPELLED_NUMBER})?)`;
const END = "(?!\\d|[/.]\\d)";

const NUMERIC = `(\\d{1,2})º? ?([/.-]) ?(\\d{1,2}) ?[/.-] ?(\\d{4}|${SHORT_YEAR})${END}`;
const ISO = `(\\d{4})[/.-](\\d{2})[/.-](\\d{2})${END}`;
const DAY_FIRST = `${DAY}(?: dias?| day)?(?: do mes)?(?: ?de | ?de| of | ?[/.-] ?| )?${MONTH}(?:/[a-z]{3})?(?:,? ?d[eo] {0,2}(?:ano de )?| ?[/.,-] ?| )?${YEAR}${END}`;
const MONTH_FIRST = `${MONTH} (\\d{1,2})(?:st|nd|rd|th)?,? ?(\\d{4})${END}`;

const DATE = new RegExp(
  `\\b(?:${NUMERIC}|${ISO}|${DAY_FIRST}|${MONTH_FIRST})`,
  "g",
);
/** A cheap test that spares most text the full expression. */
const MAY_HOLD_DATE = /\d[\do]|dois mil/;
const MISREAD_DATE =
  /\b(?:[\doli] ?[\doli] ?[/.] ?){2}[\doli](?: ?[\doli]){3}\b|\b[0-3] \d(?= de [a-z])|\b2 ?0 ?\d ?\d\b/g;
const INSIDE_NUMBER = /\d[/.]$/;

/** The dates in folded text, from left to right. */
export function findDates(folded: string, order: DateOrder): DateMatch[] {
  if (!MAY_HOLD_DATE.test(folded)) return [];
  return [...repairDigits(folded).matchAll(DATE)]
    .filter(
      ({ index }) =>
        !INSIDE_NUMBER.test(folded.slice(Math.max(index - 2, 0), index)),
    )
    .map((match) => ({
      date: toDate(match, order),
      start: match.index,
      end: match.index + match[0].length,
    }));
}

/** Infers the order of an English document from its format hints and its unambiguous dates. */
export function inferDateOrder(folded: string): DateOrder {
  const dates = [...folded.matchAll(new RegExp(`\\b${NUMERIC}`, "g"))];
  const isDayFirst =
    /dd.mm.[ya]/.test(folded) || dates.some(([, first]) => Number(first) > 12);
  const isMonthFirst =
    /mm.dd.y/.test(folded) ||
    dates.some(([, , , second]) => Number(second) > 12);
  if (isDayFirst === isMonthFirst) return "unknown";
  return isDayFirst ? "dayFirst" : "monthFirst";
}

/** OCR reads 0 as "o" and 1 as "l" or "i", and puts spaces between digits. The text keeps its length. */
export function repairDigits(folded: string): string {
  return folded.replace(MISREAD_DATE, (date) =>
    date
      .replace(/ /g, "")
      .replace(/o/g, "0")
      .replace(/[li]/g, "1")
      .padStart(date.length),
  );
}

function toDate(
  match: RegExpMatchArray,
  order: DateOrder,
): CalendarDate | null {
  // Groups 1, 5 and 8 open NUMERIC, ISO and DAY_FIRST.
  const [first = "", second = "", third = "", fourth = ""] = match
    .slice(1)
    .filter(Boolean);
  if (match[1])
    return toNumericDate(
      Number(first),
      Number(third),
      parseYear(fourth),
      order,
    );
  if (match[5]) return formatDate(Number(first), Number(second), Number(third));
  const [day, month] = match[8] ? [first, second] : [second, first];
  return formatDate(
    parseYear(third),
    MONTH_BY_NAME.get(month) ?? 0,
    parseNumber(day),
  );
}

function toNumericDate(
  first: number,
  second: number,
  year: number,
  order: DateOrder,
): CalendarDate | null {
  const dayFirst = formatDate(year, second, first);
  if (order === "dayFirst") return dayFirst;
  const monthFirst = formatDate(year, first, second);
  if (order === "monthFirst") return monthFirst;
  return dayFirst && monthFirst && dayFirst !== monthFirst
    ? null
    : (dayFirst ?? monthFirst);
}

function parseYear(text: string): number {
  if (text.startsWith("dois mil"))
    return 2000 + parseNumber(text.slice("dois mil".length));
  return Number(text.replace(".", "")) + (text.length === 2 ? 2000 : 0);
}

function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return text
    .split(" ")
    .reduce((sum, name) => sum + (NUMBER_BY_NAME.get(name) ?? 0), 0);
}

/** Uses no local time, so the result is the same in every time zone. */
function formatDate(
  year: number,
  month: number,
  day: number,
): CalendarDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= MIN_YEAR && year <= MAX_YEAR
    ? date.toISOString().slice(0, 10)
    : null;
}
