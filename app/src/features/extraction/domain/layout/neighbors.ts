import type { TextBox } from "./textBox";

/** Vertical distance, in font sizes, within which two boxes count as side by side. */
const SIDE_BY_SIDE_TOLERANCE = 0.6;

/** The boxes whose first line lies in `minY..maxY`. `boxes` is sorted by `top`. */
export function getBoxesInRange<Box extends TextBox>(
  boxes: Box[],
  minY: number,
  maxY: number,
): Box[] {
  return boxes.slice(findFirstIndex(boxes, minY), findFirstIndex(boxes, maxY));
}

/** The boxes side by side with `box`, itself included, from left to right. */
export function getRow<Box extends TextBox>(boxes: Box[], box: Box): Box[] {
  const reach = 3 * box.fontSize;
  return getBoxesInRange(boxes, box.top - reach, box.bottom + reach)
    .filter((other) => other === box || isSideBySide(box, other))
    .sort((a, b) => a.left - b.left);
}

/** The width that two ranges share; negative for the gap between them. */
export function getOverlap(
  a: { left: number; right: number },
  b: { left: number; right: number },
): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

function isSideBySide(a: TextBox, b: TextBox): boolean {
  const tolerance = (SIDE_BY_SIDE_TOLERANCE * (a.fontSize + b.fontSize)) / 2;
  return (
    a.top - b.bottom < tolerance &&
    b.top - a.bottom < tolerance &&
    getOverlap(a, b) <= 0
  );
}

function findFirstIndex(boxes: TextBox[], minY: number): number {
  let low = 0;
  let high = boxes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((boxes[middle]?.top ?? Infinity) < minY) low = middle + 1;
    else high = middle;
  }
  return low;
}
