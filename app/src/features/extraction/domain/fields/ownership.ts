import { getBoxesInRange, getOverlap, getRow } from "../layout/neighbors";
import type { Pair } from "../pairing/pair";
import type { Label } from "../text/labels";
import type { Cell, Page } from "../text/page";
import { EARLIER_ISSUE_WORDS, type Subject } from "../vocabulary/documents";

import type { ParsedDocument } from "./parsedDocument";

/** Whether a value belongs to this document, to something that it mentions, or possibly to either. */
type Ownership = "own" | "foreign" | "doubtful";

/** How many characters may separate a noun from a label that refers to it. */
const MAX_REFERENCE_DISTANCE = 48;
const EARLIER_ISSUE_WORD_COUNT = 5;
const MAX_LINE_PITCH = 2.2;
const ENDS_CLAUSE = /[a-z\d)]\. |;| (?:que|a|para|to) [a-z]+r /;

export function getDateOwnership(
  document: ParsedDocument,
  page: Page,
  { label, cell }: Pair,
): Ownership {
  const isOwn = (subject: Subject): boolean =>
    document.ownSubjects.includes(subject);
  if (isAboutEarlierIssue(cell, label)) return "foreign";
  if (label.subject) return isOwn(label.subject) ? "own" : "foreign";

  const antecedent = findAntecedent(cell, label);
  if (antecedent && isOwn(antecedent)) {
    // A permit is an authorization, but can also cite another one, such as an environmental licence.
    const mayBeCited =
      antecedent !== document.ownSubjects[0] &&
      (antecedent === "authorization" || antecedent === "licence");
    return mayBeCited ? "doubtful" : "own";
  }
  if (antecedent && canOwnDate(document, antecedent))
    return label.hasColon ? "doubtful" : "foreign";

  if (cell.section === "examiner" && label.field === "expiryDate")
    return "foreign";
  if (isInForeignSection(document, cell) || cell.section === "holder")
    return "doubtful";
  const neighbor = findSubjectToLeft(page, cell);
  if (neighbor && isOwn(neighbor)) return "own";
  if (neighbor && canOwnDate(document, neighbor)) return "doubtful";
  return followsAccreditation(document, page, cell) ? "doubtful" : "own";
}

/** Whether `cell` is under a heading about another party or another document. */
export function isInForeignSection(
  { ownSubjects }: ParsedDocument,
  { section }: Cell,
): boolean {
  if (section === "cr" || section === "invoice")
    return !ownSubjects.includes(section);
  return section === "thirdParty" || section === "examiner";
}

/** The noun that a label refers to: the CR in "CR nº 1, emitido em ..., válido até ...". */
export function findAntecedent(cell: Cell, label: Label): Subject | undefined {
  let next = label;
  for (let index = cell.labels.indexOf(label) - 1; index >= 0; index--) {
    const previous = cell.labels[index];
    if (!previous) break;
    const gap = cell.folded.slice(previous.end, next.start);
    if (gap.length > MAX_REFERENCE_DISTANCE || ENDS_CLAUSE.test(gap)) break;
    if (previous.subject) return previous.subject;
    if (!["issueDate", "validFrom", "number"].includes(previous.field)) break;
    next = previous;
  }
  return undefined;
}

/** The subject of the nearest label with one in the same row. */
export function findSubjectToLeft(page: Page, cell: Cell): Subject | undefined {
  const neighbors = getRow(page, cell).filter(({ left }) => left < cell.left);
  return neighbors.flatMap(({ labels }) => labels[0]?.subject ?? []).at(-1);
}

/** "Revalidação do registro concedido em ...", "Primeira emissão: ...". */
function isAboutEarlierIssue(
  { words, folded }: Cell,
  { start, hasColon }: Label,
): boolean {
  const preceding = words
    .filter(({ end }) => end <= start)
    .slice(hasColon ? -1 : -EARLIER_ISSUE_WORD_COUNT);
  return preceding.some(
    ({ key, end }) =>
      EARLIER_ISSUE_WORDS.has(key) && !/[.;:] /.test(folded.slice(end, start)),
  );
}

function canOwnDate(document: ParsedDocument, subject: Subject): boolean {
  if (subject === "ordinance") return isAccreditation(document, subject);
  return subject !== "reference" && subject !== "address";
}

/** On a report, an ordinance is the one that accredits the examiner; elsewhere it is a cited law. */
function isAccreditation(
  { kind }: ParsedDocument,
  subject: Subject | undefined,
): boolean {
  return (
    subject === "accreditation" ||
    (subject === "ordinance" && kind === "report")
  );
}

function followsAccreditation(
  document: ParsedDocument,
  page: Page,
  cell: Cell,
): boolean {
  const above = getBoxesInRange(
    page,
    cell.top - MAX_LINE_PITCH * cell.fontSize,
    cell.top - cell.fontSize / 2,
  );
  return above.some(
    (other) =>
      getOverlap(other, cell) > 0 &&
      other.labels.some(({ subject }) => isAccreditation(document, subject)) &&
      !other.labels.some(({ field }) => field === "expiryDate"),
  );
}
