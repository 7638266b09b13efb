import { isFirearmField, type Label } from "../text/labels";
import type { Cell } from "../text/page";

const MAX_VALUE_LENGTH = 240;
const SENTENCE_END = /(?:[a-zà-ú]{5}|\d|\))\.\s+(?=[A-ZÀ-Ú])/;

/** The text from a label to the next label or the end of the sentence. */
export function getInlineText(cell: Cell, labelIndex: number): string {
  const label = cell.labels[labelIndex];
  if (!label) return "";
  const maxEnd = label.valueStart + MAX_VALUE_LENGTH;
  let end = maxEnd;
  for (let index = labelIndex + 1; end === maxEnd; index++) {
    const next = cell.labels[index];
    if (!next || next.start >= maxEnd) break;
    if (endsValue(cell, next, label)) end = next.start;
  }
  return cutAtSentenceEnd(cell.text.slice(label.valueStart, end)).trim();
}

export function cutAtSentenceEnd(text: string): string {
  const match = SENTENCE_END.exec(text);
  return match
    ? text.slice(0, match.index + match[0].trimEnd().length - 1)
    : text;
}

function endsValue(cell: Cell, next: Label, label: Label): boolean {
  if (next.hasColon || next.isStandalone) return true;
  if (label.field === "issueDate" || label.field === "expiryDate") {
    // "Válida para a pistola marca X até ..." and "assinado por X, matrícula 1, em ..." read on.
    if (isFirearmField(next.field) || next.field === "other") return false;
    if (next.field === "number")
      return (
        next.hasNumberWord &&
        next.subject !== undefined &&
        next.subject !== "reference" &&
        next.subject !== "ordinance"
      );
  }
  // The "N" of the model "MD1 N" is not the word "number".
  if (
    next.field === "number" &&
    next.end === cell.text.length &&
    next.end - next.start === 1
  )
    return false;
  return (
    next.field !== "number" ||
    (next.hasNumberWord && next.start > label.valueStart + 1)
  );
}
