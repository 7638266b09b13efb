import { getBoxesInRange, getOverlap } from "../layout/neighbors";
import { type Cell, isLabelCell, type Page } from "../text/page";

const MAX_DISTANCE = 4;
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

function getGap(upper: Cell, lower: Cell): number {
  return lower.top - upper.bottom;
}
