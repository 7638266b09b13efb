import { getOverlap } from "./neighbors";
import { getOffsetX, type TextBox } from "./textBox";

export interface Column {
  left: number;
  right: number;
}

/** How far, in font sizes, a word may start from a column's edge and still open that column. */
const EDGE_TOLERANCE = 0.7;

/** The text that `row` holds in each of `columns`; both are sorted from left to right. */
export function splitIntoColumns(
  row: TextBox[],
  columns: Column[],
): (TextBox | undefined)[] {
  const pieces = row.flatMap((box) => splitAtColumnEdges(box, columns));
  const assigned: (TextBox | undefined)[] = columns.map(() => undefined);
  const unaligned: TextBox[] = [];
  for (const piece of pieces) {
    const index = findOverlappedColumn(piece, columns);
    if (index < 0) unaligned.push(piece);
    else assigned[index] ??= piece;
  }
  // A value can miss its header entirely when one is centred and the other is not.
  for (const piece of unaligned) {
    const nextIndex = columns.findIndex((column) => column.left >= piece.right);
    const previousIndex = (nextIndex < 0 ? columns.length : nextIndex) - 1;
    const index =
      previousIndex >= 0 && !assigned[previousIndex]
        ? previousIndex
        : nextIndex;
    if (index >= 0) assigned[index] ??= piece;
  }
  return assigned;
}

function findOverlappedColumn(box: TextBox, columns: Column[]): number {
  const alignedIndex = columns.findIndex((column) =>
    isAtEdge(box.left, column, box.fontSize),
  );
  if (alignedIndex >= 0) return alignedIndex;
  const overlaps = columns.map((column) => getOverlap(box, column));
  const maxOverlap = Math.max(0, ...overlaps);
  return maxOverlap > 0 ? overlaps.indexOf(maxOverlap) : -1;
}

function isAtEdge(x: number, column: Column, fontSize: number): boolean {
  return Math.abs(x - column.left) < EDGE_TOLERANCE * fontSize;
}

/** Separates values that narrow columns printed as close together as the words of one value. */
function splitAtColumnEdges(box: TextBox, columns: Column[]): TextBox[] {
  const crossed = columns
    .filter((column) => getOverlap(box, column) > 0)
    .slice(1);
  if (crossed.length === 0 || box.top !== box.bottom) return [box];

  const starts = [0];
  for (const { index } of box.text.matchAll(/ /g)) {
    const x = getOffsetX(box, index + 1);
    if (crossed.some((column) => isAtEdge(x, column, box.fontSize)))
      starts.push(index + 1);
  }
  if (starts.length === 1) return [box];
  return starts.map((start, position) => {
    const end = (starts[position + 1] ?? box.text.length + 1) - 1;
    const text = box.text.slice(start, end);
    return {
      ...box,
      text,
      left: getOffsetX(box, start),
      right: getOffsetX(box, end),
    };
  });
}
