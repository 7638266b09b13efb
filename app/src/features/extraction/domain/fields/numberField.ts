import type { Pair } from "../pairing/pair";
import { isListMarker } from "../text/labels";
import type { Page } from "../text/page";
import { NUMBER_KEY } from "../text/words";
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

  const titleNumber = readTitleNumber(document);
  if (titleNumber) candidates.push({ value: titleNumber, rank: TITLE_RANK });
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

/** The number in "Declaração de Filiação nº 94/2026" or "Guia de Tráfego 1234". */
function readTitleNumber({
  title,
  ownSubjects,
}: ParsedDocument): string | null {
  if (!title) return null;
  const { cell, end } = title;
  const numberWord = cell.words.find(
    ({ key, start }) => key === NUMBER_KEY && start >= end,
  );
  if (!numberWord) {
    const identifier = readIdentifier(cell.text.slice(end));
    return identifier &&
      /\d{3}/.test(identifier) &&
      !/^20\d\d$/.test(identifier)
      ? identifier
      : null;
  }
  const label = cell.labels.find(
    (candidate) => candidate.end >= numberWord.end,
  );
  const isOtherSubject =
    label?.subject &&
    label.start >= end &&
    !ownSubjects.includes(label.subject);
  return isOtherSubject
    ? null
    : readIdentifier(cell.text.slice(numberWord.end));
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
  const { ownSubjects } = document;
  const subjectIndex = label.subject
    ? ownSubjects.indexOf(label.subject)
    : BARE_NUMBER_RANK;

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
