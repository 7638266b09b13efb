import { normalizeText } from "@/common/text";

import { foldText } from "../text/words";
import { PLACEHOLDERS } from "../vocabulary/firearms";

import { findDates } from "./dates";
import { findKnownMake } from "./products";

const MAX_LENGTH = 70;
const NAME_END =
  /[,;](?!\d| ?(?:Inc|Ltd|LLC|Ruger)\b)| [|•·] |\.\s+(?=[A-ZÀ-Ú][a-zà-ú]* [a-zà-ú])/;
const UNKNOWN_LABEL = /\s(?:[A-Za-zÀ-ú.]+ d[eoa] )?[A-Za-zÀ-ú.]+ ?:.*$/i;
const PROSE_WORD = / (?!(?:d[eoa]s?|e|&) [A-ZÀ-Ú]|mm\b)[a-zà-ú]+(?![\w-])/;
const TRAILING_SEPARATOR = /(?:[\s,;:|/(_–—-]|\.{2,}| (?:e|de|do|com|and)$)+$/;
const ABBREVIATION = /\b(?:[A-Z]|ltda|cia|inc|co|ltd|corp)\.$/i;

/** A make or a model. In prose, the name ends at the first lower-case word. */
export function readName(text: string, isProse: boolean): string | null {
  const unwrapped = text
    .replaceAll("\n", " ")
    .replace(/^(?:[\s:=_|"“–—-]|\.(?!\d))+/, "");
  const [clause = ""] = unwrapped.replace(UNKNOWN_LABEL, "").split(NAME_END, 1);
  const hasCapitals = /^[A-ZÀ-Ú\d]/.test(clause);
  if (
    isProse &&
    !hasCapitals &&
    findKnownMake(clause)?.start !== 0 &&
    !/^\S*\d/.test(clause)
  )
    return null;
  const [phrase = ""] = isProse ? clause.split(PROSE_WORD, 1) : [clause];
  const name = trimName(phrase);

  const key = normalizeText(name);
  if (
    key === "" ||
    /^x+$/.test(key) ||
    PLACEHOLDERS.has(key) ||
    name.length > MAX_LENGTH
  )
    return null;
  if (
    key.length === 1 ||
    name.includes(":") ||
    findDates(foldText(name), "dayFirst").length > 0
  )
    return null;
  return name;
}

export function readMake(text: string, isProse: boolean): string | null {
  const name = readName(text, isProse);
  return name && /^[A-Za-zÀ-ú]/.test(name) && !/\d{3}/.test(name) ? name : null;
}

function trimName(phrase: string): string {
  const trimmed = phrase.replace(/["”]/g, "").replace(TRAILING_SEPARATOR, "");
  const name = ABBREVIATION.test(trimmed)
    ? trimmed
    : trimmed.replace(/\.$/, "");
  return name.includes("(") ? name : name.replace(/\).*$/, "");
}
