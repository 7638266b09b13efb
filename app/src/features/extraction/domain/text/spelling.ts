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

import { NUMBER_KEY, type Word } from "./words";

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

/** Repairs the vocabulary words that OCR misspelt, split or joined. */
export function correctWords(words: Word[]): Word[] {
  return joinSplitWords(words).flatMap((word) => {
    if (MISREAD_NUMBER_WORDS.has(word.key))
      return [{ ...word, key: NUMBER_KEY, isCorrected: true }];
    if (
      KNOWN_WORDS.has(word.key) ||
      VALUE_WORDS.has(word.key) ||
      !/[a-z].*[a-z].*[a-z]/.test(word.key)
    )
      return [word];
    const keys = splitJoinedWords(word.key);
    const key = keys?.some(
      (part) => STOP_WORDS.has(part) || NUMBER_WORDS.has(part),
    )
      ? undefined
      : findSimilarWord(word.key);
    if (key) return [{ ...word, key, isCorrected: true }];
    return keys ? toWords(keys, word) : [word];
  });
}

function joinSplitWords(words: Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const previous = joined.at(-1);
    const key = `${previous?.key}${word.key}`;
    const areBothKnown =
      KNOWN_WORDS.has(word.key) && KNOWN_WORDS.has(previous?.key ?? "");
    if (
      previous?.end === word.start - 1 &&
      !areBothKnown &&
      key.length >= MIN_LENGTH_FOR_EDIT &&
      KNOWN_WORDS.has(key)
    ) {
      joined[joined.length - 1] = {
        ...previous,
        key,
        end: word.end,
        isCorrected: true,
      };
    } else {
      joined.push(word);
    }
  }
  return joined;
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
  return keys.flatMap((part) => {
    const start = end;
    end += part.length;
    if (STOP_WORDS.has(part)) return [];
    const key = NUMBER_WORDS.has(part) ? NUMBER_KEY : part;
    return [
      {
        key,
        start,
        end,
        followsBreak: source.followsBreak && start === source.start,
        isCorrected: true,
      },
    ];
  });
}
