import type { TextBox } from "../layout/textBox";
import {
  HEADING_MODIFIERS,
  type Section,
  SECTION_HEADINGS,
} from "../vocabulary/sections";

import { isListMarker } from "./labels";
import { createPhraseIndex, findPhrases, getEntries } from "./phrases";
import type { Word } from "./words";

const HEADING_INDEX = createPhraseIndex(getEntries(SECTION_HEADINGS));
const MAX_HEADING_WORD_COUNT = 8;
const NUMBERED_HEADING =
  /^(?:\d{1,2} ?[.)–-] ?|[IVX]{1,4} ?[.)–-] )[A-ZÀ-Ú][^\d:]+:?$/;

export interface Heading {
  section: Section;
  /** False for a bare noun, which is a field's label when other text shares its row. */
  isExplicit: boolean;
}

/** The section that `box` opens, if it is a heading. */
export function readHeading(
  box: TextBox,
  folded: string,
  words: Word[],
): Heading | undefined {
  if (words.length > MAX_HEADING_WORD_COUNT) return undefined;
  const isNumbered = NUMBERED_HEADING.test(box.text);
  const nouns = words.filter(
    ({ key, end }, index) =>
      !HEADING_MODIFIERS.has(key) &&
      !(index === 0 && isListMarker(`${folded.slice(0, end)} `)),
  );
  const matches = findPhrases(nouns, HEADING_INDEX);
  const [first] = matches;
  const matchedWordCount = matches.reduce(
    (sum, { wordCount }) => sum + wordCount,
    0,
  );
  // An examiner's job title, under a signature, heads the accreditation that follows it.
  const isJobTitle = first?.meaning === "examiner" && !/[\d:,]/.test(folded);
  const mayRunOn = (isNumbered || isJobTitle) && first?.wordIndex === 0;
  if (first && (mayRunOn || matchedWordCount === nouns.length)) {
    const isExplicit = isNumbered || nouns.length < words.length;
    // On its own, a document's name is a title or a label.
    const isDocumentName =
      first.meaning === "cr" || first.meaning === "invoice";
    return isDocumentName && !isExplicit
      ? undefined
      : { section: first.meaning, isExplicit };
  }
  return isNumbered ? { section: "main", isExplicit: true } : undefined;
}
