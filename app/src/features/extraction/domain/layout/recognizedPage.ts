import type { RecognizedText } from "@/platform/textRecognizer";

import { estimateSkew } from "./skew";
import {
  getMedian,
  type Point,
  type TextFragment,
  type TextPage,
  unrotatePoint,
} from "./textPage";

type RecognizedLine = RecognizedText["blocks"][number]["lines"][number];

interface WordBox {
  text: string;
  center: Point;
  width: number;
  height: number;
}

/** Ruled lines and page edges, which OCR reads as characters. */
const RULING = /^[|_[\]¦\s]*$|^\|[Il1]$|^[Il]\|$/;
const MIN_SIZE_RATIO = 0.38;
const FONT_SIZE_PER_INK_HEIGHT = 1.3;
const MAX_FONT_SIZE_PER_CHARACTER_WIDTH = 2.2;

/** Converts OCR output to an upright page, however the photo was tilted or turned. */
export function toRecognizedPage({ blocks }: RecognizedText): TextPage {
  const lines = blocks.flatMap((block) => block.lines.map(getWordBoxes));
  const typicalSize = getMedian(
    lines.flat().map((box) => Math.min(box.width, box.height)),
  );
  const angle = estimateSkew(
    lines.map((boxes) => boxes.map((box) => box.center)),
    Math.max(typicalSize, 1),
  );
  const fragments = lines
    .filter((boxes) => boxes.some(({ text }) => /[A-Za-z\d()]/.test(text)))
    .flatMap((boxes) =>
      toFragments(boxes.map((box) => unrotateBox(box, angle))),
    );
  // Leader dots and specks are read as tiny words.
  const minSize =
    MIN_SIZE_RATIO * getMedian(fragments.map(({ fontSize }) => fontSize));
  return {
    fragments: fragments.filter(({ fontSize }) => fontSize >= minSize),
    isRecognized: true,
  };
}

function getWordBoxes(line: RecognizedLine): WordBox[] {
  const hasWordFrames = line.elements.some((element) => element.frame);
  const elements = hasWordFrames ? line.elements : [line];
  return elements.flatMap(({ text, frame }, index) => {
    // Between two words, "|" is more often a misread "/" than a ruled line.
    const isSeparator =
      text === "|" && index > 0 && index < elements.length - 1;
    if (!frame || (RULING.test(text) && !isSeparator)) return [];
    const { left, top, width, height } = frame;
    return [
      {
        text,
        width,
        height,
        center: { x: left + width / 2, y: top + height / 2 },
      },
    ];
  });
}

/** A frame bounds the rotated word, so it is larger than the word: this solves for the word's size. */
function unrotateBox(
  { text, center, width, height }: WordBox,
  angle: number,
): WordBox {
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const determinant = cosine ** 2 - sine ** 2;
  return {
    text,
    center: unrotatePoint(center, angle),
    width: Math.max((width * cosine - height * sine) / determinant, 1),
    height: Math.max((height * cosine - width * sine) / determinant, 1),
  };
}

/** The words of a line share one height and one centre, which cancels ascenders and descenders. */
function toFragments(boxes: WordBox[]): TextFragment[] {
  const words = boxes.filter((box) => box.text.length > 1);
  const samples = words.length > 0 ? words : boxes;
  const centerY = getMedian(samples.map((box) => box.center.y));
  const fontSize = Math.min(
    FONT_SIZE_PER_INK_HEIGHT * getMedian(samples.map((box) => box.height)),
    MAX_FONT_SIZE_PER_CHARACTER_WIDTH *
      getMedian(samples.map((box) => box.width / box.text.length)),
  );
  return boxes.map(({ text, center, width }) => ({
    text,
    left: center.x - width / 2,
    right: center.x + width / 2,
    centerY,
    fontSize,
  }));
}
