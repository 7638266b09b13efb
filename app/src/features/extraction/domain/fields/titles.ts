import { getMedian } from "../layout/textPage";
import type { Cell, Page } from "../text/page";
import { createPhraseIndex, findPhrases } from "../text/phrases";
import { type Title, TITLES } from "../vocabulary/documents";

export interface TitleMatch {
  title: Title;
  cell: Cell;
  /** The offset in the cell at which the matched phrase ends. */
  end: number;
}

const TITLE_INDEX = createPhraseIndex(
  TITLES.map((title) => [title, title.phrases] as const),
);
const MAX_WORD_COUNT = 18;
const MAX_LEADING_WORD_COUNT = 3;
/** A title in ordinary type is among the first cells of its page. */
const MAX_ORDINARY_CELL_INDEX = 14;
const LARGE_TYPE_RATIO = 1.15;
const SAME_SIZE_RATIO = 0.82;

/** The first of the page's largest headings that names a type of document. */
export function findTitle(page: Page): TitleMatch | undefined {
  const largeSize =
    LARGE_TYPE_RATIO * getMedian(page.map(({ fontSize }) => fontSize));
  const matches = page.flatMap((cell, index) => {
    const isLarge = cell.fontSize >= largeSize;
    const isProminent =
      isLarge ||
      index <= MAX_ORDINARY_CELL_INDEX ||
      cell.text === cell.text.toUpperCase();
    return isProminent
      ? (matchTitle(cell, isLarge, index <= MAX_ORDINARY_CELL_INDEX) ?? [])
      : [];
  });
  const maxSize = matches.reduce(
    (size, { cell }) => Math.max(size, cell.fontSize),
    0,
  );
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

function matchTitle(
  cell: Cell,
  isLarge: boolean,
  isNearTop: boolean,
): TitleMatch | undefined {
  if (cell.words.length > MAX_WORD_COUNT) return undefined;
  const phrases = findPhrases(cell.words, TITLE_INDEX);
  const [first] = phrases;
  if (!first) return undefined;

  const prefix = cell.text.slice(0, first.start);
  const suffix = cell.text.slice(first.end);
  const startsClause = first.wordIndex === 0 || /[–—|\n-] ?$/.test(prefix);
  const isSentence = /[a-zà-ú]{3}\.$|, [a-zà-ú]/.test(cell.text) && !isLarge;
  const isFieldLabel = cell.labels.some(
    ({ hasColon, hasNumberWord, end }) =>
      hasColon && !(hasNumberWord && end > first.end),
  );
  const isLabelled = cell.labels.some(
    ({ start, end }) => start < first.start && end >= first.end,
  );
  const isPrefixAcceptable =
    startsClause ||
    (first.wordIndex <= MAX_LEADING_WORD_COUNT &&
      !/\b[a-zà-ú]{5}/.test(prefix)) ||
    isLarge;
  if (isSentence || isFieldLabel || !isPrefixAcceptable) return undefined;

  // An abbreviation or a single word is a title only where it stands out.
  const isShort =
    first.wordCount === 1 &&
    first.end - first.start <= 5 &&
    !/[a-z]{4}/i.test(suffix);
  if (
    (isShort ||
      (isLabelled &&
        first.meaning.type !== "holderAssessment" &&
        first.meaning.type !== "declaration")) &&
    !isLarge
  )
    return undefined;
  if (first.wordCount === 1 && !isLarge && !isNearTop) return undefined;

  const assessment = phrases.find(
    ({ meaning }) => meaning.type === "holderAssessment",
  );
  const isAssessment =
    assessment &&
    (first.meaning.type === "report" || first.meaning.type === "declaration");
  return {
    title: isAssessment ? assessment.meaning : first.meaning,
    cell,
    end: first.end,
  };
}
