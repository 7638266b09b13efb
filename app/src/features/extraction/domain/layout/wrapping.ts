import { foldText } from "../text/words";
import { TITLES } from "../vocabulary/documents";
import {
  LINE_END_CONNECTORS,
  LINE_START_CONNECTORS,
} from "../vocabulary/grammar";

import { appendBox, type TextBox } from "./textBox";

// Distances are in font sizes.
const MAX_LINE_PITCH = 1.75;
const MAX_PROSE_LINE_PITCH = 2.6;
const ALIGNMENT_TOLERANCE = 1;
const MAX_INDENT = 8;

/** Some rules are quadratic in the length of a paragraph. */
const MAX_PARAGRAPH_LENGTH = 2000;
const MIN_PROSE_WORD_COUNT = 7;
const STARTS_WITH_LABEL = /^[^:,;]{1,40}:(?!\d\d)/;
const STARTS_WITH_LIST_MARKER = /^(?:\d{1,2}\s?[.)–-]\s|[a-z]\)|[•*–-]\s)/;
const ENDS_SENTENCE = /(?:[a-zà-ú]{4}|\d|\))[.!]$/i;
const ENDS_WITH_NUMBER_WORD = /(?:^| )(?:n\.?[º°]|n[uú]mero)$/i;

/** Consecutive words of the known titles, which can wrap anywhere. */
const TITLE_WORD_PAIRS = new Set(
  TITLES.flatMap(({ phrases }) => phrases).flatMap((phrase) => {
    const words = phrase.split(" ");
    return words.slice(1).map((word, index) => `${words[index]} ${word}`);
  }),
);

interface Paragraph {
  box: TextBox;
  lastLine: TextBox;
}

/** Joins each wrapped line to the line above it. The result is in reading order. */
export function joinWrappedLines(rows: TextBox[][]): TextBox[] {
  const boxes: TextBox[] = [];
  let openParagraphs: Paragraph[] = [];
  for (const row of rows) {
    const rowTop = row[0]?.top ?? 0;
    openParagraphs = openParagraphs.filter(
      ({ box }) => rowTop - box.bottom <= MAX_PROSE_LINE_PITCH * box.fontSize,
    );
    for (const line of row) {
      const index = openParagraphs.findLastIndex(
        ({ lastLine }) =>
          lastLine.left < line.right && line.left < lastLine.right,
      );
      const [paragraph] = index < 0 ? [] : openParagraphs.splice(index, 1);
      const hasRoom =
        paragraph && paragraph.box.text.length < MAX_PARAGRAPH_LENGTH;
      if (hasRoom && continuesLine(paragraph.lastLine, line, line === row[0])) {
        appendBox(paragraph.box, line, "\n");
        paragraph.box.bottom = line.bottom;
        openParagraphs.push({ box: paragraph.box, lastLine: line });
      } else {
        boxes.push(line);
        openParagraphs.push({ box: line, lastLine: { ...line } });
      }
    }
  }
  return boxes;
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

function continuesLine(
  upper: TextBox,
  lower: TextBox,
  startsRow: boolean,
): boolean {
  if (
    ENDS_SENTENCE.test(upper.text) ||
    STARTS_WITH_LIST_MARKER.test(lower.text)
  )
    return false;
  const upperWords = upper.text.split(" ");
  const isBroken = isBrokenPhrase(upper.text, upperWords, lower.text);
  if (upperWords.length < MIN_PROSE_WORD_COUNT) {
    return isBroken && isNextLine(upper, lower, MAX_LINE_PITCH);
  }
  const isIndentAcceptable =
    Math.abs(lower.left - upper.left) < MAX_INDENT * upper.fontSize;
  return (
    (isBroken || isProseContinuation(upper.text, lower.text, startsRow)) &&
    (isIndentAcceptable || isAligned(upper, lower)) &&
    isNextLine(upper, lower, MAX_PROSE_LINE_PITCH)
  );
}

function isBrokenPhrase(
  upperText: string,
  upperWords: string[],
  lowerText: string,
): boolean {
  const lastWord = upperWords.at(-1) ?? "";
  const [firstWord = ""] = lowerText.split(" ", 1);
  if (upperWords.length > 1 && LINE_END_CONNECTORS.has(foldText(lastWord)))
    return true;
  if (upperText.lastIndexOf("(") > upperText.lastIndexOf(")")) return true;
  if (/.[,/&]$/.test(upperText)) return true;
  if (STARTS_WITH_LABEL.test(lowerText)) return false;
  if (TITLE_WORD_PAIRS.has(foldText(`${lastWord} ${firstWord}`))) return true;
  if (ENDS_WITH_NUMBER_WORD.test(upperText) && !/\d/.test(lowerText))
    return true;
  if (
    upperWords.length > 2 &&
    /^[a-zà-ú]{2}/.test(firstWord) &&
    /[a-z]{2}/.test(upperText) &&
    !upperText.endsWith(":")
  )
    return true;
  return (
    LINE_START_CONNECTORS.has(foldText(firstWord)) ||
    /^\(\D+\)$/.test(lowerText)
  );
}

function isProseContinuation(
  upperText: string,
  lowerText: string,
  startsRow: boolean,
): boolean {
  const isProse = /,| [a-zà-ú]{4,} [a-zà-ú]/.test(upperText);
  const isFieldRow =
    STARTS_WITH_LABEL.test(upperText) && !/, [a-zà-ú]/.test(upperText);
  if (/^[a-zà-ú]/.test(lowerText)) return isProse;
  // With other text to its left, a line is usually the next value of a form or a table.
  const breaksMidClause =
    /(?:,| [a-zà-ú]+)$/.test(upperText) && /[a-zà-ú]{3}|\.$/.test(lowerText);
  if (!startsRow && !breaksMidClause) return false;
  return isProse && !isFieldRow && !STARTS_WITH_LABEL.test(lowerText);
}
