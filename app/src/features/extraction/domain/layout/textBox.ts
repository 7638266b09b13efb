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

/** In font sizes. */
const ROW_TOLERANCE = 0.5;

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
