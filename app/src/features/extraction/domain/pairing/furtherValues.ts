import { getBoxesInRange, getOverlap } from "../layout/neighbors";
import type { Label } from "../text/labels";
import { type Cell, isLabelCell, type Page } from "../text/page";
import { isValueFor } from "../values/readValue";
import type { LabelField } from "../vocabulary/labels";

import { getTextsToRight } from "./adjacent";

/** The fields whose values are distinctive enough to be recognized far from their label. */
const DISTINCTIVE_FIELDS = new Set<LabelField>([
  "issueDate",
  "expiryDate",
  "firearmType",
  "serial",
  "registrationNo",
]);
const MAX_ROW_PITCH = 4;
const MAX_LENGTH_DIFFERENCE = 4;

/**
 * The second value of a label that heads a column, or a row, of values. Two values are enough to
 * show that neither is the document's only one.
 */
export function findSecondValue(
  page: Page,
  cell: Cell,
  label: Label,
  firstText: string,
): string | undefined {
  if (!label.isStandalone || !DISTINCTIVE_FIELDS.has(label.field))
    return undefined;
  const series =
    [getTextsToRight(page, cell), getColumn(page, cell)].find(
      ([first]) => first === firstText,
    ) ?? [];
  const end = series.findIndex(
    (text) =>
      !isValueFor(label, text) ||
      Math.abs(text.length - firstText.length) > MAX_LENGTH_DIFFERENCE,
  );
  return series
    .slice(0, end < 0 ? undefined : end)
    .find((text) => text !== firstText);
}

function getColumn(page: Page, header: Cell): string[] {
  const texts: string[] = [];
  for (
    let cell = findCellBelow(page, header);
    cell && !isLabelCell(cell);
    cell = findCellBelow(page, cell)
  ) {
    texts.push(cell.text);
  }
  return texts;
}

function findCellBelow(page: Page, cell: Cell): Cell | undefined {
  const { bottom, fontSize } = cell;
  return getBoxesInRange(
    page,
    bottom + fontSize / 2,
    bottom + MAX_ROW_PITCH * fontSize,
  ).find((other) => other.top > bottom && getOverlap(other, cell) > 0);
}
