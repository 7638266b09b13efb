/** A word or a run of words on an upright page. X grows to the right and Y downwards. */
export interface TextFragment {
  text: string;
  left: number;
  right: number;
  centerY: number;
  fontSize: number;
}

/** What every source produces. Units are arbitrary but uniform within a page. */
export interface TextPage {
  fragments: TextFragment[];
  /** OCR output has spelling errors and imprecise positions; a PDF's text layer has neither. */
  isRecognized: boolean;
}

export interface Point {
  x: number;
  y: number;
}

/** The position of `point` after a rotation that makes the direction `angle` horizontal. */
export function unrotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}

export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
