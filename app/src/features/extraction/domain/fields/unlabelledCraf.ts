import { FIREARM_TYPES } from "@/features/firearms/domain/firearm";

import { EMPTY_FIELDS, type ExtractedFields } from "../extractedFields";
import type { Cell, Page } from "../text/page";
import { findCalibreStart, readCalibre } from "../values/calibres";
import { findDates } from "../values/dates";
import { findKnownMake, findProducts } from "../values/products";

import { chooseValue } from "./candidates";

const SERIAL = /^(?:\d?[A-Z]{1,3}[ -]?\d{5,8})$/;
const SIGMA_NUMBER = /^\d{6,7}$/;
const MAX_VALIDITY_YEARS = 10;

/**
 * Reads the Army's CRAF whose labels are part of the background picture. Each value is known by its
 * form alone, so a field is filled only if exactly one cell has that form.
 */
export function extractUnlabelledCraf(pages: Page[]): ExtractedFields | null {
  const cells = pages.flat();
  const chooseCell = (
    read: (cell: Cell) => string | null | undefined | false,
  ): string | null =>
    chooseValue(
      cells
        .flatMap((cell) => read(cell) || [])
        .map((value) => ({ value, rank: 0 })),
    );

  const product = chooseCell(
    ({ words }) => words.length <= 2 && findProducts(words)[0]?.meaning,
  );
  const firearmType = FIREARM_TYPES.find((type) => type === product);
  const serial = chooseCell(({ text }) => SERIAL.test(text) && text);
  const sigmaNumber = chooseCell(({ text }) => SIGMA_NUMBER.test(text) && text);
  if (!firearmType || !serial || !sigmaNumber) return null;
  return {
    ...EMPTY_FIELDS,
    ...readDates(cells),
    kind: "craf",
    number: sigmaNumber,
    registrationNo: sigmaNumber,
    firearmType,
    serial,
    make: chooseCell(({ text }) => findKnownMake(text)?.start === 0 && text),
    calibre: chooseCell(
      ({ text, folded }) =>
        (findCalibreStart(folded) === 0 || /permitido|restrito/.test(folded)) &&
        readCalibre(text, false),
    ),
  };
}

function readDates(cells: Cell[]): Partial<ExtractedFields> {
  const dates = cells.flatMap(({ folded }) => {
    const [match] = findDates(folded, "dayFirst");
    return match?.date && match.start === 0 && match.end === folded.length
      ? [match.date]
      : [];
  });
  const [issueDate, expiryDate, extraDate] = [...new Set(dates)].sort();
  if (!issueDate || !expiryDate || extraDate) return {};
  // A longer interval starts at a date of birth.
  return parseInt(expiryDate, 10) - parseInt(issueDate, 10) <=
    MAX_VALIDITY_YEARS
    ? { issueDate, expiryDate }
    : {};
}
