import {
  continuesRunningText,
  isBrokenPhrase,
  isWrappedTitle,
  mustStartParagraph,
} from "../text/lineBreaks";

import { buildStacks, isAligned, isNextLine, type StackedLine } from "./stacks";
import { appendBox, type TextBox } from "./textBox";
import { getMedian } from "./textPage";

// Distances are in font sizes.
const MAX_SHORT_LINE_PITCH = 1.75;
const MAX_INDENT = 8;
/** Allows for the error in the estimated width of a word. */
const FIT_TOLERANCE = 1.5;

const LARGE_TYPE_RATIO = 1.15;
const MIN_LONG_LINE_LENGTH = 40;
const MIN_FULL_LINE_LENGTH = 18;
/** Some rules are quadratic in the length of a paragraph. */
const MAX_PARAGRAPH_LENGTH = 2000;

/** Joins each wrapped line to the line above it. */
export function joinWrappedLines(rows: TextBox[][]): TextBox[] {
  const bodySize = getMedian(rows.flat().map(({ fontSize }) => fontSize));
  return buildStacks(rows).flatMap((stack) => joinStack(stack, bodySize));
}

function joinStack(stack: StackedLine[], bodySize: number): TextBox[] {
  const paragraphs: TextBox[] = [];
  stack.forEach(({ box }, index) => {
    const paragraph = paragraphs.at(-1);
    if (
      paragraph &&
      continuesParagraph(paragraph.text, stack, index, bodySize)
    ) {
      appendBox(paragraph, box, "\n");
      paragraph.bottom = box.bottom;
    } else {
      paragraphs.push({ ...box, spans: [...box.spans] });
    }
  });
  return paragraphs;
}

function continuesParagraph(
  text: string,
  stack: StackedLine[],
  index: number,
  bodySize: number,
): boolean {
  const upper = stack[index - 1]?.box;
  const line = stack[index];
  if (!upper || !line || text.length > MAX_PARAGRAPH_LENGTH) return false;
  const lower = line.box;
  if (mustStartParagraph(text, lower.text)) return false;

  const isLong = upper.text.length >= MIN_LONG_LINE_LENGTH;
  if (!isLong && !isNextLine(upper, lower, MAX_SHORT_LINE_PITCH)) return false;
  const isInLine =
    Math.abs(lower.left - upper.left) < MAX_INDENT * upper.fontSize ||
    isAligned(upper, lower);
  if (isLong && !isInLine) return false;
  if (isBrokenPhrase(text, lower.text)) return true;
  const isLarge =
    Math.min(upper.fontSize, lower.fontSize) >= LARGE_TYPE_RATIO * bodySize;
  if (isLarge && isWrappedTitle(text, lower.text)) return true;

  const neighbors = stack
    .slice(Math.max(index - 3, 0), index + 2)
    .map(({ box }) => box);
  return (
    isInLine &&
    isFull(upper, lower, neighbors) &&
    continuesRunningText(text, lower.text, line.startsRow)
  );
}

/** Whether the first word of `lower` would have made `upper` wider than the lines around it. */
function isFull(upper: TextBox, lower: TextBox, neighbors: TextBox[]): boolean {
  const [firstWord = ""] = lower.text.split(" ", 1);
  const wordWidth =
    (getWidth(lower) * (firstWord.length + 1)) / lower.text.length;
  const indent = isAligned(upper, lower)
    ? 0
    : Math.max(upper.left - lower.left, 0);
  const neededWidth =
    indent + getWidth(upper) + wordWidth + FIT_TOLERANCE * upper.fontSize;
  return (
    upper.text.length >= MIN_FULL_LINE_LENGTH &&
    neededWidth >= Math.max(...neighbors.map(getWidth))
  );
}

function getWidth({ left, right }: TextBox): number {
  return right - left;
}
