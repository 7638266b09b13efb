import { type CalendarDate, countDays } from "@/common/dates/calendarDate";

import { getBoxesInRange } from "../layout/neighbors";
import type { Pair } from "../pairing/pair";
import type { Cell, Page } from "../text/page";
import { createPhraseIndex, findPhrases } from "../text/phrases";
import { type DateOrder, findDates, inferDateOrder } from "../values/dates";
import { readEventDate, readValidity } from "../values/periods";
import { ENGLISH_TERMS } from "../vocabulary/documents";
import { ISSUE_RANKS } from "../vocabulary/labels";

import { type Candidate, chooseValue } from "./candidates";
import { getDateOwnership } from "./ownership";
import type { ParsedDocument } from "./parsedDocument";

interface Dates {
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
}

interface DateCandidates {
  issue: Candidate[];
  expiry: Candidate[];
}

/** No document lasts over ten years, so an earlier date is that of an identity card. */
const MAX_VALIDITY_DAYS = 11 * 365;
const DOUBTFUL_PENALTY = 1.5;
/** An empty label outranks the next source, but not a filled label of its own rank. */
const EMPTY_LABEL_PENALTY = 0.25;
const ENGLISH_INDEX = createPhraseIndex([[true, ENGLISH_TERMS]]);
const PLACE =
  /(?:^|\n|\. )(?:Local e data:? )?[A-ZÀ-Ú][A-Za-zÀ-ú'. -]{2,40}(?:(?: ?[/|,–-] ?| \()[A-Z]{2}\)?[,.]?|,| [–-])(?: em| aos?| on)?\s?$/i;
const AFTER_DATELINE = /^(?:\.? ?$|\.\s|\n)/;

export function extractDates(document: ParsedDocument): Dates {
  const order = getDateOrder(document);
  const candidates: DateCandidates = { issue: [], expiry: [] };
  for (const { page, pairs } of document.pages) {
    for (const pair of pairs) addPair(candidates, document, page, pair, order);
    for (const cell of page) addDateline(candidates, page, cell, order);
  }
  const issueDate = chooseValue(candidates.issue);
  const expiryDate = chooseValue(candidates.expiry);
  // One of the two was misread, and nothing shows which.
  if (issueDate && expiryDate && expiryDate < issueDate)
    return { issueDate: null, expiryDate: null };
  const isTooOld =
    issueDate &&
    expiryDate &&
    countDays(issueDate, expiryDate) > MAX_VALIDITY_DAYS;
  return { issueDate: isTooOld ? null : issueDate, expiryDate };
}

/** Day first, unless every date label is in English. */
function getDateOrder({ pages }: ParsedDocument): DateOrder {
  const cells = pages.flatMap(({ page }) => page);
  const isEnglish = cells.some(
    ({ words }) => findPhrases(words, ENGLISH_INDEX).length > 0,
  );
  if (!isEnglish) return "dayFirst";
  const text = cells.map(({ folded }) => folded).join("\n");
  return /validade|emissao|expedicao/.test(text)
    ? "dayFirst"
    : inferDateOrder(text);
}

function addPair(
  candidates: DateCandidates,
  document: ParsedDocument,
  page: Page,
  pair: Pair,
  order: DateOrder,
): void {
  const { field, rank, hasColon, isStandalone } = pair.label;
  if (field !== "issueDate" && field !== "expiryDate" && field !== "validFrom")
    return;
  const isSignature = field === "issueDate" && rank === ISSUE_RANKS.signature;
  const ownership = isSignature
    ? "own"
    : getDateOwnership(document, page, pair);
  // Reports and declarations often have no expiry, so a doubtful one is probably someone else's.
  const mayLackExpiry = document.kind === "report" || document.kind === "other";
  if (
    ownership === "foreign" ||
    (ownership === "doubtful" &&
      field === "expiryDate" &&
      mayLackExpiry &&
      pair.cell.section !== "holder")
  )
    return;
  const penalty = ownership === "doubtful" ? DOUBTFUL_PENALTY : 0;

  const period =
    field === "issueDate"
      ? readEventDate(pair.text, order)
      : readValidity(pair.text, order);
  if (field === "issueDate") {
    if (period)
      candidates.issue.push({
        value: period.start ?? null,
        rank: rank + 2 * penalty,
      });
    return;
  }
  const start =
    field === "validFrom" ? (period?.start ?? period?.end) : period?.start;
  const end =
    field === "validFrom" && period?.start === undefined
      ? undefined
      : period?.end;
  if (start !== undefined)
    candidates.issue.push({
      value: start,
      rank: ISSUE_RANKS.validFrom + penalty,
    });
  if (end !== undefined) {
    candidates.expiry.push({ value: end, rank: rank + penalty });
  } else if (
    field === "expiryDate" &&
    !period &&
    pair.text !== "" &&
    (hasColon || isStandalone)
  ) {
    candidates.expiry.push({
      value: null,
      rank: rank + penalty + EMPTY_LABEL_PENALTY,
    });
  }
}

/** The "place, date" line above a signature. */
function addDateline(
  candidates: DateCandidates,
  page: Page,
  cell: Cell,
  order: DateOrder,
): void {
  if (!/[,/–-].*\d\d|dois mil|\d de /.test(cell.text)) return;
  const match = findDates(cell.folded, order).at(-1);
  if (!match || !AFTER_DATELINE.test(cell.text.slice(match.end))) return;

  const prefixStart = Math.max(match.start - 60, 0);
  const place = PLACE.exec(cell.text.slice(prefixStart, match.start));
  if (place && (place.index > 0 || prefixStart === 0)) {
    const placeStart = prefixStart + place.index;
    const hasLabel = cell.labels.some(
      ({ start, field }) =>
        start >= placeStart && field !== "issueDate" && field !== "number",
    );
    const citesDocument = cell.labels.some(
      ({ start, subject }) => start >= placeStart && subject,
    );
    if (!hasLabel && !citesDocument && !isBirthplace(page, cell))
      candidates.issue.push({ value: match.date, rank: ISSUE_RANKS.dateline });
  }
}

function isBirthplace(page: Page, cell: Cell): boolean {
  const nearby = getBoxesInRange(
    page,
    cell.top - 2.5 * cell.fontSize,
    cell.top + cell.fontSize / 2,
  );
  return nearby.some(
    ({ folded, left }) =>
      left < cell.right && /(?:nascimento|birth):?$/.test(folded),
  );
}
