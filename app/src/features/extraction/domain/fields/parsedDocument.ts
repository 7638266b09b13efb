import type { DocumentKind } from "@/features/documents/domain/document";

import type { Pair } from "../pairing/pair";
import type { Page } from "../text/page";
import type { Subject } from "../vocabulary/documents";

import type { TitleMatch } from "./titles";

export interface ParsedPage {
  page: Page;
  /** In reading order. */
  pairs: Pair[];
}

/** What the rules of every field start from. */
export interface ParsedDocument {
  kind: DocumentKind | null;
  title?: TitleMatch;
  /** The nouns by which the document refers to itself, the most specific first. */
  ownSubjects: Subject[];
  pages: ParsedPage[];
}
