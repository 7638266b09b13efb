import type { CalendarDate } from "@/common/dates/calendarDate";

import { foldText } from "../text/words";
import {
  DATE_FILLERS,
  NO_EXPIRY_WORDS,
  PERIOD_END_MARKERS,
  PERIOD_SEPARATORS,
  PERIOD_START_MARKERS,
} from "../vocabulary/calendar";

import {
  type DateMatch,
  type DateOrder,
  findDates,
  repairDigits,
} from "./dates";

/** A bound is undefined where the text does not give it, and null where it gives no usable date. */
export interface Period {
  start?: CalendarDate | null;
  end?: CalendarDate | null;
}

const TIME = "(?:,? (?:as |at |- )?\\d{1,2}[:h]\\d{2}(?::\\d{2})?h?)";
const ARTICLE = "(?: ?(?:o dia|a data de|dia|the))?";
const FILLERS_ONLY = new RegExp(`^(?:\\W|(?:${DATE_FILLERS.join("|")})\\b)*$`);
const ENDS_WITH_END_MARKER = new RegExp(
  `\\b(?:${PERIOD_END_MARKERS.join("|")})${ARTICLE}\\W*$`,
);
const ENDS_WITH_START_MARKER = new RegExp(
  `\\b(?:${PERIOD_START_MARKERS.join("|")})${ARTICLE}\\W*$`,
);
const SEPARATOR = new RegExp(
  `^${TIME}?,? ?(?:${PERIOD_SEPARATORS.join("|")})?${ARTICLE}:? *$`,
);
const NO_EXPIRY = new RegExp(
  `^\\W*(?:por )?(?:prazo |tempo )?(?:${NO_EXPIRY_WORDS.join("|")})`,
);
const ENDS_WITH_PREPOSITION =
  /(?:\b(?:em|aos|on|no dia|na data de|data:)|^\W*(?:em )?[a-z '.]+(?:[/-] ?[a-z]{2})?,) *$/;
/** A period whose start omits the year: "de 20 de fevereiro a", "20/02 a". */
const PARTIAL_START = /\b\d{1,2}º?(?: de [a-z]+|\/\d{2})? a $/;
const DURATION_BEFORE_DATE =
  /^\W*\d+ (?:\([a-z ]+\) )?(?:dias|meses|anos?|days|months|years?) ?[(-] ?$/;

/** Reads what follows an expiry label: a date, a period, or a statement that there is no expiry. */
export function readValidity(text: string, order: DateOrder): Period | null {
  const folded = foldDateText(text);
  if (NO_EXPIRY.test(folded)) return { end: null };
  const [first, second] = findDates(folded, order);
  if (!first) return null;

  const prefix = folded.slice(0, first.start);
  if (second) {
    const gap = folded.slice(first.end, second.start);
    if (SEPARATOR.test(gap) && !/\b(?:lei|decreto|portaria)\b/.test(prefix))
      return { start: first.date, end: second.date };
    if (ENDS_WITH_END_MARKER.test(gap) && !FILLERS_ONLY.test(prefix))
      return { end: second.date };
  }
  if (
    ENDS_WITH_START_MARKER.test(prefix) ||
    isOpenPeriod(prefix, folded.slice(first.end))
  ) {
    return { start: first.date };
  }
  const isEnd =
    FILLERS_ONLY.test(prefix) ||
    PARTIAL_START.test(prefix) ||
    ENDS_WITH_END_MARKER.test(prefix) ||
    DURATION_BEFORE_DATE.test(prefix);
  return isEnd ? { end: first.date } : null;
}

/** Reads the date after a label such as "Emissão:" or "Emitido por ..., em". */
export function readEventDate(
  text: string,
  order: DateOrder,
): DateMatch | null {
  const folded = foldDateText(text);
  const [first] = findDates(folded, order);
  if (!first) return null;
  const prefix = folded.slice(0, first.start);
  return FILLERS_ONLY.test(prefix) || ENDS_WITH_PREPOSITION.test(prefix)
    ? first
    : null;
}

/** A period whose end is missing or illegible: its only date must not be taken for the expiry. */
function isOpenPeriod(prefix: string, suffix: string): boolean {
  if (ENDS_WITH_END_MARKER.test(prefix)) return false;
  if (/^\W*de:? *$/.test(prefix)) return true;
  return /^ ?(?:a|ate|to|until)(?: ?$| \S*\d| indeterm)|^ ?- ?\d+\/\d/.test(
    suffix,
  );
}

/** Where a date is expected, "1710312028" is "17/03/2028" with its slashes misread. */
function foldDateText(text: string): string {
  return repairDigits(
    foldText(text).replace(
      /^(\W*\d\d)[/1il|](\d\d)[/1il|](20\d\d)\b/,
      "$1/$2/$3",
    ),
  );
}

/** The first period with both of its dates in running text: "... de 01/02/2026 a 01/03/2026". */
export function findPeriod(folded: string, order: DateOrder): Period | null {
  const dates = findDates(folded, order);
  for (const [index, { date, end }] of dates.entries()) {
    const next = dates[index + 1];
    if (next && /^ (?:a|ate|to|until) $/.test(folded.slice(end, next.start)))
      return { start: date, end: next.date };
  }
  return null;
}
