import { MONTH_BY_NAME } from "../vocabulary/calendar";
import { SUBJECT_NOUNS, TITLES } from "../vocabulary/documents";
import { MAKES, PRODUCT_NOUNS } from "../vocabulary/firearms";
import {
  LOOKALIKE_WORDS,
  MISREAD_NUMBER_WORDS,
  NUMBER_WORDS,
  STOP_WORDS,
} from "../vocabulary/grammar";
import { LABELS } from "../vocabulary/labels";
import { SECTION_HEADINGS } from "../vocabulary/sections";

import { NUMBER_KEY, removeStopWords, splitAllWords, type Word } from "./words";

const MIN_LENGTH_FOR_EDIT = 5;
const MAX_JOINED_LENGTH = 60;

const KNOWN_WORDS = new Set(
  [
    ...[...LABELS, ...TITLES].flatMap(({ phrases }) => phrases),
    ...[SUBJECT_NOUNS, PRODUCT_NOUNS, SECTION_HEADINGS].flatMap((record) =>
      Object.values(record).flat(),
    ),
    ...LOOKALIKE_WORDS,
    ...STOP_WORDS,
    ...NUMBER_WORDS,
  ]
    .join(" ")
    .split(" "),
);

const KNOWN_PREFIXES = new Set(
  [...KNOWN_WORDS].flatMap((word) =>
    [...word].map((_letter, length) => word.slice(0, length)),
  ),
);

/** Words of values, which are never corrected: "March" is one edit away from "marca". */
const VALUE_WORDS = new Set([
  ...MONTH_BY_NAME.keys(),
  ...MAKES.join(" ").split(" "),
]);

const MISREAD_CHARACTERS: Record<string, string> = {
  l: "i",
  1: "i",
  0: "o",
  5: "s",
  8: "b",
  6: "g",
  4: "a",
  3: "e",
  rn: "m",
};

let wordsByVariant: Map<string, string[]> | undefined;

/** The words of `text`, with vocabulary words repaired: split ones, and in noisy text misspelt or joined ones. */
export function readWords(
  text: string,
  folded: string,
  isNoisy: boolean,
): Word[] {
  const printed = splitAllWords(text, folded);
  const words =
    isNoisy || text.length <= MAX_JOINED_LENGTH * 2
      ? joinSplitWords(printed, folded)
      : printed;
  return removeStopWords(isNoisy ? words.flatMap(correctWord) : words);
}

function correctWord(word: Word): Word[] {
  if (MISREAD_NUMBER_WORDS.has(word.key))
    return [{ ...word, key: NUMBER_KEY, isCorrected: true }];
  if (
    KNOWN_WORDS.has(word.key) ||
    VALUE_WORDS.has(word.key) ||
    !/[a-z].*[a-z].*[a-z]/.test(word.key)
  )
    return [word];
  const keys = splitJoinedWords(word.key);
  const isPhrase = keys?.some(
    (part) => STOP_WORDS.has(part) || NUMBER_WORDS.has(part),
  );
  const key = isPhrase ? undefined : findSimilarWord(word.key);
  if (key) return [{ ...word, key, isCorrected: true }];
  return keys ? toWords(keys, word) : [word];
}

/** Both OCR and pdf.js take the gaps in letter-spaced type for spaces: "CERTIFIC ADO". */
function joinSplitWords(words: Word[], folded: string): Word[] {
  const joined: Word[] = [];
  let lastIndex = -1;
  words.forEach((word, index) => {
    if (index <= lastIndex) return;
    lastIndex = findLastPiece(words, index, folded);
    const end = words[lastIndex]?.end ?? word.end;
    const key =
      lastIndex === index
        ? word.key
        : folded.slice(word.start, end).replaceAll(" ", "");
    joined.push(lastIndex === index ? word : { ...word, key, end });
  });
  return joined;
}

/** The end of the longest run of pieces from `firstIndex` that spells a known word. */
function findLastPiece(
  words: Word[],
  firstIndex: number,
  folded: string,
): number {
  let lastIndex = firstIndex;
  let spelling = "";
  let hasFragment = false;
  for (let index = firstIndex; ; index++) {
    const word = words[index];
    if (
      !word ||
      (spelling &&
        (!KNOWN_PREFIXES.has(spelling) ||
          folded.slice(words[index - 1]?.end, word.start) !== " "))
    )
      return lastIndex;
    const piece = folded.slice(word.start, word.end);
    spelling += piece;
    hasFragment ||= piece.length === 1 || !KNOWN_WORDS.has(piece);
    if (
      hasFragment &&
      KNOWN_WORDS.has(spelling) &&
      (spelling.length > 3 || STOP_WORDS.has(spelling))
    )
      lastIndex = index;
  }
}

/** The only known word that looks the same as `key`, or else the only one within one edit. */
function findSimilarWord(key: string): string | undefined {
  const index = (wordsByVariant ??= indexVariants());
  const shape = toShape(key);
  const candidates = new Set(
    getVariants(shape).flatMap((variant) => index.get(variant) ?? []),
  );
  const sameShape = [...candidates].find(
    (candidate) => toShape(candidate) === shape,
  );
  if (sameShape) return sameShape;
  const closest = [...candidates].filter(
    (candidate) => !LOOKALIKE_WORDS.includes(candidate),
  );
  const sameLength = closest.filter(
    (candidate) => candidate.length === key.length,
  );
  const matches = sameLength.length > 0 ? sameLength : closest;
  return matches.length === 1 ? matches[0] : undefined;
}

function indexVariants(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const word of KNOWN_WORDS) {
    for (const variant of getVariants(toShape(word))) {
      index.set(variant, [...(index.get(variant) ?? []), word]);
    }
  }
  return index;
}

/** Gives one spelling to the characters that OCR confuses. */
function toShape(key: string): string {
  return key.replace(
    /rn|[l1058643]/g,
    (match) => MISREAD_CHARACTERS[match] ?? match,
  );
}

/** Two words share a variant when one substitution, insertion or deletion separates them. */
function getVariants(shape: string): string[] {
  const variants = [shape];
  if (shape.length < MIN_LENGTH_FOR_EDIT) return variants;
  for (let index = 0; index < shape.length; index++) {
    variants.push(`${shape.slice(0, index)}?${shape.slice(index + 1)}`);
    if (shape.length > MIN_LENGTH_FOR_EDIT)
      variants.push(`${shape.slice(0, index)}?${shape.slice(index)}`);
  }
  if (shape.length > MIN_LENGTH_FOR_EDIT) variants.push(`${shape}?`);
  return variants;
}

/** Splits "datadevalidade" into the fewest known words, if it consists of nothing else. */
function splitJoinedWords(key: string): string[] | undefined {
  if (key.length > MAX_JOINED_LENGTH) return undefined;
  const splits: (string[] | undefined)[] = [[]];
  for (let start = 0; start < key.length; start++) {
    const prefix = splits[start];
    for (let end = start + 2; prefix && end <= key.length; end++) {
      const part = key.slice(start, end);
      if (
        KNOWN_WORDS.has(part) &&
        prefix.length + 1 < (splits[end]?.length ?? Infinity)
      ) {
        splits[end] = [...prefix, part];
      }
    }
  }
  return splits[key.length];
}

function toWords(keys: string[], source: Word): Word[] {
  let end = source.start;
  return keys.map((part) => {
    const start = end;
    end += part.length;

    const key = NUMBER_WORDS.has(part) ? NUMBER_KEY : part;
    return {
      key,
      start,
      end,
      followsBreak: source.followsBreak && start === source.start,
      isCorrected: true,
    };
  });
}
