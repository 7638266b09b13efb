import { type TextFragment, type TextPage, unrotatePoint } from "./textPage";

/** The part of pdf.js's text item that the rules use. */
export interface PdfTextItem {
  str: string;
  /** The text matrix, in PDF space: Y grows upwards. */
  transform: number[];
  width: number;
}

const DIRECTION_COUNT = 24;
const CENTER_ABOVE_BASELINE = 0.35;

/**
 * One upright page for each direction of text, the fullest first. A diagonal watermark, a margin
 * note or the upside-down half of a folding card would otherwise cut through the rows.
 */
export function toPdfPages(items: PdfTextItem[]): TextPage[] {
  const groups = new Map<
    number,
    { angle: number; fragments: TextFragment[] }
  >();
  for (const item of items) {
    if (item.str.trim() === "") continue;
    const [a = 1, b = 0] = item.transform;
    const angle = Math.atan2(-b, a);
    const turn = angle / (2 * Math.PI) + 1;
    const direction = Math.round(turn * DIRECTION_COUNT) % DIRECTION_COUNT;
    const group = groups.get(direction) ?? { angle, fragments: [] };
    group.fragments.push(toFragment(item, group.angle));
    groups.set(direction, group);
  }
  return [...groups.values()]
    .map(({ fragments }) => ({ fragments, isRecognized: false }))
    .sort((a, b) => b.fragments.length - a.fragments.length);
}

function toFragment(
  { str, transform, width }: PdfTextItem,
  angle: number,
): TextFragment {
  const [, , c = 0, d = 1, x = 0, y = 0] = transform;
  const origin = unrotatePoint({ x, y: -y }, angle);
  const fontSize = Math.hypot(c, d);
  return {
    text: str,
    left: origin.x,
    right: origin.x + width,
    centerY: origin.y - CENTER_ABOVE_BASELINE * fontSize,
    fontSize,
  };
}
