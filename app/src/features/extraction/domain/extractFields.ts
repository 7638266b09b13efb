import { EMPTY_FIREARM, type ExtractedFields } from "./extractedFields";
import { classifyDocument } from "./fields/classification";
import { extractDates } from "./fields/dateFields";
import { extractFirearm } from "./fields/firearmFields";
import { extractNumber } from "./fields/numberField";
import type { ParsedDocument, ParsedPage } from "./fields/parsedDocument";
import type { TitleMatch } from "./fields/titles";
import { extractUnlabelledCraf } from "./fields/unlabelledCraf";
import type { TextPage } from "./layout/textPage";
import { pairLabels } from "./pairing/pairLabels";
import { analyzePage } from "./text/page";
import { DOCUMENT_PROFILES, type DocumentType } from "./vocabulary/documents";

/** Without a legible title, a number labelled with one of these nouns shows the type. */
const TYPES_BY_NUMBER_LABEL = [
  "transit",
  "carry",
  "authorization",
  "report",
  "craf",
] as const;

/** Returns null if the pages are not firearm paperwork. */
export function extractFields(textPages: TextPage[]): ExtractedFields | null {
  const allPages = textPages.map(analyzePage);
  const classification = classifyDocument(allPages);
  if (!classification) return extractUnlabelledCraf(allPages);

  const pages = classification.pages.map((page) => ({
    page,
    pairs: pairLabels(page),
  }));
  const type = classification.type ?? inferType(pages);
  const fields = readFields(pages, type, classification.title);
  if (fields.serial || (type && type !== "craf")) return fields;
  return (
    (!type || !fields.expiryDate
      ? extractUnlabelledCraf(classification.pages)
      : null) ?? (type ? fields : null)
  );
}

function inferType(pages: ParsedPage[]): DocumentType | undefined {
  const subjects = pages.flatMap(({ pairs }) =>
    pairs.flatMap(({ label, text }) =>
      label.field === "number" &&
      (label.hasColon || label.isStandalone || label.start === 0) &&
      /^\W*\w*\W?\d/.test(text)
        ? [label.subject]
        : [],
    ),
  );
  return TYPES_BY_NUMBER_LABEL.find((type) => subjects.includes(type));
}

function readFields(
  pages: ParsedPage[],
  type: DocumentType | undefined,
  title: TitleMatch | undefined,
): ExtractedFields {
  const {
    kind = null,
    ownSubjects = [
      "certificate" as const,
      "registration" as const,
      "self" as const,
    ],
    describesFirearm = true,
  } = type ? DOCUMENT_PROFILES[type] : {};
  const document: ParsedDocument = { kind, title, ownSubjects, pages };
  const firearm = describesFirearm ? extractFirearm(document) : EMPTY_FIREARM;
  return {
    kind,
    number: extractNumber(document, firearm.registrationNo),
    ...extractDates(document),
    ...firearm,
  };
}
