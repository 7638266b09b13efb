import type { TextFragment, TextPage } from "./textPage";

interface Span {
  start: number;
  end: number;
  left: number;
  right: number;
}

/** Text that reads continuously: a label, a value, a table cell or a paragraph. */
export interface TextBox {
  /** Wrapped lines are joined with "\n". */
  text: string;
  left: number;
  right: number;
  /** The centre of the first line. */
  top: number;
  /** The centre of the last line. */
  bottom: number;
  fontSize: number;
  /** Maps ranges of `text` to horizontal positions. */
  spans: Span[];
  /** Whether words may be misspelt or joined together. */
  isNoisy: boolean;
}

// Distances are in font sizes.
const ROW_TOLERANCE = 0.5;
const WORD_GAP = 0.12;
const PDF_COLUMN_GAP = 0.9;
const RECOGNIZED_COLUMN_GAP = 1.1;

const SPACED_LETTERS = /^(?:[A-ZÀ-Ú] )+[A-ZÀ-Ú]$/;
const LETTER_SPACED = /^(?:\S ){4,}\S$/;

/** Joins fragments into single-line boxes, grouped by row, in reading order. */
export function buildRows({ fragments, isRecognized }: TextPage): TextBox[][] {
  const boxes = fragments.map((fragment) => toBox(fragment, isRecognized));
  return groupIntoRows(boxes.filter((box) => box.text !== "")).map((row) =>
    joinAdjacentBoxes(row, isRecognized).map(removeLetterSpacing),
  );
}

export function groupIntoRows<Box extends TextBox>(boxes: Box[]): Box[][] {
  const rows: Box[][] = [];
  let row: Box[] = [];
  let topSum = 0;
  let fontSize = 0;
  for (const box of [...boxes].sort((a, b) => a.top - b.top)) {
    const tolerance = (ROW_TOLERANCE * (fontSize + box.fontSize)) / 2;
    if (row.length === 0 || box.top - topSum / row.length > tolerance) {
      row = [];
      rows.push(row);
      topSum = 0;
      fontSize = 0;
    }
    row.push(box);
    topSum += box.top;
    fontSize = Math.max(fontSize, box.fontSize);
  }
  return rows.map((unsorted) => unsorted.sort((a, b) => a.left - b.left));
}

/** Appends `next` to `box`, in place. */
export function appendBox(
  box: TextBox,
  next: TextBox,
  separator: string,
): void {
  const offset = box.text.length + separator.length;
  for (const { start, end, left, right } of next.spans) {
    box.spans.push({ start: start + offset, end: end + offset, left, right });
  }
  box.text += separator + next.text;
  box.left = Math.min(box.left, next.left);
  box.right = Math.max(box.right, next.right);
}

/** The horizontal position of a character offset, interpolated within its fragment. */
export function getOffsetX(box: TextBox, offset: number): number {
  const span = box.spans.find(({ end }) => offset <= end);
  if (!span) return box.right;
  const fraction = Math.max(offset - span.start, 0) / (span.end - span.start);
  return span.left + fraction * (span.right - span.left);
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

function joinAdjacentBoxes(row: TextBox[], isRecognized: boolean): TextBox[] {
  const columnGap = isRecognized ? RECOGNIZED_COLUMN_GAP : PDF_COLUMN_GAP;
  const joined: TextBox[] = [];
  let previous: { text: string; left: number } | undefined;
  for (const next of row) {
    // Some generators simulate bold type by printing the text twice.
    if (
      next.text === previous?.text &&
      next.left - previous.left < WORD_GAP * next.fontSize
    )
      continue;
    previous = { text: next.text, left: next.left };

    const box = joined.at(-1);
    const gap = box
      ? (next.left - box.right) / Math.max(box.fontSize, next.fontSize)
      : Infinity;
    const isSpacedOut = box && areSpacedOut(box.text, next.text);
    if (box && gap < (isSpacedOut ? 2 * columnGap : columnGap)) {
      appendBox(box, next, isRecognized || Math.abs(gap) > WORD_GAP ? " " : "");
    } else {
      joined.push(next);
    }
  }
  return joined;
}

/** Letter-spaced and justified type have gaps between words as wide as those between columns. */
function areSpacedOut(leftText: string, rightText: string): boolean {
  const isJustified =
    /[a-z,]$/.test(leftText) && /^[a-zà-ú]{2}/.test(rightText);
  return (
    isJustified ||
    (SPACED_LETTERS.test(leftText) && SPACED_LETTERS.test(rightText))
  );
}

function removeLetterSpacing(box: TextBox): TextBox {
  if (!LETTER_SPACED.test(box.text)) return box;
  const text = box.text.replaceAll(" ", "");
  const spans = [
    { start: 0, end: text.length, left: box.left, right: box.right },
  ];
  return { ...box, text, spans, isNoisy: true };
}
