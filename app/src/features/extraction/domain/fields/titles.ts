import { getMedian } from "../layout/textPage";
import type { Cell, Page } from "../text/page";
import {
  createPhraseIndex,
  findPhrases,
  type PhraseMatch,
} from "../text/phrases";
import { type Title, TITLES } from "../vocabulary/documents";

export interface TitleMatch {
  title: Title;
  cell: Cell;
  /** The offset in the cell at which the matched phrase ends. */
  end: number;
}

type Prominence = "largeType" | "nearTop" | "upperCase";

const TITLE_INDEX = createPhraseIndex(
  TITLES.map((title) => [title, title.phrases] as const),
);
const MAX_WORD_COUNT = 26;
const MAX_LEADING_WORD_COUNT = 3;
const MAX_ABBREVIATION_LENGTH = 5;
const TOP_CELL_COUNT = 15;
const LARGE_TYPE_RATIO = 1.15;
const SAME_SIZE_RATIO = 0.82;
const SENTENCE_PUNCTUATION = /[a-zà-ú]{3}\.$|, [a-zà-ú]/;
const ENDS_WITH_SEPARATOR = /[–—|\n-] ?$/;
const TYPE_LABEL =
  /^(?:(?:tipo d[eo] )?documento|assunto|document type|subject): $/;
const LOWER_CASE_WORD = /\b[a-zà-ú]{5}/;

/** The first of the page's largest headings that names a type of document. */
export function findTitle(page: Page): TitleMatch | undefined {
  const bodySize = getMedian(page.map(({ fontSize }) => fontSize));
  const matches = page.flatMap(
    (cell, index) =>
      matchTitle(cell, getProminence(cell, index, bodySize)) ?? [],
  );
  const maxSize = Math.max(...matches.map(({ cell }) => cell.fontSize));
  const first = matches.find(
    ({ cell }) => cell.fontSize >= SAME_SIZE_RATIO * maxSize,
  );
  if (first?.title.type !== "report") return first;
  // "Laudo" alone does not say what was assessed; its subtitle may.
  const subtitle = matches.find(
    ({ title }) => title.type === "holderAssessment",
  );
  return subtitle ? { ...first, title: subtitle.title } : first;
}

function getProminence(
  { fontSize, text }: Cell,
  cellIndex: number,
  bodySize: number,
): Prominence | undefined {
  if (fontSize >= LARGE_TYPE_RATIO * bodySize) return "largeType";
  if (cellIndex < TOP_CELL_COUNT) return "nearTop";
  return text === text.toUpperCase() ? "upperCase" : undefined;
}

function matchTitle(
  cell: Cell,
  prominence: Prominence | undefined,
): TitleMatch | undefined {
  if (!prominence || cell.words.length > MAX_WORD_COUNT) return undefined;
  const phrases = findPhrases(cell.words, TITLE_INDEX);
  const [first] = phrases;
  if (!first) return undefined;
  const match = { title: refineTitle(first, phrases), cell, end: first.end };
  if (TYPE_LABEL.test(cell.folded.slice(0, first.start))) return match;
  const isLargePhrase =
    prominence === "largeType" && first.wordIndex === 0 && first.wordCount > 1;
  if (isFormField(cell, first) && !isLargePhrase) return undefined;
  if (prominence !== "largeType" && !isWordedAsTitle(cell, first))
    return undefined;
  if (prominence !== "largeType" && isIssuerLicence(cell, first))
    return undefined;
  if (prominence === "upperCase" && first.wordCount === 1) return undefined;

  return match;
}

/** "Atestado de Capacidade Técnica" is named by its second phrase. */
function refineTitle(
  { meaning }: PhraseMatch<Title>,
  phrases: PhraseMatch<Title>[],
): Title {
  const isGeneralNoun =
    meaning.type === "report" || meaning.type === "declaration";
  const assessment = phrases.find(
    (phrase) => phrase.meaning.type === "holderAssessment",
  );
  return isGeneralNoun && assessment ? assessment.meaning : meaning;
}

/** The only colon that a title has is that of its own number. */
function isFormField({ labels }: Cell, phrase: PhraseMatch<Title>): boolean {
  return labels.some(
    ({ hasColon, hasNumberWord, end }) =>
      hasColon && !(hasNumberWord && end > phrase.end),
  );
}

/** Clubs and shops print their own CR in their letterhead. */
function isIssuerLicence(
  { labels, text }: Cell,
  { meaning, start, end }: PhraseMatch<Title>,
): boolean {
  if (meaning.type !== "cr") return false;
  const isAbbreviation = end - start <= MAX_ABBREVIATION_LENGTH;
  return (
    isAbbreviation ||
    text.slice(0, start).includes(",") ||
    labels.some(({ subject }) => subject === "thirdParty")
  );
}

/** Tells a title in ordinary type from a sentence or a label that names a document. */
function isWordedAsTitle(
  { text, labels }: Cell,
  phrase: PhraseMatch<Title>,
): boolean {
  const prefix = text.slice(0, phrase.start);
  const hasShortPrefix =
    phrase.wordIndex <= MAX_LEADING_WORD_COUNT && !LOWER_CASE_WORD.test(prefix);
  const isLoneAbbreviation =
    phrase.end - phrase.start <= MAX_ABBREVIATION_LENGTH &&
    !/[a-z]{4}/i.test(text.slice(phrase.end));
  const isInsideLabel = labels.some(
    ({ start, end }) => start < phrase.start && end >= phrase.end,
  );
  return (
    (hasShortPrefix || ENDS_WITH_SEPARATOR.test(prefix)) &&
    !isLoneAbbreviation &&
    !isInsideLabel &&
    !SENTENCE_PUNCTUATION.test(text)
  );
}
