import { getBoxesInRange } from "../layout/neighbors";
import type { Cell, Page } from "../text/page";
import { type DateMatch, type DateOrder, findDates } from "../values/dates";

const MAY_BE_DATELINE = /[,/–-].*\d\d|dois mil/;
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
  if (!MAY_BE_DATELINE.test(cell.text)) return undefined;
  const match = findDates(cell.folded, order).at(-1);
  if (!match || !ENDS_LINE.test(cell.text.slice(match.end))) return undefined;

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

function isBirthplace(page: Page, cell: Cell): boolean {
  const nearby = getBoxesInRange(
    page,
    cell.top - MAX_LABEL_DISTANCE * cell.fontSize,
    cell.top + cell.fontSize / 2,
  );
  return nearby.some(
    ({ folded, left }) =>
      left < cell.right && /(?:nascimento|birth):?$/.test(folded),
  );
}
