import { findTerms, type Term } from "./terms";
import type { Word } from "./words";

/** A term that is set like a label. */
export interface Label extends Term {
  rank: number;
  /** Where an inline value would start: after any hint in parentheses, and the colon. */
  valueStart: number;
  hasColon: boolean;
  /** Whether its cell holds nothing but labels. */
  isStandalone: boolean;
}

const MAX_TAIL_LENGTH = 80;
/** Punctuation, then a hint such as "(dd/mm/aaaa)", then leader dots and a colon. */
const TAIL = /^[.)?*"”'’º]*(?: ?\([a-z /.-]+\))?([ ._]*(?::|;(?= |$)))?/;
const MAX_LIST_MARKER_LENGTH = 9;
const LIST_MARKER =
  /^\W*(?:(?:\d{1,2}(?:\.\d{1,2})*[a-z]?|[ivx]{1,4}|[a-z])(?: ?[.)-]+ ?| ))?$/;
/** What is left of "Data de" when OCR loses or misreads a letter. */
const MISREAD_PREFIX = /^[a-z]{1,2}ta d[eao] $/;
const ENDS_WITH_PREPOSITION = /(?:^| )(?:d[eoa]s?|of) $/;
const STARTS_WITH_DATE = /^ \d\d?[/.]\d\d?[/.]\d/;
/** A shorter word is too often one edit away from a label by chance. */
const MIN_DISTINCTIVE_LENGTH = 7;

/** Whether `text` is empty apart from a bullet or an item number. */
export function isListMarker(text: string): boolean {
  return text.length <= MAX_LIST_MARKER_LENGTH && LIST_MARKER.test(text);
}

export function findLabels(folded: string, words: Word[]): Label[] {
  const labels = findTerms(folded, words).map((term) => toLabel(term, folded));
  if (holdsOnlyLabels(folded, labels))
    return labels.map((label) => ({ ...label, isStandalone: true }));
  return labels.filter((label) => isCredible(label, folded));
}

function toLabel(term: Term, folded: string): Label {
  const [tail = "", colon] =
    TAIL.exec(folded.slice(term.end, term.end + MAX_TAIL_LENGTH)) ?? [];
  return {
    ...term,
    rank: term.rank ?? 0,
    valueStart: term.end + tail.length,
    hasColon: colon !== undefined,
    isStandalone: false,
  };
}

function holdsOnlyLabels(folded: string, labels: Label[]): boolean {
  const prefix = folded.slice(0, labels[0]?.start);
  return (
    (isListMarker(prefix) || MISREAD_PREFIX.test(prefix)) &&
    labels.every(
      ({ valueStart }, index) =>
        !/[a-z0-9]/.test(folded.slice(valueStart, labels[index + 1]?.start)),
    )
  );
}

/** Among other text, an ambiguous or misspelt term needs punctuation or position to be a label. */
function isCredible(label: Label, folded: string): boolean {
  const { start, end, hasColon } = label;
  if (label.isAmbiguous) {
    // After a preposition, it only completes an unknown label: "Condição da arma:".
    if (hasColon) return !ENDS_WITH_PREPOSITION.test(folded.slice(0, start));
    return start === 0 && STARTS_WITH_DATE.test(folded.slice(label.valueStart));
  }
  return (
    !label.isMisspelt ||
    hasColon ||
    (start === 0 && end >= MIN_DISTINCTIVE_LENGTH)
  );
}
