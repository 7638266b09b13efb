import { type Column, splitIntoColumns } from "../layout/columns";
import { getBoxesInRange, getOverlap, getRow } from "../layout/neighbors";
import { isAligned, isNextLine } from "../layout/stacks";
import { getOffsetX, groupIntoRows, type TextBox } from "../layout/textBox";
import type { Label } from "../text/labels";
import { type Cell, isLabelCell, type Page } from "../text/page";

/** A column under a label, or under text that is not a known label. */
export interface Header extends Column {
  cell: Cell;
  label?: Label;
}

// Distances are in font sizes.
const MAX_VALUE_DISTANCE = 4;
const MAX_CAPTION_DISTANCE = 3;
const MAX_WRAP_PITCH = 1.45;

const MAX_WRAPPED_WIDTH_RATIO = 1.5;

export function getHeaders(row: Cell[]): Header[] {
  return row.flatMap((cell): Header[] => {
    const labels = cell.labels.filter((label) => label.isStandalone);
    if (labels.length <= 1)
      return [{ cell, label: labels[0], left: cell.left, right: cell.right }];
    return labels.map((label) => ({
      cell,
      label,
      left: getOffsetX(cell, label.start),
      right: getOffsetX(cell, label.end),
    }));
  });
}

/** The values to the right of `cell`, up to the next label. */
export function getTextsToRight(page: Page, cell: Cell): string[] {
  const neighbors = getRow(page, cell).filter(({ left }) => left > cell.left);
  const labelIndex = neighbors.findIndex(isLabelCell);
  return neighbors
    .slice(0, labelIndex < 0 ? undefined : labelIndex)
    .filter(({ text }) => text !== ":")
    .map((neighbor) => withWrappedLine(page, neighbor, cell));
}

export function getTextBelow(
  page: Page,
  cell: Cell,
  label: Label,
): string | undefined {
  const minY = cell.bottom + cell.fontSize / 2;
  const rows = groupIntoRows(
    getBoxesInRange(
      page,
      minY,
      cell.bottom + MAX_VALUE_DISTANCE * cell.fontSize,
    ),
  );
  return findInColumn(page, cell, label, rows);
}

export function getTextAbove(
  page: Page,
  cell: Cell,
  label: Label,
): string | undefined {
  const maxY = cell.top - cell.fontSize / 2;
  const rows = groupIntoRows(
    getBoxesInRange(
      page,
      cell.top - MAX_CAPTION_DISTANCE * cell.fontSize,
      maxY,
    ),
  );
  return findInColumn(page, cell, label, rows.reverse());
}

/** `rows` is sorted by distance from the label. */
function findInColumn(
  page: Page,
  cell: Cell,
  label: Label,
  rows: Cell[][],
): string | undefined {
  const headers = getHeaders(getRow(page, cell));
  const index = headers.findIndex((header) => header.label === label);
  const header = headers[index];
  if (!header) return undefined;

  let unaligned: string | undefined;
  for (const row of rows) {
    const piece = splitIntoColumns(row, headers)[index];
    const source =
      piece && row.find((candidate) => getOverlap(candidate, piece) > 0);
    if (!piece || !source) continue;
    // A title spans several columns, and heads only what is aligned with it.
    if (mayBeTitle(label, headers) && row.length > 1 && !isAligned(cell, piece))
      return undefined;
    const pieceText =
      piece === source ? withWrappedLine(page, source, cell) : piece.text;
    const text = isLabelCell(source) ? undefined : pieceText;
    const isInColumn =
      getOverlap(piece, header) > 0 ||
      (row === rows[0] && mirrorsHeaders(row, headers, piece));
    if (isInColumn) return text ?? unaligned;
    if (row === rows[0]) unaligned = text;
  }
  return unaligned;
}

function mayBeTitle(
  { field, hasNumberWord, hasColon }: Label,
  headers: Header[],
): boolean {
  return (
    field === "number" && !hasNumberWord && !hasColon && headers.length === 1
  );
}

/** Whether `row` has one value for each label above it, however they are aligned. */
function mirrorsHeaders(
  row: Cell[],
  headers: Header[],
  value: TextBox,
): boolean {
  const areLabelsAbove = headers.every(
    ({ cell }) =>
      cell.top < value.top - value.fontSize / 2 && !/\d\d/.test(cell.text),
  );
  return (
    areLabelsAbove &&
    row.length > 1 &&
    row.length === headers.length &&
    !row.some(isLabelCell)
  );
}

/** The value's text, with its second line if it wraps. */
function withWrappedLine(page: Page, value: Cell, labelCell: TextBox): string {
  const maxY = value.bottom + MAX_WRAP_PITCH * value.fontSize;
  const below = getBoxesInRange(page, value.bottom + value.fontSize / 2, maxY);
  const next = below.find(
    (cell) => isAligned(value, cell) && isNextLine(value, cell, MAX_WRAP_PITCH),
  );
  if (
    !next ||
    next === labelCell ||
    next.labels.length > 0 ||
    isLabelCell(next)
  )
    return value.text;
  // A line with a neighbour of its own starts another field, and a wider line would not have wrapped.
  const hasOwnNeighbor = getRow(page, next).some(
    (cell) =>
      cell !== next &&
      cell !== labelCell &&
      cell.top > value.bottom + value.fontSize / 2,
  );
  const isTooWide =
    next.right - next.left >
    MAX_WRAPPED_WIDTH_RATIO * (value.right - value.left);
  return hasOwnNeighbor || isTooWide
    ? value.text
    : `${value.text}\n${next.text}`;
}
