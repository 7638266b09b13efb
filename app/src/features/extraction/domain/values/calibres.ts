import { foldText } from "../text/words";
import { CALIBRE_CLASSES, CALIBRE_WORDS } from "../vocabulary/firearms";

import { readName } from "./names";

const FIGURE =
  /^\.?\d{1,3}(?:[.,]\d{1,3})?(?:[-/]\d{2,3}(?![/\d]))?(?: ?(?:mm)? ?[x×] ?\d{2,3}r?)?(?![\d/]|[.-]\d)/i;
const SUFFIX_WORD = /^ ?([a-z&'+]+)/i;
const CLASS = new RegExp(
  `[ (/-]*(?:de |uso |calibre )*(?:${CALIBRE_CLASSES.join("|")}).*$`,
);
/** A figure that is a calibre even without a label: ".380", "9mm", "7,62x51", "12 GA". */
const SELF_EVIDENT =
  /(?:^|[ ,(])(\.\d{2,3}\b|\d{1,2}(?:[.,]\d{1,2})? ?(?:mm|x\d{2}|ga\b|gauge)|\d{2,3} ?(?:acp|auto|spl|special|mag|lr\b|long rifle|win|s&w))/;

/** The calibre with which `text` starts. In prose, it ends at the first word that no calibre has. */
export function readCalibre(text: string, isProse: boolean): string | null {
  // OCR reads the leading point as a dash or a comma.
  const unwrapped = text
    .replaceAll("\n", " ")
    .replace(/^[\s:_|]*(?:[–—-] |\.{2,} ?)?/, "")
    .replace(/^[-,](?=\d)/, ".");
  const value = unwrapped.slice(0, CLASS.exec(foldText(unwrapped))?.index);
  const figure = FIGURE.exec(value)?.[0];
  if (!figure) return null;

  const designation = figure + readDesignationWords(value.slice(figure.length));
  // A lone digit is more likely a quantity from the next column.
  if (designation.length === 1) return null;
  return isProse ? designation : (readName(value, false) ?? designation);
}

function readDesignationWords(text: string): string {
  const [match = "", word = ""] = SUFFIX_WORD.exec(text) ?? [];
  return CALIBRE_WORDS.has(word.toLowerCase())
    ? match + readDesignationWords(text.slice(match.length))
    : "";
}

/** The offset of the first calibre in `folded` that needs no label, or -1. */
export function findCalibreStart(folded: string): number {
  const match = SELF_EVIDENT.exec(folded);
  return match ? match.index + match[0].length - (match[1]?.length ?? 0) : -1;
}
