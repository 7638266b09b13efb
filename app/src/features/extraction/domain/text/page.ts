import { getRow } from "../layout/neighbors";
import { buildRows } from "../layout/rows";
import type { TextBox } from "../layout/textBox";
import type { TextPage } from "../layout/textPage";
import { joinWrappedLines } from "../layout/wrapping";
import type { Section } from "../vocabulary/sections";

import { findLabels, isListMarker, type Label } from "./labels";
import { type Heading, readHeading } from "./sections";
import { readWords } from "./spelling";
import { foldText, type Word } from "./words";

/** A text box with its words and labels identified. */
export interface Cell extends TextBox {
  /** `foldText(text)`. */
  folded: string;
  words: Word[];
  labels: Label[];
  heading?: Heading;
  section: Section;
}

/** A page's cells, sorted by `top`. */
export type Page = Cell[];

/** How far, in font sizes, text may start to the left of the heading that it belongs to. */
const HEADING_INDENT = 3;
const UNKNOWN_LABEL = /^[^:\d]{2,40}:(?: |$)/;

export function analyzePage(textPage: TextPage): Page {
  return joinWrappedLines(buildRows(textPage))
    .map(toCell)
    .sort((a, b) => a.top - b.top);
}

/** Whether `cell` starts with a label or is a heading, and so is not another label's value. */
export function isLabelCell({ labels, folded, heading }: Cell): boolean {
  const [label] = labels;
  if (heading?.isExplicit || UNKNOWN_LABEL.test(folded)) return true;
  if (!label || !isListMarker(folded.slice(0, label.start))) return false;
  return (
    label.isStandalone ||
    label.hasColon ||
    label.field !== "number" ||
    label.subject !== undefined
  );
}

function toCell(box: TextBox): Cell {
  const folded = foldText(box.text);
  const words = readWords(box.text, folded, box.isNoisy);
  const { text, left, right, top, bottom, fontSize, spans, isNoisy } = box;
  const labels = findLabels(folded, words);
  const heading = readHeading(box, folded, words);
  return {
    text,
    left,
    right,
    top,
    bottom,
    fontSize,
    spans,
    isNoisy,
    folded,
    words,
    labels,
    heading,
    section: "main",
  };
}

/** A heading applies to what is below it; headings side by side each apply to their own column. */
export function assignSections(page: Page, titleCell: Cell | undefined): void {
  let headings: Cell[] = [];
  for (const cell of page) {
    if (cell === titleCell) {
      headings = [];
    } else if (cell.heading) {
      const row = getRow(page, cell);
      const headingsInRow = row.filter(({ heading }) => heading?.isExplicit);
      const isHeadingRow = row.every(({ heading }) => heading);
      if (isHeadingRow || cell.heading.isExplicit) {
        const leftNeighbors =
          row[0] === cell
            ? []
            : headings.filter(({ right }) => right < cell.left);
        headings = isHeadingRow ? row : [...leftNeighbors, ...headingsInRow];
      }
    }
    const heading = headings.findLast(
      ({ left, fontSize }) => left - HEADING_INDENT * fontSize <= cell.left,
    );
    cell.section = (heading ?? headings[0])?.heading?.section ?? "main";
  }
}
