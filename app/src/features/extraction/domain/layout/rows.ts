import { appendBox, groupIntoRows, type TextBox } from "./textBox";
import type { TextFragment, TextPage } from "./textPage";

// Distances are in font sizes.
const WORD_GAP = 0.12;
const EDGE_TOLERANCE = 0.2;
/** `column` always separates two boxes; `gutter` does so where other boxes start at the same place. */
// A space in monospaced type is 0.6 wide.
const PDF_GAPS = { column: 0.9, gutter: 0.65 };
const RECOGNIZED_GAPS = { column: 1.1, gutter: 1.1 };

const MIN_ALIGNED_BOX_COUNT = 2;
const SPACED_LETTERS = /^(?:[A-ZÀ-Ú] )+[A-ZÀ-Ú]$/;
const LETTER_SPACED = /^(?:\S ){4,}\S$/;

/** Joins fragments into single-line boxes, grouped by row, in reading order. */
export function buildRows({ fragments, isRecognized }: TextPage): TextBox[][] {
  const boxes = fragments
    .map((fragment) => toBox(fragment, isRecognized))
    .filter(({ text }) => text !== "");
  const rows = groupIntoRows(boxes).map((row) =>
    row.filter((box, index) => !isOverprint(box, row[index - 1])),
  );
  const { column, gutter } = isRecognized ? RECOGNIZED_GAPS : PDF_GAPS;
  const columnEdges = rows.flatMap((row) =>
    row
      .filter((box, index) => getGap(row[index - 1], box) >= column)
      .map(({ left }) => left),
  );

  const startsBox = (previous: TextBox, next: TextBox): boolean => {
    const gap = getGap(previous, next);
    if (areSpacedOut(previous.text, next.text)) return gap >= 2 * column;
    return gap >= column || (gap >= gutter && isOnEdge(next, columnEdges));
  };
  return rows.map((row) => joinRow(row, startsBox).map(removeLetterSpacing));
}

function toBox(fragment: TextFragment, isNoisy: boolean): TextBox {
  const { left, right, centerY, fontSize } = fragment;
  const text = fragment.text.normalize("NFC").replace(/\s+/g, " ").trim();
  const spans = [{ start: 0, end: text.length, left, right }];
  return {
    text,
    left,
    right,
    top: centerY,
    bottom: centerY,
    fontSize,
    spans,
    isNoisy,
  };
}

/** Some generators simulate bold type by printing the text twice. */
function isOverprint(box: TextBox, previous: TextBox | undefined): boolean {
  return (
    box.text === previous?.text &&
    box.left - previous.left < WORD_GAP * box.fontSize
  );
}

function getGap(previous: TextBox | undefined, next: TextBox): number {
  return previous
    ? (next.left - previous.right) / Math.max(previous.fontSize, next.fontSize)
    : Infinity;
}

function isOnEdge({ left, fontSize }: TextBox, edges: number[]): boolean {
  return (
    edges.filter((edge) => Math.abs(edge - left) < EDGE_TOLERANCE * fontSize)
      .length >= MIN_ALIGNED_BOX_COUNT
  );
}

/** Letter-spaced and justified type have gaps between words as wide as those between columns. */
function areSpacedOut(leftText: string, rightText: string): boolean {
  const isJustified =
    /^[a-zà-ú]{2}/.test(rightText) && /[a-z,]/.test(leftText.slice(-1));
  return (
    isJustified ||
    (SPACED_LETTERS.test(rightText) && SPACED_LETTERS.test(leftText))
  );
}

function joinRow(
  row: TextBox[],
  startsBox: (previous: TextBox, next: TextBox) => boolean,
): TextBox[] {
  const joined: TextBox[] = [];
  for (const next of row) {
    const box = joined.at(-1);
    if (!box || startsBox(box, next)) joined.push(next);
    else
      appendBox(
        box,
        next,
        box.isNoisy || Math.abs(getGap(box, next)) > WORD_GAP ? " " : "",
      );
  }
  return joined;
}

function removeLetterSpacing(box: TextBox): TextBox {
  if (!LETTER_SPACED.test(box.text)) return box;
  const text = box.text.replaceAll(" ", "");
  const spans = [
    { start: 0, end: text.length, left: box.left, right: box.right },
  ];
  return { ...box, text, spans, isNoisy: true };
}
