import { getRow } from "../layout/neighbors";
import { cutAtSentenceEnd, getInlineText } from "../pairing/inline";
import { findTableRecords, type TableRecord } from "../pairing/tables";
import type { Label } from "../text/labels";
import type { Cell, Page } from "../text/page";
import { type FirearmValues, readDescription } from "../values/descriptions";
import { findProducts, isFirearm, readProduct } from "../values/products";
import { isValueFor, readFirearmValues } from "../values/readValue";
import { type FirearmField, isFirearmField } from "../vocabulary/labels";

import { selectFirearmPairs } from "./firearmPairs";
import type { ParsedPage } from "./parsedDocument";

/** Values that a page gives for a firearm. */
export interface Mention {
  values: FirearmValues;
  rank: number;
  /** False where the words may be about firearms in general: "não autoriza fuzil de calibre 12". */
  isSpecific: boolean;
}

/** A form's field outranks a sentence, which may be a note or the name of a club. */
const PROSE_PENALTY = 2;
const UNLABELLED_RANK = 4;
/** A row names its product first, or after an item number. */
const LEADING_CELL_COUNT = 2;
const MAX_DESCRIPTION_LENGTH = 160;

const BARE_SERIAL = /^\d?[A-Z]{1,4}[ -]?\d{5,}[A-Z]?$/;
const CHECKBOX_START = /[([☐]/;

export function findFirearmMentions({
  page,
  pairs,
  hasCaptions,
}: ParsedPage): Mention[] {
  const records = hasCaptions ? [] : findTableRecords(page);
  const tableLabels = new Set(
    records.flatMap(({ texts }) => [...texts.keys()]),
  );
  const excludedCells = new Set(
    records
      .filter((record) => !isFirearmRecord(record))
      .flatMap(({ cells }) => cells),
  );
  const freePairs = pairs.filter(
    ({ label, cell }) => !tableLabels.has(label) && !excludedCells.has(cell),
  );
  return [
    ...records.filter(isFirearmRecord).flatMap(readRecord),
    ...selectFirearmPairs(page, freePairs).map(({ label, text, isProse }) =>
      toMention(label, text, isProse),
    ),
    ...page
      .filter((cell) => !excludedCells.has(cell))
      .flatMap(readDescriptions),
    ...(pairs.some(({ label }) => isFirearmField(label.field))
      ? []
      : readHeaderlessRows(page)),
  ];
}

/** False for a row of ammunition, of an accessory, or of a supplier with its SIGMA number. */
function isFirearmRecord({ cells, texts }: TableRecord): boolean {
  const entries = [...texts];
  // Another column can name ammunition that goes with the firearm.
  const [listedProduct] = entries.flatMap(([{ field }, text]) =>
    field === "firearmType" || field === "description"
      ? (readProduct(text) ?? [])
      : [],
  );
  if (listedProduct) return isFirearm(listedProduct);
  if (
    entries.some(
      ([label, text]) => label.field === "serial" && isValueFor(label, text),
    )
  )
    return true;
  const [product] = cells
    .slice(0, LEADING_CELL_COUNT)
    .flatMap(({ words }) => findProducts(words));
  if (product) return isFirearm(product.meaning);
  const section = cells[0]?.section;
  return (
    section !== "otherProduct" &&
    !(section === "thirdParty" && texts.size === 1)
  );
}

function readRecord({ texts }: TableRecord): Mention[] {
  return [...texts]
    .filter(([label]) => !label.subject)
    .map(([label, text]) => toMention(label, text, false));
}

/** The serials of a table that continues on a page without repeating its header. */
function readHeaderlessRows(page: Page): Mention[] {
  return page
    .filter(
      ({ words }) =>
        words.length <= 2 &&
        findProducts(words).some(({ meaning }) => isFirearm(meaning)),
    )
    .flatMap(
      (cell) =>
        getRow(page, cell).find(({ text }) => BARE_SERIAL.test(text)) ?? [],
    )
    .map(({ text }) => ({
      values: { serial: text },
      rank: UNLABELLED_RANK,
      isSpecific: true,
    }));
}

function toMention(label: Label, text: string, isProse: boolean): Mention {
  const isUnlabelled = label.field === "description" && !label.parts;
  return {
    values: readFirearmValues(label, text, isProse),
    rank: isUnlabelled
      ? UNLABELLED_RANK
      : label.rank + (isProse ? PROSE_PENALTY : 0),
    isSpecific: !isProse,
  };
}

/** "Pistola Taurus G2C 9mm", or the bare "pistola" of "uma pistola, marca ...". */
function readDescriptions(cell: Cell): Mention[] {
  const products = findProducts(cell.words);
  // A cell that holds only the species has lost its label, or is the firearm's heading.
  const isOnlySpecies =
    cell.words.length === products.length && !CHECKBOX_START.test(cell.text);
  return products.flatMap(({ meaning, start }) => {
    if (!isFirearm(meaning)) return [];
    const next = products.find(
      (other) => other.start > start && other.meaning !== meaning,
    );
    const end = Math.min(
      next?.start ?? Infinity,
      start + MAX_DESCRIPTION_LENGTH,
    );
    const clause = cutAtSentenceEnd(cell.text.slice(start, end));
    const values = readDescription(clause);
    const fields = getLabelledFields(cell, start, start + clause.length);
    const isSpecific =
      isOnlySpecies ||
      values.make !== undefined ||
      fields.some((field) => field !== "calibre");
    return isSpecific || values.calibre || fields.length > 0
      ? [{ values, rank: UNLABELLED_RANK, isSpecific }]
      : [];
  });
}

function getLabelledFields(
  cell: Cell,
  start: number,
  end: number,
): FirearmField[] {
  return cell.labels
    .filter(
      (label) =>
        label.start > start &&
        label.start < end &&
        getInlineText(cell, label) !== "",
    )
    .map(({ field }) => field)
    .filter(isFirearmField);
}
