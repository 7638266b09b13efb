import type { Pair } from "../pairing/pair";
import { isListMarker } from "../text/labels";
import type { Page } from "../text/page";
import { readIdentifier, SINARM_NUMBER } from "../values/identifiers";

import { type Candidate, chooseValue } from "./candidates";
import { findSubjectToLeft, isInForeignSection } from "./ownership";
import type { ParsedDocument } from "./parsedDocument";

const TITLE_RANK = -1;
const BARE_NUMBER_RANK = 10;
/** A number quoted in a sentence may be that of an earlier document of the same kind. */
const IN_SENTENCE_PENALTY = 20;
const EMPTY_LABEL_PENALTY = 0.5;
const SIGMA_RANK = 40;

export function extractNumber(
  document: ParsedDocument,
  registrationNo: string | null,
): string | null {
  const candidates = document.pages.flatMap(({ page, pairs }) =>
    pairs.flatMap((pair) => toCandidate(document, page, pair) ?? []),
  );

  const { title } = document;
  const afterTitle = title && readIdentifier(title.cell.text.slice(title.end));
  if (afterTitle && /\d{3}/.test(afterTitle) && !/^20\d\d$/.test(afterTitle)) {
    candidates.push({ value: afterTitle, rank: BARE_NUMBER_RANK });
  }
  // The Army's CRAF has no number of its own, and goes by the firearm's SIGMA number.
  if (
    document.kind === "craf" &&
    registrationNo &&
    /^[\d.]+$/.test(registrationNo)
  ) {
    candidates.push({ value: registrationNo, rank: SIGMA_RANK });
  }
  return chooseValue(candidates);
}

function toCandidate(
  document: ParsedDocument,
  page: Page,
  pair: Pair,
): Candidate | undefined {
  const { label, cell, text } = pair;
  // On a licence, which lists no firearm, "Registration No." is the licence's own.
  const isLicenceNumber =
    document.kind === "cr" &&
    label.field === "registrationNo" &&
    cell.folded.startsWith("regist", label.start);
  if (label.field !== "number" && !isLicenceNumber) return undefined;
  const rank = getRank(document, page, pair);
  if (rank === undefined) return undefined;

  const value = readIdentifier(text);
  if (!value) {
    const isEmptyField =
      label.hasNumberWord &&
      label.subject &&
      (label.hasColon || label.isStandalone);
    return isEmptyField
      ? { value: null, rank: rank + EMPTY_LABEL_PENALTY }
      : undefined;
  }
  const isMarked = label.hasNumberWord || label.hasColon;
  if (SINARM_NUMBER.test(value) || (!isMarked && !/\d{3}/.test(value)))
    return undefined;
  if (!label.subject && label.isStandalone && value.length < 3)
    return undefined;
  return { value, rank };
}

function getRank(
  document: ParsedDocument,
  page: Page,
  { label, cell }: Pair,
): number | undefined {
  const { title, ownSubjects } = document;
  const subjectIndex = label.subject
    ? ownSubjects.indexOf(label.subject)
    : BARE_NUMBER_RANK;
  if (cell === title?.cell && label.hasNumberWord && label.end > title.end) {
    const isOtherSubject =
      subjectIndex < 0 &&
      label.start >= title.end &&
      label.subject !== "registration";
    if (!isOtherSubject) return TITLE_RANK;
  }
  if (subjectIndex < 0) return undefined;

  const isSpecific = subjectIndex === 0;
  if (!isSpecific && isInForeignSection(document, cell)) return undefined;
  const startsCell = isListMarker(cell.folded.slice(0, label.start));
  if (label.subject)
    return startsCell || label.hasColon
      ? subjectIndex
      : subjectIndex + IN_SENTENCE_PENALTY;
  if (cell.folded.startsWith("sob", label.start)) {
    const previous = cell.labels[cell.labels.indexOf(label) - 1];
    const isRegistered = /registrad[oa](?:\(a\))? (?:[a-z]+ ){0,4}$/.test(
      cell.folded.slice(0, label.start),
    );
    return isRegistered && (!previous || label.start - previous.end > 12)
      ? BARE_NUMBER_RANK + IN_SENTENCE_PENALTY
      : undefined;
  }
  const neighbor = findSubjectToLeft(page, cell);
  const isOwn =
    cell.section !== "holder" &&
    (!neighbor || neighbor === "thirdParty" || ownSubjects.includes(neighbor));
  return startsCell && isOwn ? BARE_NUMBER_RANK : undefined;
}
