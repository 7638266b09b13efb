import { getRow } from "../layout/neighbors";
import { cutAtSentenceEnd } from "../pairing/inline";
import type { Pair } from "../pairing/pair";
import { isListMarker } from "../text/labels";
import type { Page } from "../text/page";
import { findProducts, isFirearm, readProduct } from "../values/products";
import { describesFirearm, ORDINARY_WORDS } from "../vocabulary/labels";
import type { Section } from "../vocabulary/sections";

import { findAntecedent } from "./ownership";

/** What the preceding labels of a section were about. */
interface Context {
  section: Section;
  isAboutOtherProduct: boolean;
  hasFirearm: boolean;
}

/** In characters. */
const MAX_PRODUCT_DISTANCE = 60;
const OF_AMMUNITION = /^ d[aeo]s? muni/;

/** Drops the pairs that give the make or calibre of ammunition, or the SIGMA number of a shop. */
export function selectFirearmPairs(page: Page, pairs: Pair[]): Pair[] {
  const selected: Pair[] = [];
  let context = createContext("main");
  for (const pair of pairs) {
    if (!describesFirearm(pair.label.field)) continue;
    if (pair.cell.section !== context.section)
      context = createContext(pair.cell.section);
    context = advanceContext(context, pair);
    if (isAboutFirearm(page, pair, context)) selected.push(pair);
  }
  return selected;
}

function createContext(section: Section): Context {
  return {
    section,
    isAboutOtherProduct: section === "otherProduct",
    hasFirearm: false,
  };
}

function advanceContext(context: Context, { label, text }: Pair): Context {
  if (label.field === "serial")
    return { ...context, isAboutOtherProduct: false, hasFirearm: true };
  const namesProduct =
    label.field === "firearmType" || label.field === "description";
  const product = namesProduct ? readProduct(text) : null;
  if (!product) return context;
  return {
    ...context,
    isAboutOtherProduct: !isFirearm(product),
    hasFirearm: context.hasFirearm || isFirearm(product),
  };
}

function isAboutFirearm(page: Page, pair: Pair, context: Context): boolean {
  const { field, subject } = pair.label;
  if (isOrdinaryWord(pair)) return false;
  if (field === "serial") return true;
  if (field !== "registrationNo")
    return !context.isAboutOtherProduct && !followsOtherProduct(page, pair);
  if (subject) return subject === "craf";
  const isThirdPartySection =
    context.section === "thirdParty" || context.section === "examiner";
  return (
    (context.hasFirearm || !isThirdPartySection) &&
    !followsThirdParty(page, pair)
  );
}

/** "Marca", "modelo" and "série" also occur in names and sentences that have nothing to do with a firearm. */
function isOrdinaryWord({ cell, label, isProse }: Pair): boolean {
  if (
    !isProse ||
    !ORDINARY_WORDS.has(cell.folded.slice(label.start, label.end))
  )
    return false;
  if (isListMarker(cell.folded.slice(0, label.start))) return false;
  const index = cell.labels.indexOf(label);
  const adjoinsFirearmLabel = [
    cell.labels[index - 1],
    cell.labels[index + 1],
  ].some(
    (other) =>
      other &&
      describesFirearm(other.field) &&
      other.field !== "registrationNo",
  );
  const followsFirearm = findProducts(cell.words).some(
    ({ meaning, end }) =>
      isFirearm(meaning) &&
      end < label.start &&
      label.start - end < MAX_PRODUCT_DISTANCE,
  );
  return !adjoinsFirearmLabel && !followsFirearm;
}

/** Whether the last product named in the label's sentence or row is not a firearm. */
function followsOtherProduct(page: Page, { cell, label }: Pair): boolean {
  if (OF_AMMUNITION.test(cell.folded.slice(label.end))) return true;
  // In "pistola com dois carregadores, marca X", the make is still the pistol's.
  const last = findProducts(cell.words).findLast(
    ({ meaning, start }) =>
      start < label.start &&
      (meaning !== "accessory" || isListMarker(cell.folded.slice(0, start))),
  );
  if (last) {
    const gap = cell.text.slice(last.end, label.start);
    return (
      !isFirearm(last.meaning) &&
      cutAtSentenceEnd(gap) === gap &&
      !/\barma\b/i.test(gap)
    );
  }
  const [first = cell] = getRow(page, cell);
  const product = first === cell ? undefined : findProducts(first.words)[0];
  return product?.wordIndex === 0 && !isFirearm(product.meaning);
}

/** Whether a company is the last thing that the label's sentence or row names before it. */
function followsThirdParty(page: Page, { cell, label }: Pair): boolean {
  if (findAntecedent(cell, label) === "thirdParty") return true;
  const rowLabels = getRow(page, cell).flatMap(({ labels }) => labels);
  const previous = rowLabels
    .slice(0, rowLabels.indexOf(label))
    .findLast(
      ({ field, subject }) => field !== "number" || subject === "thirdParty",
    );
  return previous?.subject === "thirdParty";
}
