import { getOverlap } from "./neighbors";
import type { TextBox } from "./textBox";

export interface StackedLine {
  box: TextBox;
  /** Whether nothing is printed to its left. */
  startsRow: boolean;
}

// Distances are in font sizes.
const MAX_STACK_PITCH = 2.6;
const ALIGNMENT_TOLERANCE = 1;

/** Chains each line to the one directly above it, if they could belong to one paragraph. */
export function buildStacks(rows: TextBox[][]): StackedLine[][] {
  const stacks: StackedLine[][] = [];
  let open: { stack: StackedLine[]; last: TextBox }[] = [];
  for (const row of rows) {
    const rowTop = row[0]?.top ?? 0;
    open = open.filter(
      ({ last }) => rowTop - last.bottom <= MAX_STACK_PITCH * last.fontSize,
    );
    for (const box of row) {
      const index = open.findLastIndex(({ last }) => getOverlap(last, box) > 0);
      const [above] = index < 0 ? [] : open.splice(index, 1);
      const stack =
        above && isNextLine(above.last, box, MAX_STACK_PITCH)
          ? above.stack
          : [];
      if (stack.length === 0) stacks.push(stack);
      stack.push({ box, startsRow: box === row[0] });
      open.push({ stack, last: box });
    }
  }
  return stacks;
}

/** Whether `lower` is placed and sized like the next line of `upper`, whatever they say. */
export function isNextLine(
  upper: TextBox,
  lower: TextBox,
  maxPitch: number,
): boolean {
  const fontSize = Math.max(upper.fontSize, lower.fontSize);
  const sizeRatio = Math.min(upper.fontSize, lower.fontSize) / fontSize;
  return (
    lower.top - upper.bottom <= maxPitch * fontSize &&
    sizeRatio > (upper.isNoisy ? 0.7 : 0.9)
  );
}

export function isAligned(upper: TextBox, lower: TextBox): boolean {
  const tolerance = ALIGNMENT_TOLERANCE * upper.fontSize;
  const leftOffset = lower.left - upper.left;
  const centerOffset = (leftOffset + lower.right - upper.right) / 2;
  return Math.abs(leftOffset) < tolerance || Math.abs(centerOffset) < tolerance;
}
