import type { Page } from "../text/page";
import { createPhraseIndex, findPhrases } from "../text/phrases";
import {
  DOCUMENT_PROFILES,
  type DocumentType,
  FIELD_TERMS,
} from "../vocabulary/documents";

import { findTitle, type TitleMatch } from "./titles";

export interface Classification {
  /** Undefined where no title was legible. */
  type?: DocumentType;
  title?: TitleMatch;
  /** The pages of this document, without those of any document appended to it. */
  pages: Page[];
}

const FIELD_TERM_INDEX = createPhraseIndex([[true, FIELD_TERMS]]);

/** Classifies by the first title. Returns null for a document that is not firearm paperwork. */
export function classifyDocument(pages: Page[]): Classification | null {
  if (!pages.some(mentionsFirearms)) {
    const title = pages[0] && findTitle(pages[0]);
    if (!title?.title.type || title.title.isGeneric) return null;
  }
  const titles = pages.map(findTitle);
  const title = titles.find(Boolean);
  if (!title) return { pages };
  const { type } = title.title;
  if (!type) return null;
  return {
    type,
    title,
    pages: pages.filter(
      (page, index) => !opensOtherDocument(page, titles[index], type),
    ),
  };
}

function mentionsFirearms(page: Page): boolean {
  return page.some(
    ({ words }) => findPhrases(words, FIELD_TERM_INDEX).length > 0,
  );
}

function opensOtherDocument(
  page: Page,
  match: TitleMatch | undefined,
  type: DocumentType,
): boolean {
  const pageType = match?.title.type;
  if (!match || !pageType || match.cell.heading?.isExplicit) return false;
  const { kind } = DOCUMENT_PROFILES[pageType];
  const isLargest = page.every(
    ({ fontSize }) => fontSize <= match.cell.fontSize,
  );
  return (
    kind !== DOCUMENT_PROFILES[type].kind &&
    pageType !== "declaration" &&
    pageType !== "report" &&
    isLargest
  );
}
