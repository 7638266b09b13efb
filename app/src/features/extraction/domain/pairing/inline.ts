import type { Label } from "../text/labels";
import type { Cell } from "../text/page";
import { foldText } from "../text/words";
import { ABBREVIATIONS } from "../vocabulary/grammar";
import { isDateField, isFirearmField } from "../vocabulary/labels";

const MAX_VALUE_LENGTH = 240;
const POSSIBLE_SENTENCE_END = /([A-Za-zÀ-ú]{3,}|\d|\))\.\s+(?=[A-ZÀ-Ú])/g;

/** The text from a label to the next label or the end of the sentence. */
export function getInlineText(cell: Cell, label: Label): string {
  const next = cell.labels.find(
    (other) => other.start > label.start && endsValue(cell, other, label),
  );
  const end = Math.min(
    next?.start ?? Infinity,
    label.valueStart + MAX_VALUE_LENGTH,
  );
  return cutAtSentenceEnd(cell.text.slice(label.valueStart, end)).trim();
}

export function cutAtSentenceEnd(text: string): string {
  for (const { index, 1: lastWord = "" } of text.matchAll(
    POSSIBLE_SENTENCE_END,
  )) {
    if (!ABBREVIATIONS.has(foldText(lastWord)))
      return text.slice(0, index + lastWord.length);
  }
  return text;
}

function endsValue(cell: Cell, next: Label, label: Label): boolean {
  if (next.hasColon || next.isStandalone) return true;
  if (isDateField(label.field)) return endsDateClause(next);
  if (next.field !== "number") return true;
  const opensValue = next.start <= label.valueStart + 1;
  // The "N" of the model "MD1 N" is not the word "number".
  const isFinalLetter = next.start === cell.text.length - 1;
  return next.hasNumberWord && !opensValue && !isFinalLetter;
}

/** A date can be far from its label: "válida para a pistola marca X, conforme a Lei nº 1, até ...". */
function endsDateClause({ field, subject, hasNumberWord }: Label): boolean {
  if (field !== "number") return !isFirearmField(field) && field !== "other";
  return (
    hasNumberWord &&
    subject !== undefined &&
    subject !== "reference" &&
    subject !== "ordinance"
  );
}
