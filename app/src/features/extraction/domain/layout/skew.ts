import { type Point, unrotatePoint } from "./textPage";

const DEGREE = Math.PI / 180;
const SEARCH_STEP = 0.1 * DEGREE;
const SEARCH_STEP_COUNT = 15;
/** With less text than this in multi-word lines, their direction is too imprecise to search near. */
const MIN_TOTAL_LENGTH_IN_FONT_SIZES = 12;
const WIDE_SEARCH_STEP_COUNT = 60;

interface Direction {
  angle: number;
  length: number;
}

/** The direction of the text, in radians. `lines` holds each line's word centres in reading order. */
export function estimateSkew(lines: Point[][], fontSize: number): number {
  const directions = lines.flatMap(getDirection);
  const totalLength = directions.reduce((sum, { length }) => sum + length, 0);
  const estimate = getWeightedMedianAngle(directions, totalLength);
  const stepCount =
    totalLength < MIN_TOTAL_LENGTH_IN_FONT_SIZES * fontSize
      ? WIDE_SEARCH_STEP_COUNT
      : SEARCH_STEP_COUNT;

  const centers = lines.flat();
  let best = { angle: estimate, score: -1 };
  for (let step = -stepCount; step <= stepCount; step++) {
    const angle = estimate + step * SEARCH_STEP;
    const score = scoreAlignment(centers, angle, fontSize / 2);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}

function getDirection(centers: Point[]): Direction[] {
  const first = centers[0];
  const last = centers.at(-1);
  if (!first || !last || first === last) return [];
  const [dx, dy] = [last.x - first.x, last.y - first.y];
  const angle = Math.atan2(dy, dx);
  // The range starts at -135° so that an upside-down page's angles do not straddle its ends.
  const unwrapped = angle < -135 * DEGREE ? angle + 360 * DEGREE : angle;
  return [{ angle: unwrapped, length: Math.hypot(dx, dy) }];
}

function getWeightedMedianAngle(
  directions: Direction[],
  totalLength: number,
): number {
  let cumulativeLength = 0;
  for (const { angle, length } of directions.sort(
    (a, b) => a.angle - b.angle,
  )) {
    cumulativeLength += length;
    if (cumulativeLength >= totalLength / 2) return angle;
  }
  return 0;
}

/** The energy of the projection profile, which peaks when the words fall into the fewest rows. */
function scoreAlignment(
  centers: Point[],
  angle: number,
  binHeight: number,
): number {
  const bins = new Map<number, number>();
  const axis = unrotatePoint({ x: 1, y: 0 }, angle);
  for (const { x, y } of centers) {
    const position = (y * axis.x + x * axis.y) / binHeight;
    const index = Math.floor(position);
    const fraction = position - index;
    bins.set(index, (bins.get(index) ?? 0) + 1 - fraction);
    bins.set(index + 1, (bins.get(index + 1) ?? 0) + fraction);
  }
  let energy = 0;
  // Summing adjacent bins makes the score insensitive to where the bin edges fall.
  bins.forEach((count, index) => {
    energy += (count + (bins.get(index + 1) ?? 0)) ** 2;
  });
  return energy;
}
