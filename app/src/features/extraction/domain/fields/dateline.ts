import { getBoxesInRange } from "../layout/neighbors";
import type { Cell, Page } from "../text/page";
import { type DateMatch, type DateOrder, findDates } from "../values/dates";

const MAY_BE_DATELINE = /[,/–-].*\d\d|dois mil| de \d/;
const MAX_DATELINE_LENGTH = 160;
const MAX_PLACE_LENGTH = 60;
const PLACE =
  /(?:^|\n|\. )(?:Local e data:? )?[A-ZÀ-Ú][A-Za-zÀ-ú'. -]{2,40}(?:(?: ?[/|,–-] ?| \()[A-Z]{2}\)?[,.]?|,| [–-])(?: em| aos?| on)?\s?$/i;
const ENDS_LINE = /^(?:\.? ?$|\.\s|\n)/;
const MAX_LABEL_DISTANCE = 2.5;

/** The date of the "place, date" line above a signature, if `cell` ends with one. */
export function findDateline(
  page: Page,
  cell: Cell,
  order: DateOrder,
): DateMatch | undefined {
  if (!MAY_BE_DATELINE.test(cell.text.slice(-MAX_DATELINE_LENGTH)))
    return undefined;
  const match = findDates(cell.folded, order).at(-1);
  if (!match || !ENDS_LINE.test(cell.text.slice(match.end))) return undefined;

  if (match.start === 0)
    return isUnlabelledDateInWords(page, cell) ? match : undefined;

  const prefixStart = Math.max(match.start - MAX_PLACE_LENGTH, 0);
  const place = PLACE.exec(cell.text.slice(prefixStart, match.start));
  if (!place || (place.index === 0 && prefixStart > 0)) return undefined;
  const isOtherField = cell.labels.some(
    ({ start, field, subject }) =>
      start >= prefixStart + place.index &&
      (subject !== undefined || (field !== "issueDate" && field !== "number")),
  );
  return isOtherField || isBirthplace(page, cell) ? undefined : match;
}

/** A dateline may omit the place. Text without digits beside or above the date could be its label. */
function isUnlabelledDateInWords(page: Page, cell: Cell): boolean {
  const neighbors = getPrecedingCells(page, cell);
  return (
    cell.folded.includes(" de ") &&
    neighbors.every(
      ({ text, top }) =>
        top < cell.top - cell.fontSize && /\d[^:]*$/.test(text),
    )
  );
}

function isBirthplace(page: Page, cell: Cell): boolean {
  return getPrecedingCells(page, cell).some(({ folded }) =>
    /(?:nascimento|birth):?$/.test(folded),
  );
}

/** The cells just above `cell` or to its left. */
function getPrecedingCells(page: Page, cell: Cell): Cell[] {
  const nearby = getBoxesInRange(
    page,
    cell.top - MAX_LABEL_DISTANCE * cell.fontSize,
    cell.top + cell.fontSize / 2,
  );
  return nearby.filter((other) => other !== cell && other.left < cell.right);
}
