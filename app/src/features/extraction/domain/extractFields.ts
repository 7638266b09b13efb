import { EMPTY_FIREARM, type ExtractedFields } from "./extractedFields";
import {
  classifyDocument,
  inferUntitledProfile,
} from "./fields/classification";
import { extractDates } from "./fields/dateFields";
import { extractFirearm } from "./fields/firearmFields";
import { extractNumber } from "./fields/numberField";
import type { ParsedDocument, ParsedPage } from "./fields/parsedDocument";
import { extractUnlabelledCraf } from "./fields/unlabelledCraf";
import type { TextPage } from "./layout/textPage";
import { pairLabels } from "./pairing/pairLabels";
import { analyzePage, assignSections, type Cell, type Page } from "./text/page";
import { DOCUMENT_PROFILES } from "./vocabulary/documents";

/** Returns null if the pages are not firearm paperwork. */
export function extractFields(textPages: TextPage[]): ExtractedFields | null {
  const allPages = textPages.map(analyzePage);
  const classification = classifyDocument(allPages);
  if (!classification) return extractUnlabelledCraf(allPages);

  const { type, title } = classification;
  const pages = classification.pages.map((page) =>
    parsePage(page, title?.cell),
  );
  const profile = type ? DOCUMENT_PROFILES[type] : inferUntitledProfile(pages);
  const fields = readFields({ ...profile, title, pages });
  const hasSerialLabel = pages.some(({ pairs }) =>
    pairs.some(({ label }) => label.field === "serial"),
  );
  if (fields.serial && hasSerialLabel) return fields;
  // Without a kind or a serial, the page only talks about firearms.
  if (!fields.kind) return extractUnlabelledCraf(allPages);
  const mayLackLabels = fields.kind === "craf" && !fields.expiryDate;
  return (
    (mayLackLabels && extractUnlabelledCraf(classification.pages)) || fields
  );
}

function parsePage(page: Page, titleCell: Cell | undefined): ParsedPage {
  assignSections(page, titleCell);
  const { pairs: allPairs, hasCaptions } = pairLabels(page);
  // The "Arma nº" of the title "Laudo de Arma nº 12" is not a serial.
  const pairs = allPairs.filter(
    ({ cell, label }) => cell !== titleCell || label.field !== "serial",
  );
  return { page, pairs, hasCaptions };
}

function readFields(document: ParsedDocument): ExtractedFields {
  const firearm = document.describesFirearm
    ? extractFirearm(document)
    : EMPTY_FIREARM;
  return {
    kind: document.kind,
    number: extractNumber(document, firearm.registrationNo),
    ...extractDates(document),
    ...firearm,
  };
}
