import type { Pair } from "../pairing/pair";
import { isListMarker } from "../text/labels";
import type { Page } from "../text/page";
import { NUMBER_KEY } from "../text/words";
import { readIdentifier, SINARM_NUMBER } from "../values/identifiers";

import { type Candidate, chooseValue } from "./candidates";
import {
  findAntecedent,
  findSubjectToLeft,
  isInForeignSection,
} from "./ownership";
import type { ParsedDocument } from "./parsedDocument";

// A label with one of the document's own nouns ranks by that noun's index, from 0.
const TITLE_RANK = -1;
const BARE_NUMBER_RANK = 10;
const SIGMA_RANK = 40;
/** A number quoted in a sentence may be that of an earlier document of the same kind. */
const IN_SENTENCE_PENALTY = 20;
const BARE_NOUN_PENALTY = 0.25;
/** An empty label outranks the next source, but not a number of its own rank. */
const EMPTY_LABEL_PENALTY = 0.5;

const SIGMA_NUMBER = /^[\d.]+$/;
const YEAR = /^20\d\d$/;
const ENDS_WITH_REGISTERED = /registrad[oa](?:\(a\))? (?:[a-z]+ ){0,4}$/;

export function extractNumber(
  document: ParsedDocument,
  registrationNo: string | null,
): string | null {
  const candidates = document.pages.flatMap(({ page, pairs }) =>
    pairs.flatMap(
      (pair) =>
        toCandidate(
          pair,
          getRank(document, page, pair),
          pair.cell === document.title?.cell,
        ) ?? [],
    ),
  );
  const titleNumber = readTitleNumber(document);
  if (titleNumber) candidates.push({ value: titleNumber, rank: TITLE_RANK });
  // The Army's CRAF has no number of its own, and goes by the firearm's SIGMA number.
  if (document.kind === "craf" && SIGMA_NUMBER.test(registrationNo ?? "")) {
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
    const identifier = readIdentifier(cell.text.slice(end)) ?? "";
    return hasThreeDigits(identifier) && !YEAR.test(identifier)
      ? identifier
      : null;
  }
  const label = cell.labels.find(
    (candidate) => candidate.end >= numberWord.end,
  );
  if (
    label?.subject &&
    label.start >= end &&
    !ownSubjects.includes(label.subject)
  )
    return null;
  return readIdentifier(cell.text.slice(numberWord.end));
}

function toCandidate(
  { label, text }: Pair,
  rank: number | undefined,
  isTitle: boolean,
): Candidate | undefined {
  if (rank === undefined) return undefined;
  const { subject, hasNumberWord, hasColon, isStandalone } = label;
  const value = readIdentifier(text);
  if (!value) {
    const isFormField = subject && hasNumberWord && (hasColon || isStandalone);
    return isFormField
      ? { value: null, rank: rank + EMPTY_LABEL_PENALTY }
      : undefined;
  }
  // A short number after a bare noun or under a bare "Nº" counts pages or rows.
  const mayBeCounter = subject ? !hasNumberWord && !hasColon : isStandalone;
  if (SINARM_NUMBER.test(value) || (mayBeCounter && !hasThreeDigits(value)))
    return undefined;
  if (!subject || hasNumberWord || hasColon) return { value, rank };
  // Anything can stand under a title.
  return isTitle && isStandalone && value !== text
    ? undefined
    : { value, rank: rank + BARE_NOUN_PENALTY };
}

/** Undefined unless the label can introduce the document's own number. */
function getRank(
  document: ParsedDocument,
  page: Page,
  pair: Pair,
): number | undefined {
  const { label, cell } = pair;
  if (label.field === "registrationNo") {
    // On a licence, which lists no firearm, "Registration No." is the licence's own.
    return document.kind === "cr" &&
      cell.folded.startsWith("regist", label.start)
      ? BARE_NUMBER_RANK
      : undefined;
  }
  if (label.field !== "number") return undefined;
  if (!label.subject) return getBareNumberRank(document, page, pair);

  const rank = document.ownSubjects.indexOf(label.subject);
  if (rank < 0 || (rank > 0 && isInForeignSection(document, cell)))
    return undefined;
  return startsCell(pair) || label.hasColon ? rank : rank + IN_SENTENCE_PENALTY;
}

/** "Nº" with no noun also numbers houses, laws and members. */
function getBareNumberRank(
  document: ParsedDocument,
  page: Page,
  pair: Pair,
): number | undefined {
  const { label, cell } = pair;
  if (isInForeignSection(document, cell)) return undefined;
  if (ENDS_WITH_REGISTERED.test(cell.folded.slice(0, label.start))) {
    return findAntecedent(cell, label) === "thirdParty"
      ? undefined
      : BARE_NUMBER_RANK + IN_SENTENCE_PENALTY;
  }
  const neighbor = findSubjectToLeft(page, cell);
  // A letterhead with the issuer's name often shares the row.
  const isUnclaimed =
    !neighbor ||
    neighbor === "thirdParty" ||
    document.ownSubjects.includes(neighbor);
  return startsCell(pair) && isUnclaimed && cell.section !== "holder"
    ? BARE_NUMBER_RANK
    : undefined;
}

function startsCell({ cell, label }: Pair): boolean {
  return isListMarker(cell.folded.slice(0, label.start));
}

function hasThreeDigits(identifier: string): boolean {
  return /\d{3}/.test(identifier);
}
