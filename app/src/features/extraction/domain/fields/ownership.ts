import { getRow } from "../layout/neighbors";
import type { Pair } from "../pairing/pair";
import type { Label } from "../text/labels";
import type { Cell, Page } from "../text/page";
import type { Subject } from "../vocabulary/documents";

/** Whether a value belongs to this document, to something that it mentions, or possibly to either. */
export type Ownership = "own" | "foreign" | "doubtful";

/** How many characters may separate a noun from a label that refers to it. */
const MAX_REFERENCE_DISTANCE = 48;
const ENDS_CLAUSE = /[a-z\d)]\. |;| (?:que|a|para|to) [a-z]+r /;

export function getDateOwnership(
  page: Page,
  { label, cell }: Pair,
  ownSubjects: Subject[],
): Ownership {
  const isOwn = (subject: Subject): boolean => ownSubjects.includes(subject);
  if (label.subject) return isOwn(label.subject) ? "own" : "foreign";

  const antecedent = findAntecedent(cell, label);
  if (antecedent && isOwn(antecedent)) return "own";
  if (antecedent)
    return label.hasColon && antecedent !== "accreditation"
      ? "doubtful"
      : "foreign";

  if (cell.section === "examiner" && label.field === "expiryDate")
    return "foreign";
  if (cell.section !== "main" && cell.section !== "ammunition")
    return "doubtful";
  const neighbor = findSubjectToLeft(page, cell);
  if (neighbor === "accreditation") return "foreign";
  return neighbor && !isOwn(neighbor) && neighbor !== "reference"
    ? "doubtful"
    : "own";
}

/** The noun that a label refers to: the CR in "CR nº 1, emitido em ..., válido até ...". */
export function findAntecedent(cell: Cell, label: Label): Subject | undefined {
  let next = label;
  for (let index = cell.labels.indexOf(label) - 1; index >= 0; index--) {
    const previous = cell.labels[index];
    if (!previous) break;
    const gap = cell.folded.slice(previous.end, next.start);
    if (gap.length > MAX_REFERENCE_DISTANCE || ENDS_CLAUSE.test(gap)) break;
    if (previous.subject === "reference") {
      // "Portaria nº 1, válida até" is an accreditation; a cited law owns no date but its own.
      return /^portaria/.test(cell.folded.slice(previous.start)) &&
        previous.start === 0
        ? "accreditation"
        : undefined;
    }
    if (previous.subject) return previous.subject;
    const isLink =
      previous.field === "issueDate" ||
      previous.field === "validFrom" ||
      previous.field === "number";
    if (!isLink) break;
    next = previous;
  }
  return undefined;
}

function findSubjectToLeft(page: Page, cell: Cell): Subject | undefined {
  const neighbors = getRow(page, cell).filter(({ left }) => left < cell.left);
  const label = neighbors
    .flatMap(({ labels }) => labels)
    .findLast(({ field }) => field !== "issueDate");
  return label?.subject;
}
