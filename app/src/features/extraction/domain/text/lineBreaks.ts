import { TITLES } from "../vocabulary/documents";
import { MAKES } from "../vocabulary/firearms";
import {
  LINE_END_CONNECTORS,
  LINE_START_CONNECTORS,
} from "../vocabulary/grammar";
import { LABELS } from "../vocabulary/labels";

import { foldText } from "./words";

// Each function judges, by wording alone, the break between a paragraph so far and the next line.

const STARTS_WITH_LABEL = /^[^:,;]{1,40}:(?!\d\d)/;
const STARTS_WITH_LIST_MARKER =
  /^(?:\d{1,2}(?:\.\d|[a-z])?\s?[.)–-]\s|[IVX]{1,4}\s?[.)–-]\s|[a-z]\)|[•*–-]\s)/;
const ENDS_SENTENCE = /(?:[a-zà-ú]{4}|\d|\))[.!]$/i;
const NUMBER_WORD = /^(?:n\.?[º°]|numero)$/;
const PERIOD_BREAK = /\d (?:a|ate) \d{1,2}(?:[/.]\d|º? de )/;
const ENDS_MID_CLAUSE = /\s(?:[a-zà-ú]+|[Nn]\.?[º°])$/;
/** Shorter text without punctuation is a label or a heading. */
const MIN_SENTENCE_LENGTH = 30;
const CLAUSE_SEPARATOR = /[,;](?: |\n|$)/;
const LOWER_CASE_WORDS = /\b[a-zà-ú]{4,}\s[a-zà-ú]|\s[a-zà-ú]{2,}\s[a-zà-ú]{4}/;
/** Several clauses, as opposed to one value with commas in it, such as an address. */
const RUNS_ON = /,\s[a-zà-ú]|;\s|[,.]\s[^:,]{1,25}:/;

const TITLE_PHRASES = TITLES.flatMap(({ phrases }) => phrases);
const TITLE_FIRST_WORDS = new Set(
  TITLE_PHRASES.map((phrase) => phrase.split(" ")[0]),
);
const TITLE_OPENINGS = new Set(
  TITLE_PHRASES.map((phrase) => phrase.split(" ", 2).join(" ")),
);
/** Consecutive words of the known titles, labels and makes. */
const KNOWN_WORD_PAIRS = new Set(
  [
    ...TITLE_PHRASES,
    ...LABELS.flatMap(({ phrases }) => phrases),
    ...MAKES,
  ].flatMap((phrase) => {
    const words = phrase.split(" ");
    return words.slice(1).map((word, index) => `${words[index]} ${word}`);
  }),
);

export function mustStartParagraph(paragraph: string, line: string): boolean {
  return (
    ENDS_SENTENCE.test(paragraph.slice(-5)) ||
    STARTS_WITH_LIST_MARKER.test(line)
  );
}

/** Whether the break falls inside a phrase that no layout would split on purpose. */
export function isBrokenPhrase(paragraph: string, line: string): boolean {
  const lastWords = foldText(paragraph.slice(-40)).split(" ");
  const lastWord = lastWords.at(-1) ?? "";
  const lineStart = foldText(line.slice(0, 40));
  const [firstWord = ""] = lineStart.split(" ", 1);
  if (lastWords.length > 1 && LINE_END_CONNECTORS.has(lastWord)) return true;
  if (paragraph.lastIndexOf("(") > paragraph.lastIndexOf(")")) return true;
  if (/.[,/&]$/.test(paragraph.slice(-2))) return true;
  if (PERIOD_BREAK.test(`${paragraph.slice(-1)} ${lineStart}`)) return true;
  if (STARTS_WITH_LABEL.test(line)) return false;
  // A short label ending in "Nº" heads the number below it, and may head a whole column.
  if (NUMBER_WORD.test(lastWord) && (lastWords.length > 3 || !/\d/.test(line)))
    return true;
  if (
    lastWords.length > 2 &&
    /^[a-zà-ú]{2}/.test(line) &&
    /[a-z]{2}.*[^:]$/.test(paragraph.slice(-40))
  )
    return true;
  return (
    KNOWN_WORD_PAIRS.has(`${lastWord} ${firstWord}`.replaceAll(".", "")) ||
    LINE_START_CONNECTORS.has(firstWord) ||
    /^\(\D+\)$|^[/&]/.test(line)
  );
}

export function isWrappedTitle(paragraph: string, line: string): boolean {
  const namesDocument = foldText(paragraph)
    .split(" ", 4)
    .some((word) => TITLE_FIRST_WORDS.has(word));
  return (
    namesDocument && !/[\d:]/.test(paragraph) && !STARTS_WITH_LABEL.test(line)
  );
}

/** For a line that reaches the margin: whether it is running text, and not a form's longest row. */
export function continuesRunningText(
  paragraph: string,
  line: string,
  startsRow: boolean,
): boolean {
  if (
    /^[a-zà-ú(&]/.test(line) &&
    /[a-z,]/.test(paragraph) &&
    !paragraph.endsWith(":")
  )
    return true;
  const isField = STARTS_WITH_LABEL.test(paragraph);
  const hasClauses =
    RUNS_ON.test(paragraph) || (!isField && CLAUSE_SEPARATOR.test(paragraph));
  const endsMidClause = ENDS_MID_CLAUSE.test(paragraph.slice(-20));
  if (
    !endsMidClause &&
    TITLE_OPENINGS.has(foldText(line).split(" ", 2).join(" "))
  )
    return false;
  const lineRunsOn = /;|, [a-zà-ú]|\.$/.test(line);
  if (STARTS_WITH_LABEL.test(line))
    return hasClauses && (endsMidClause || lineRunsOn);
  // With other text to its left, a line is usually the next value of a form or a table.
  if (!startsRow) return lineRunsOn || (endsMidClause && hasClauses);
  if (isField) return hasClauses || line.includes(";");
  const isSentence =
    LOWER_CASE_WORDS.test(paragraph) || /[A-ZÀ-Ú]{2}, /.test(line);
  return hasClauses || (isSentence && paragraph.length >= MIN_SENTENCE_LENGTH);
}
