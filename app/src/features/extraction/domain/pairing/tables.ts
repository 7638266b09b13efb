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
  isRecordStart: boolean;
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
    records.push(...groupIntoRecords(lines, headers, cell.fontSize));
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
    if (isLabelCell(cell) && findProducts(cell.words).length === 0)
      endY = cell.top - fontSize / 2;
    body.push(cell);
    bottom = Math.max(bottom, cell.bottom);
  }
  return groupIntoRows(body.filter(({ top }) => top < endY)).map((cells) => {
    const pieces = splitIntoColumns(cells, headers);
    return {
      cells,
      pieces,
      top: cells[0]?.top ?? 0,
      isRecordStart: startsRecord(pieces, headers),
    };
  });
}

/** A record fills several columns, one of them with a value that cannot be the rest of another. */
function startsRecord(
  pieces: (TextBox | undefined)[],
  headers: Header[],
): boolean {
  const filledCount = pieces.filter(Boolean).length;
  return (
    filledCount >= 2 &&
    headers.some(({ label }, index) => {
      const text = pieces[index]?.text;
      if (!label || !text || !describesFirearm(label.field)) return false;
      const isFreeText =
        label.field === "make" ||
        label.field === "model" ||
        label.field === "calibre";
      return (
        (!isFreeText ||
          (filledCount > headers.length / 2 && /\d/.test(text))) &&
        isValueFor(label, text)
      );
    })
  );
}

/** Attaches each wrapped line to the nearest record. The table ends at a line that is near none. */
function groupIntoRecords(
  lines: Line[],
  headers: Header[],
  fontSize: number,
): TableRecord[] {
  const groups: Line[][] = [];
  let pending: Line[] = [];
  for (const [index, line] of lines.entries()) {
    if (line.isRecordStart) {
      groups.push([...pending, line]);
      pending = [];
      continue;
    }
    const next = lines[index + 1];
    const distanceAbove = line.top - (groups.at(-1)?.at(-1)?.top ?? -Infinity);
    const distanceBelow = next?.isRecordStart ? next.top - line.top : Infinity;
    const size = Math.max(fontSize, line.cells[0]?.fontSize ?? 0);
    if (
      Math.min(distanceAbove, distanceBelow) > MAX_WRAP_PITCH * size ||
      spansColumns(line, headers)
    )
      break;
    if (distanceBelow < TIE_MARGIN * distanceAbove) pending.push(line);
    else groups.at(-1)?.push(line);
  }
  return groups.map((group) => toRecord(group, headers));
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
