import { normalizeText } from "@/common/text";
import type { DocumentKind } from "@/features/documents/domain/document";
import type { DocumentEntry } from "@/features/documents/domain/documentEntry";

import type { FirearmEntry } from "./collection";

export type SearchResult = FirearmEntry | DocumentEntry;
export type SearchIndex = { result: SearchResult; text: string }[];

/** Normalizes each record once, so that a keystroke costs only substring tests. */
export function buildSearchIndex(
  entries: { firearms: FirearmEntry[]; documents: DocumentEntry[] },
  kindNames: Record<DocumentKind, string>,
): SearchIndex {
  const firearms = entries.firearms.map((result) => {
    const { make, model, calibre, serial, registrationNo } = result.firearm;
    return {
      result,
      text: normalizeText(make + model + calibre + serial + registrationNo),
    };
  });
  const documents = entries.documents.map((result) => {
    const { kind, number, notes } = result.document;
    return { result, text: normalizeText(number + kindNames[kind] + notes) };
  });
  return [...firearms, ...documents];
}

/** The records that contain every word of `query`, ignoring case, accents and punctuation. */
export function searchRecords(
  index: SearchIndex,
  query: string,
): SearchResult[] {
  const terms = query.split(/\s+/).map(normalizeText).filter(Boolean);
  if (terms.length === 0) return [];
  return index
    .filter(({ text }) => terms.every((term) => text.includes(term)))
    .map(({ result }) => result);
}
