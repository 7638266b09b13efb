import type { Pair } from "../pairing/pair";
import type { Page } from "../text/page";
import type { DocumentProfile } from "../vocabulary/documents";

import type { TitleMatch } from "./titles";

export interface ParsedPage {
  page: Page;
  /** In reading order. */
  pairs: Pair[];
  /** Whether the labels are printed under their values. */
  hasCaptions: boolean;
}

/** What the rules of every field start from. */
export interface ParsedDocument extends DocumentProfile {
  title?: TitleMatch;
  pages: ParsedPage[];
}
