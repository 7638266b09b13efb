import { normalizeText } from "@/common/text";

import { foldText } from "../text/words";
import { PLACEHOLDERS } from "../vocabulary/firearms";

import { findDates } from "./dates";
import { findKnownMake } from "./products";

const MAX_LENGTH = 70;
const LEADING_SEPARATOR = /^(?:[\s:=_|"“–—-]|\.(?!\d))+/;
const PROPER_NAME = /^(?:[A-ZÀ-Ú]|\S*\d)/;
const NAME_END =
  /[,;](?!\d| ?(?:Inc|Ltd|LLC|Ruger)\b)| [|•·] |\.\s+(?=[A-ZÀ-Ú][a-zà-ú]* [a-zà-ú])/;
const UNKNOWN_LABEL = /\s(?:[A-Za-zÀ-ú.]+ d[eoa] )?[A-Za-zÀ-ú.]+ ?:.*$/i;
const PROSE_WORD = / (?!(?:d[eoa]s?|e|&) [A-ZÀ-Ú]|mm\b)[a-zà-ú]+(?![\w-])/;
const TRAILING_SEPARATOR = /(?:[\s,;:|/(_–—-]|\.{2,}| (?:e|de|do|com|and)$)+$/;
const COMPANY_SUFFIX = /\b(?:ltda|eireli)\b/i;
const ABBREVIATION = /\b(?:[A-Z]|ltda|cia|inc|co|ltd|corp)\.$/i;

/** A make or a model. In prose, the name ends at the first lower-case word. */
export function readName(text: string, isProse: boolean): string | null {
  const [clause = ""] = text
    .replaceAll("\n", " ")
    .replace(LEADING_SEPARATOR, "")
    .replace(UNKNOWN_LABEL, "")
    .split(NAME_END, 1);
  if (
    isProse &&
    !PROPER_NAME.test(clause) &&
    findKnownMake(clause)?.start !== 0
  )
    return null;
  const [phrase = ""] = isProse ? clause.split(PROSE_WORD, 1) : [clause];
  const name = trimName(phrase);
  return isPlausibleName(name) ? name : null;
}

export function readMake(text: string, isProse: boolean): string | null {
  const name = readName(text, isProse);
  return name && /^[A-Za-zÀ-ú]/.test(name) && !/\d{3}/.test(name) ? name : null;
}

export function readModel(text: string, isProse: boolean): string | null {
  const name = readName(text, isProse);
  return name && !COMPANY_SUFFIX.test(name) ? name : null;
}

function isPlausibleName(name: string): boolean {
  const key = normalizeText(name);
  const isPlaceholder =
    key.length <= 1 || /^x+$/.test(key) || PLACEHOLDERS.has(key);
  return (
    !isPlaceholder &&
    name.length <= MAX_LENGTH &&
    !name.includes(":") &&
    findDates(foldText(name), "dayFirst").length === 0
  );
}

function trimName(phrase: string): string {
  const trimmed = phrase.replace(/["”]/g, "").replace(TRAILING_SEPARATOR, "");
  const name = ABBREVIATION.test(trimmed)
    ? trimmed
    : trimmed.replace(/\.$/, "");
  return name.includes("(") ? name : name.replace(/\).*$/, "");
}
