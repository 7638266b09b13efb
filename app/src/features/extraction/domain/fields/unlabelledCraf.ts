import { FIREARM_TYPES } from "@/features/firearms/domain/firearm";

import { EMPTY_FIELDS, type ExtractedFields } from "../extractedFields";
import { groupIntoRows } from "../layout/textBox";
import type { Cell, Page } from "../text/page";
import { findCalibreStart, readCalibre } from "../values/calibres";
import { findDates } from "../values/dates";
import { findKnownMake, findProducts } from "../values/products";

import { chooseValue } from "./candidates";

const IDENTIFIER = /^(?=(?:\D*\d){4})[A-Z\d]{1,4}[ -]?[A-Z\d]{4,9}$/;
const SIGMA_NUMBER = /^\d{6,7}$/;
const BARE_CALIBRE = /^\d{2,3}(?:$| ?\()/;
const MAX_VALIDITY_YEARS = 10;

/**
 * Reads the Army's CRAF whose labels are part of the background picture. Each value is known by its
 * form alone, so a field is filled only if exactly one cell has that form.
 */
export function extractUnlabelledCraf(pages: Page[]): ExtractedFields | null {
  const cells = pages.flatMap((page) => groupIntoRows(page).flat());
  const product = chooseText(
    cells.flatMap(
      ({ words }) =>
        (words.length <= 2 && findProducts(words)[0]?.meaning) || [],
    ),
  );
  const firearmType = FIREARM_TYPES.find((type) => type === product);
  // The holder's numbers come before the species.
  const firearmCells = cells.slice(
    cells.findIndex(({ words }) => findProducts(words).length > 0),
  );
  const identifiers = firearmCells
    .map(({ text }) => text)
    .filter((text) => IDENTIFIER.test(text));
  // The form prints the serial, which can be all digits too, before the SIGMA number.
  const sigmaNumber = identifiers.findLast((text) => SIGMA_NUMBER.test(text));
  if (!firearmType || !sigmaNumber || identifiers.length !== 2) return null;
  return {
    ...EMPTY_FIELDS,
    ...readDates(cells),
    kind: "craf",
    number: sigmaNumber,
    registrationNo: sigmaNumber,
    firearmType,
    serial: identifiers.find((text) => text !== sigmaNumber) ?? null,
    make: chooseText(
      cells
        .map(({ text }) => text)
        .filter((text) => findKnownMake(text)?.start === 0),
    ),
    calibre: chooseText(
      cells
        .filter(isCalibre)
        .flatMap(({ text }) => readCalibre(text, false) ?? []),
    ),
  };
}

function chooseText(texts: string[]): string | null {
  return chooseValue(texts.map((value) => ({ value, rank: 0 })));
}

function isCalibre({ folded }: Cell): boolean {
  return findCalibreStart(folded) === 0 || BARE_CALIBRE.test(folded);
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
