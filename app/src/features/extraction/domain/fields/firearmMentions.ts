import { getRow } from "../layout/neighbors";
import { getTextsToRight } from "../pairing/adjacent";
import { cutAtSentenceEnd, getInlineText } from "../pairing/inline";
import type { Pair } from "../pairing/pair";
import { findTables, type TableRecord } from "../pairing/tables";
import { isFirearmField, isListMarker } from "../text/labels";
import type { Cell, Page } from "../text/page";
import { type FirearmValues, readDescription } from "../values/descriptions";
import { findProducts, isFirearm, readProduct } from "../values/products";
import { readFirearmValues } from "../values/readValue";

import { findAntecedent } from "./ownership";
import type { ParsedPage } from "./parsedDocument";

/** Values that a page gives for a firearm. */
export interface Mention {
  values: FirearmValues;
  rank: number;
}

const UNLABELLED_RANK = 2;
const MAX_DESCRIPTION_LENGTH = 160;

export function findFirearmMentions({ page, pairs }: ParsedPage): Mention[] {
  const tables = findTables(page);
  const records = tables.flatMap((table) => table.records);
  const tableLabels = new Set(
    records.flatMap(({ texts }) => [...texts.keys()]),
  );
  const excludedCells = new Set(
    records.filter(isSupplyRecord).flatMap(({ cells }) => cells),
  );
  const freePairs = pairs.filter(
    ({ label, cell }) => !tableLabels.has(label) && !excludedCells.has(cell),
  );
  return [
    ...records.filter((record) => !isSupplyRecord(record)).flatMap(readRecord),
    ...readPairs(page, freePairs),
    ...page
      .filter((cell) => !excludedCells.has(cell))
      .flatMap(readDescriptions),
  ];
}

/** Whether a table's row lists ammunition or an accessory. */
function isSupplyRecord({ cells }: TableRecord): boolean {
  const [product] = cells.flatMap(({ words }) => findProducts(words));
  return product
    ? !isFirearm(product.meaning)
    : cells[0]?.section === "otherProduct";
}

function readRecord({ texts, cells }: TableRecord): Mention[] {
  const isThirdParty = cells[0]?.section === "thirdParty";
  return [...texts]
    .filter(
      ([label]) =>
        !label.subject &&
        !(isThirdParty && label.field === "registrationNo" && texts.size === 1),
    )
    .map(([label, text]) => ({
      values: readFirearmValues(label, text, false),
      rank:
        label.field === "description" && !label.parts
          ? UNLABELLED_RANK
          : label.rank,
    }));
}

function readPairs(page: Page, pairs: Pair[]): Mention[] {
  const mentions: Mention[] = [];
  let supplyCell: Cell | undefined;
  let hasFirearmInSection = false;
  let section = pairs[0]?.cell.section;
  for (const pair of pairs) {
    const { label, cell, text, isProse } = pair;
    if (!isFirearmField(label.field) && label.field !== "description") continue;
    if (cell.section !== section)
      [section, supplyCell, hasFirearmInSection] = [
        cell.section,
        undefined,
        false,
      ];

    const product = label.field === "firearmType" ? readProduct(text) : null;
    if (product) supplyCell = isFirearm(product) ? undefined : cell;
    const isIdentifier =
      label.field === "serial" || label.field === "registrationNo";
    hasFirearmInSection ||=
      label.field === "serial" || (product !== null && isFirearm(product));
    const isSupply =
      supplyCell !== undefined ||
      (section === "otherProduct" && !hasFirearmInSection);
    if (!isIdentifier && (isSupply || followsSupply(page, pair))) continue;
    if (
      label.field === "registrationNo" &&
      isForeignRegistration(page, pair, hasFirearmInSection)
    )
      continue;

    const rank =
      label.field === "description" && !label.parts
        ? UNLABELLED_RANK
        : label.rank;
    mentions.push({ values: readFirearmValues(label, text, isProse), rank });
    if (label.field === "serial" && label.isStandalone)
      mentions.push(...readFurtherColumns(page, pair));
  }
  return mentions;
}

/** Whether ammunition, and not a firearm, is the last product named before the label. */
function followsSupply(page: Page, { cell, label }: Pair): boolean {
  const inCell = findProducts(cell.words).filter(
    ({ start }) => start < label.start,
  );
  const last = inCell.findLast(
    ({ meaning, start }) =>
      meaning !== "accessory" || isListMarker(cell.folded.slice(0, start)),
  );
  if (last) {
    const gap = cell.text.slice(last.end, label.start);
    return (
      !isFirearm(last.meaning) &&
      cutAtSentenceEnd(gap) === gap &&
      !/\barma\b/i.test(gap)
    );
  }
  if (/^ d[aeo]s? muni/.test(cell.folded.slice(label.end))) return true;
  const [first] = getRow(page, cell);
  const product =
    first && first !== cell ? findProducts(first.words)[0] : undefined;
  return product?.wordIndex === 0 && !isFirearm(product.meaning);
}

/** Shops and clubs have SIGMA numbers too. */
function isForeignRegistration(
  page: Page,
  { label, cell }: Pair,
  hasFirearmInSection: boolean,
): boolean {
  if (label.subject) return label.subject !== "craf";
  if (findAntecedent(cell, label) === "thirdParty") return true;
  const previousLabels = getRow(page, cell).flatMap((other) =>
    other.left > cell.left
      ? []
      : other.labels
          .filter(({ start }) => other !== cell || start < label.start)
          .map((found) => ({ found, other })),
  );
  const last = previousLabels.findLast(
    ({ found }) => found.field !== "number" || found.subject === "thirdParty",
  );
  if (
    last &&
    (last.found.subject === "thirdParty" ||
      last.other.folded.startsWith("cnpj", last.found.start))
  )
    return true;
  return (
    (cell.section === "thirdParty" || cell.section === "examiner") &&
    !hasFirearmInSection
  );
}

/** A table with its labels on the left has a column for each firearm. */
function readFurtherColumns(
  page: Page,
  { label, cell, text }: Pair,
): Mention[] {
  const [first, ...others] = getTextsToRight(page, cell);
  if (first !== text) return [];
  return others
    .filter((other) => /^[A-Z\d -]{6,12}$/.test(other))
    .map((other) => ({
      values: readFirearmValues(label, other, false),
      rank: label.rank,
    }));
}

/** "Pistola Taurus G2C 9mm", or the bare "pistola" of "uma pistola, marca ...". */
function readDescriptions(cell: Cell): Mention[] {
  const products = findProducts(cell.words);
  return products.flatMap(({ meaning, start }, index) => {
    if (!isFirearm(meaning)) return [];
    const nextStart = products.find(
      (other, otherIndex) => otherIndex > index && other.meaning !== meaning,
    )?.start;
    const clause = cutAtSentenceEnd(
      cell.text.slice(
        start,
        Math.min(nextStart ?? Infinity, start + MAX_DESCRIPTION_LENGTH),
      ),
    );
    const labelIndex = cell.labels.findIndex(
      (label) =>
        label.start > start &&
        label.start < start + clause.length &&
        (label.field !== "number" || label.hasNumberWord),
    );
    const label = cell.labels[labelIndex];
    const values = readDescription(clause);
    const hasLabelledValue =
      label &&
      isFirearmField(label.field) &&
      getInlineText(cell, labelIndex) !== "";
    // A cell that holds only the species has lost its label, or is the firearm's heading.
    const isWholeCell =
      cell.words.length === products.length && !/[(\[☐]/.test(cell.text);
    return isWholeCell || hasLabelledValue || values.make || values.calibre
      ? [{ values, rank: UNLABELLED_RANK }]
      : [];
  });
}
