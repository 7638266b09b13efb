import {
  addDays,
  type CalendarDate,
  countDays,
} from "@/common/dates/calendarDate";

import type { Pair } from "../pairing/pair";
import type { Cell, Page } from "../text/page";
import { createPhraseIndex, findPhrases } from "../text/phrases";
import { type DateOrder, findDates, inferDateOrder } from "../values/dates";
import {
  findPeriod,
  type Period,
  readEventDate,
  readValidity,
} from "../values/periods";
import { ENGLISH_TERMS } from "../vocabulary/documents";
import { isDateField, ISSUE_RANKS } from "../vocabulary/labels";

import { type Candidate, chooseValue } from "./candidates";
import { findDateline } from "./dateline";
import { getDateOwnership } from "./ownership";
import type { ParsedDocument } from "./parsedDocument";

interface Dates {
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
}

interface DateCandidate extends Candidate {
  field: keyof Dates;
}

/** No document lasts over ten years, so an earlier date is that of an identity card. */
const MAX_VALIDITY_DAYS = 11 * 365;
const DOUBTFUL_PENALTY = 2.5;
/** "Validade do CRAF" outranks a bare "Validade". */
const OWN_NOUN_BONUS = 0.5;
const DATE_AFTER_NUMBER = /^\S*\d,? de (\d.*)/is;
const UNLABELLED_PERIOD_PENALTY = 2;
/** A label without a usable date outranks the next source, but not a date of its own rank. */
const UNUSABLE_VALUE_PENALTY = 0.25;
const ENGLISH_INDEX = createPhraseIndex([[true, ENGLISH_TERMS]]);

export function extractDates(document: ParsedDocument): Dates {
  const order = getDateOrder(document);
  const candidates = document.pages.flatMap(({ page, pairs }) => [
    ...pairs.flatMap((pair) => readPair(document, page, pair, order)),
    ...page.flatMap((cell) => readUnlabelledDates(document, page, cell, order)),
  ]);
  const issueDate = chooseValue(
    candidates.filter(({ field }) => field === "issueDate"),
  );
  const expiryCandidates = candidates.filter(
    ({ field }) => field === "expiryDate",
  );
  const expiryDate =
    issueDate && expiryCandidates.length === 0
      ? findAnniversary(document, issueDate, order)
      : chooseValue(expiryCandidates);
  if (!issueDate || !expiryDate) return { issueDate, expiryDate };
  const dayCount = countDays(issueDate, expiryDate);
  // One of the two was misread, and nothing shows which.
  if (dayCount < 0) return { issueDate: null, expiryDate: null };
  return {
    issueDate: dayCount > MAX_VALIDITY_DAYS ? null : issueDate,
    expiryDate,
  };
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

function readPair(
  document: ParsedDocument,
  page: Page,
  pair: Pair,
  order: DateOrder,
): DateCandidate[] {
  const { field, rank, hasColon, isStandalone } = pair.label;
  if (field === "number") return readDateAfterNumber(document, pair, order);
  if (!isDateField(field) || pair.text === "") return [];
  const isSignature = field === "issueDate" && rank === ISSUE_RANKS.signature;
  const ownership = isSignature
    ? "own"
    : getDateOwnership(document, page, pair);
  if (ownership === "foreign") return [];
  const penalty = ownership === "doubtful" ? DOUBTFUL_PENALTY : 0;

  if (field === "issueDate") {
    const event = readEventDate(pair.text, order);
    return event ? [{ field, value: event.date, rank: rank + penalty }] : [];
  }
  const period = readValidity(pair.text, order);
  if (field === "validFrom") {
    return toCandidates(
      period?.start === undefined ? { start: period?.end } : period,
      penalty,
    );
  }
  const isWeakEvidence = rank + penalty > 0 && pair.cell.section !== "holder";
  if (
    document.expiry === "never" ||
    (document.expiry === "sometimes" && isWeakEvidence)
  )
    return [];
  if (period)
    return toCandidates(
      period,
      rank + penalty - (pair.label.subject ? OWN_NOUN_BONUS : 0),
    );
  return hasColon || isStandalone
    ? [{ field, value: null, rank: rank + penalty + UNUSABLE_VALUE_PENALTY }]
    : [];
}

/** "Autorização nº 12, de 1º de março de 2026". */
function readDateAfterNumber(
  { ownSubjects, title }: ParsedDocument,
  { label, cell, text }: Pair,
  order: DateOrder,
): DateCandidate[] {
  const isOwnNumber = label.subject
    ? label.subject === ownSubjects[0] && label.start === 0
    : cell === title?.cell;
  const dateText = isOwnNumber ? DATE_AFTER_NUMBER.exec(text)?.[1] : undefined;
  const event = dateText && readEventDate(dateText, order);
  return event
    ? [{ field: "issueDate", value: event.date, rank: ISSUE_RANKS.bareDate }]
    : [];
}

/** Where OCR lost the label, a lone date a whole number of years after the issue date is the expiry. */
function findAnniversary(
  { pages, expiry }: ParsedDocument,
  issueDate: CalendarDate,
  order: DateOrder,
): CalendarDate | null {
  if (expiry !== "always") return null;
  const candidates = pages.flatMap(({ page, pairs }) =>
    page.flatMap(({ text, folded, isNoisy }) => {
      const [match] = isNoisy ? findDates(folded, order) : [];
      if (
        !match?.date ||
        match.end - match.start < folded.length ||
        match.date <= issueDate
      )
        return [];
      const isAnniversary = [match.date, addDays(match.date, 1)].some(
        (date) => date.slice(5) === issueDate.slice(5),
      );
      return isAnniversary && !pairs.some((pair) => pair.text === text)
        ? [{ value: match.date, rank: 0 }]
        : [];
    }),
  );
  return chooseValue(candidates);
}

function readUnlabelledDates(
  document: ParsedDocument,
  page: Page,
  cell: Cell,
  order: DateOrder,
): DateCandidate[] {
  const dateline = findDateline(page, cell, order);
  if (dateline)
    return [
      { field: "issueDate", value: dateline.date, rank: ISSUE_RANKS.dateline },
    ];
  // A permit has one period, however it is worded; other documents also have reporting periods.
  const isPermit = document.ownSubjects.includes("permit");
  const isLabelled = cell.labels.some(({ field }) => field === "expiryDate");
  const period =
    isPermit && !isLabelled && cell.section === "main"
      ? findPeriod(cell.folded, order)
      : null;
  return period ? toCandidates(period, UNLABELLED_PERIOD_PENALTY) : [];
}

function toCandidates({ start, end }: Period, rank: number): DateCandidate[] {
  const candidates: DateCandidate[] = [];
  if (start !== undefined)
    candidates.push({
      field: "issueDate",
      value: start,
      rank: ISSUE_RANKS.validFrom + rank,
    });
  if (end !== undefined)
    candidates.push({ field: "expiryDate", value: end, rank });
  return candidates;
}
