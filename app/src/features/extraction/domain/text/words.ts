import { NUMBER_WORDS, STOP_WORDS } from "../vocabulary/grammar";

export interface Word {
  /** The folded spelling by which phrases are matched. */
  key: string;
  start: number;
  end: number;
  /** No phrase spans the punctuation before this word. */
  followsBreak: boolean;
  isCorrected: boolean;
}

export const NUMBER_KEY = "#";

const SPECIAL_FOLDS: Record<string, string> = {
  º: "º",
  "°": "º",
  ª: "º",
  "®": "º",
  "˚": "º",
  "–": "-",
  "—": "-",
  "‑": "-",
  "−": "-",
};

/**
 * In order: "n.º"; a label joined to its digits; an identifier such as "gt-2026", whose prefix is
 * not a label; any other word; a break.
 */
const TOKEN =
  /n\. ?[ºo](?![a-z])|[a-z]{5,}(?=\d\d)|(?:[a-z]{1,4}[-/])+[a-z]{0,3}\d[a-z\d]*|\d+(?:[-/][a-z\d]+)+|[a-z0-9]+º?|[#:,;]/g;

/** Lower case without accents, character for character, so offsets stay valid in the original. */
export function foldText(text: string): string {
  return text.replace(/[^ -~]/g, foldCharacter).toLowerCase();
}

/** The words of `text`, without stop words. `folded` is `foldText(text)`. */
export function splitWords(text: string, folded: string): Word[] {
  return removeStopWords(splitAllWords(text, folded));
}

export function removeStopWords(words: Word[]): Word[] {
  const kept: Word[] = [];
  let followsBreak = false;
  for (const word of words) {
    followsBreak ||= word.followsBreak;
    if (STOP_WORDS.has(word.key)) continue;
    kept.push(followsBreak ? { ...word, followsBreak } : word);
    followsBreak = false;
  }
  return kept;
}

export function splitAllWords(text: string, folded: string): Word[] {
  const words: Word[] = [];
  let followsBreak = false;
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(folded); match; match = TOKEN.exec(folded)) {
    const token = match[0];
    if (token === ":" || token === "," || token === ";") {
      followsBreak = true;
    } else {
      const start = match.index;
      const key = isNumberWord(token, text, start) ? NUMBER_KEY : token;
      words.push({
        key,
        start,
        end: start + token.length,
        followsBreak,
        isCorrected: false,
      });
      followsBreak = false;
    }
  }
  return words;
}

function foldCharacter(character: string): string {
  if (character === "\n") return " ";
  return SPECIAL_FOLDS[character] ?? character.normalize("NFD").charAt(0);
}

function isNumberWord(token: string, text: string, start: number): boolean {
  if (token !== "no") return NUMBER_WORDS.has(token) || token[1] === ".";
  // In lower case and before a word, it is the Portuguese preposition.
  return (
    text[start] === "N" || !/^\s[a-z]/i.test(text.slice(start + 2, start + 4))
  );
}
