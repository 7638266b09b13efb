import { splitIntoColumns } from "../layout/columns";
import { getRow } from "../layout/neighbors";
import { groupIntoRows, type TextBox } from "../layout/textBox";
import type { Label } from "../text/labels";
import { type Cell, isLabelCell, type Page } from "../text/page";
import { findProducts } from "../values/products";
import { isValueFor } from "../values/readValue";
import { describesFirearm } from "../vocabulary/labels";

import { getHeaders, type Header } from "./adjacent";

/** A row of a table: the text under each firearm label. */
export interface TableRecord {
  cells: Cell[];
  texts: Map<Label, string>;
}

interface Line {
  cells: Cell[];
  pieces: (TextBox | undefined)[];
  top: number;
  bottom: number;
  /** The columns whose value cannot be the rest of a wrapped one. Empty for a wrapped line. */
  keyColumns: number[];
}

// Distances are in font sizes.
const MAX_ROW_GAP = 5;
const MAX_WRAP_PITCH = 1.6;

/** A line about as near to the record above as to the one below belongs to the one above. */
const TIE_MARGIN = 0.8;

/** The records under each row of labels that has a firearm label. */
export function findTableRecords(page: Page): TableRecord[] {
  const records: TableRecord[] = [];
  const visited = new Set<Cell>();
  page.forEach((cell, cellIndex) => {
    if (
      visited.has(cell) ||
      !cell.labels.some(
        (label) => label.isStandalone && describesFirearm(label.field),
      )
    )
      return;
    const row = getHeaderRow(page, cell);
    row.forEach((header) => visited.add(header));
    const headers = getHeaders(row);
    if (!isTableHeader(headers)) return;
    const lines = readLines(page, cellIndex, headers);
    records.push(
      ...groupIntoRecords(lines, headers).map((group) =>
        toRecord(group, headers),
      ),
    );
  });
  return records;
}

/** A header that wraps onto two lines can be the only one level with both of its neighbours. */
function getHeaderRow(page: Page, cell: Cell): Cell[] {
  const row = getRow(page, cell);
  const wrapped = row.find(({ top, bottom }) => top !== bottom);
  return wrapped && isLabelCell(wrapped) ? getRow(page, wrapped) : row;
}

/** Labels that alternate with values are a form's row, not a header. */
function isTableHeader(headers: Header[]): boolean {
  const hasAdjacentLabels = headers.some(
    ({ label }, index) => label && headers[index + 1]?.label,
  );
  const hasValue = headers.some(
    ({ label, cell }) => !label && /\d\d/.test(cell.text),
  );
  return hasAdjacentLabels && !hasValue;
}

function readLines(page: Page, headerIndex: number, headers: Header[]): Line[] {
  const fontSize = Math.max(...headers.map(({ cell }) => cell.fontSize));
  const headerBottom = Math.max(...headers.map(({ cell }) => cell.bottom));
  const body: Cell[] = [];
  let bottom = headerBottom;
  let endY = Infinity;
  for (let index = headerIndex + 1; endY === Infinity; index++) {
    const cell = page[index];
    if (!cell || cell.top - bottom > MAX_ROW_GAP * fontSize) break;
    if (cell.top < headerBottom + fontSize / 2) continue;
    if (
      isLabelCell(cell) &&
      !isUnit(cell) &&
      findProducts(cell.words).length === 0
    )
      endY = cell.top - fontSize / 2;
    body.push(cell);
    bottom = Math.max(bottom, cell.bottom);
  }
  return groupIntoRows(body.filter(({ top }) => top < endY)).map((cells) => {
    const pieces = splitIntoColumns(cells, headers);
    return {
      cells,
      pieces,
      top: Math.min(...cells.map((cell) => cell.top)),
      bottom: Math.max(...cells.map((cell) => cell.bottom)),
      keyColumns: getKeyColumns(pieces, headers),
    };
  });
}

function getKeyColumns(
  pieces: (TextBox | undefined)[],
  headers: Header[],
): number[] {
  const filledCount = pieces.filter(Boolean).length;
  if (filledCount < 2) return [];
  return headers.flatMap(({ label }, index) => {
    const text = pieces[index]?.text;
    if (!label || !text || !describesFirearm(label.field)) return [];
    const isFreeText =
      label.field === "make" ||
      label.field === "model" ||
      label.field === "calibre";
    const isDistinctive =
      !isFreeText || (filledCount > headers.length / 2 && /\d/.test(text));
    return isDistinctive && isValueFor(label, text) ? [index] : [];
  });
}

/** Vertically centred cells spread one record over several lines: the next record repeats a column. */
function findRecordStarts(block: Line[]): Line[] {
  const starts: Line[] = [];
  let usedColumns: number[] = [];
  for (const line of block.filter(({ keyColumns }) => keyColumns.length > 0)) {
    if (
      starts.length === 0 ||
      line.keyColumns.some((column) => usedColumns.includes(column))
    ) {
      starts.push(line);
      usedColumns = [];
    }
    usedColumns.push(...line.keyColumns);
  }
  return starts;
}

/** Attaches each wrapped line to the nearest record. The table ends at lines that are near none. */
function groupIntoRecords(lines: Line[], headers: Header[]): Line[][] {
  const records: Line[][] = [];
  for (const block of splitIntoBlocks(lines, headers)) {
    const starts = findRecordStarts(block);
    if (starts.length === 0) break;
    const groups = starts.map((): Line[] => []);
    let index = 0;
    for (const [position, line] of block.entries()) {
      const [current, next] = [starts[index], starts[index + 1]];
      const previous = block[position - 1];
      const isPastCurrent = current && previous && line.top > current.top;
      if (
        next &&
        (line === next ||
          (isPastCurrent &&
            next.top - line.bottom < TIE_MARGIN * (line.top - previous.bottom)))
      )
        index++;
      groups[index]?.push(line);
    }
    records.push(...groups);
  }
  return records;
}

/** Runs of lines that are set close together, up to the first line of text across the columns. */
function splitIntoBlocks(lines: Line[], headers: Header[]): Line[][] {
  const blocks: Line[][] = [];
  let bottom = -Infinity;
  for (const line of lines) {
    if (line.keyColumns.length === 0 && spansColumns(line, headers)) break;
    const fontSize = Math.max(...line.cells.map((cell) => cell.fontSize));
    if (line.top - bottom > MAX_WRAP_PITCH * fontSize) blocks.push([]);
    blocks.at(-1)?.push(line);
    bottom = Math.max(bottom, line.bottom);
  }
  return blocks;
}

function spansColumns({ cells }: Line, headers: Header[]): boolean {
  return cells.some(
    (cell) =>
      headers.filter(
        ({ left, right }) => left < cell.right && cell.left < right,
      ).length > 1,
  );
}

function toRecord(lines: Line[], headers: Header[]): TableRecord {
  const texts = new Map<Label, string>();
  headers.forEach(({ label }, index) => {
    if (!label || !describesFirearm(label.field)) return;
    texts.set(
      label,
      lines.flatMap(({ pieces }) => pieces[index]?.text ?? []).join("\n"),
    );
  });
  return { cells: lines.flatMap(({ cells }) => cells), texts };
}

/** "UN" is a header, but also the usual value under it. */
function isUnit({ folded }: Cell): boolean {
  return /^(?:un|unid|unidade)\.?$/.test(folded);
}
