import { getBoxesInRange, getOverlap, getRow } from "../layout/neighbors";
import { type Cell, isLabelCell, type Page } from "../text/page";

const MAX_DISTANCE = 4;
const MAX_LONE_CAPTION_DISTANCE = 2.4;
const CLEARLY_NEARER_RATIO = 0.85;
const MIN_LABEL_COUNT = 3;

/** Whether most labels sit clearly nearer to the text above them than to the text below. */
export function areLabelsNearerToTextAbove(page: Page): boolean {
  const labelCells = page.filter(
    ({ labels: [label] }) => label?.isStandalone && !label.hasColon,
  );
  const captionCount = labelCells.filter((cell) => {
    const reach = MAX_DISTANCE * cell.fontSize;
    const nearby = getBoxesInRange(
      page,
      cell.top - 2 * reach,
      cell.bottom + reach,
    ).filter((other) => other !== cell && !isLabelCell(other));
    const above = nearby.filter(
      (other) =>
        other.bottom < cell.top - cell.fontSize / 2 &&
        getOverlap(other, cell) > 0,
    );
    const below = nearby.filter(
      (other) => other.top > cell.bottom + cell.fontSize / 2,
    );
    const gapAbove = Math.min(...above.map((other) => getGap(other, cell)));
    const gapBelow = Math.min(
      reach,
      ...below.map((other) => getGap(cell, other)),
    );
    return gapAbove < CLEARLY_NEARER_RATIO * gapBelow;
  }).length;
  return captionCount >= Math.max(MIN_LABEL_COUNT, labelCells.length / 2);
}

/** Whether the text above `cell` is set closer to it than to anything else that could label it. */
export function isLoneCaption(page: Page, cell: Cell): boolean {
  const value = findCellAbove(page, cell);
  if (!value || getGap(value, cell) > MAX_LONE_CAPTION_DISTANCE * cell.fontSize)
    return false;
  const previous = findCellAbove(page, value);
  const hasLabelAbove =
    previous &&
    (isLabelCell(previous) ||
      getGap(previous, value) * CLEARLY_NEARER_RATIO < getGap(value, cell));
  return (
    !hasLabelAbove &&
    !getRow(page, value).some(
      (other) => other.left < value.left && other.labels[0]?.isStandalone,
    )
  );
}

function findCellAbove(page: Page, cell: Cell): Cell | undefined {
  const { top, fontSize } = cell;
  return getBoxesInRange(
    page,
    top - MAX_DISTANCE * fontSize,
    top - fontSize / 2,
  ).findLast((other) => getOverlap(other, cell) > 0);
}

function getGap(upper: Cell, lower: Cell): number {
  return lower.top - upper.bottom;
}
