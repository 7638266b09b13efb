import type { Page } from "../text/page";
import { createPhraseIndex, findPhrases } from "../text/phrases";
import { readIdentifier } from "../values/identifiers";
import { findKnownMake, findProducts, isFirearm } from "../values/products";
import {
  CR_TERM,
  DOCUMENT_PROFILES,
  type DocumentProfile,
  type DocumentType,
  FIELD_TERMS,
  UNKNOWN_PROFILE,
} from "../vocabulary/documents";

import type { ParsedPage } from "./parsedDocument";
import { findTitle, type TitleMatch } from "./titles";

interface Classification {
  /** Undefined where no title was legible. */
  type?: DocumentType;
  title?: TitleMatch;
  /** The pages of this document, without those of any document appended to it. */
  pages: Page[];
}

/** The CRAF is last because the others quote its number. */
const TYPES_BY_NUMBER_LABEL = [
  "transit",
  "carry",
  "authorization",
  "report",
  "craf",
] as const;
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

/** Without a legible title, the label of the document's number can show its type. */
export function inferUntitledProfile(pages: ParsedPage[]): DocumentProfile {
  const subjects = pages
    .flatMap(({ pairs }) => pairs)
    .filter(
      ({ label, text }) =>
        label.field === "number" &&
        (label.hasColon || label.start === 0) &&
        readIdentifier(text),
    )
    .map(({ label }) => label.subject);
  const isCr = pages.some(({ page }) =>
    page.some(({ folded }) => folded.startsWith(CR_TERM)),
  );
  const type = isCr
    ? "cr"
    : TYPES_BY_NUMBER_LABEL.find((candidate) => subjects.includes(candidate));
  return type ? DOCUMENT_PROFILES[type] : UNKNOWN_PROFILE;
}

function mentionsFirearms(page: Page): boolean {
  return page.some(
    ({ words, labels, text }) =>
      findPhrases(words, FIELD_TERM_INDEX).length > 0 ||
      labels.some(({ field }) => field === "calibre") ||
      (findProducts(words).some(({ meaning }) => isFirearm(meaning)) &&
        findKnownMake(text) !== undefined),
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
