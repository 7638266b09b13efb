import { findLabels } from "../text/labels";
import { foldText, splitWords } from "../text/words";
import type { FirearmField } from "../vocabulary/labels";

import { findCalibreStart, readCalibre } from "./calibres";
import { readName } from "./names";
import { findKnownMake, findProducts, isFirearm } from "./products";

export type FirearmValues = Partial<Record<FirearmField, string>>;

const MODEL_AFTER_MAKE = /^[\s/|·•]+(\w[^]*?)(?: [–—-] |$)/;

/** Reads an unlabelled description, such as "Pistola Taurus G2C 9mm". */
export function readDescription(fullText: string): FirearmValues {
  const text = cutAtFirstLabel(fullText);
  const folded = foldText(text);
  const [product] = findProducts(splitWords(text, folded));
  if (product && !isFirearm(product.meaning)) return {};

  const calibreStart = findCalibreStart(folded);
  const calibre =
    calibreStart < 0 ? null : readCalibre(text.slice(calibreStart), true);
  const beforeCalibre = calibreStart < 0 ? text : text.slice(0, calibreStart);
  return {
    firearmType: product?.meaning,
    calibre: calibre ?? undefined,
    ...readMakeAndModel(beforeCalibre),
  };
}

function readMakeAndModel(text: string): FirearmValues {
  const match = findKnownMake(text);
  if (!match) return {};
  const end = text.slice(0, match.end + 1).endsWith("S.A.")
    ? match.end + 1
    : match.end;
  const [, modelText = ""] = MODEL_AFTER_MAKE.exec(text.slice(end)) ?? [];
  const model = readName(modelText, true);
  // Without a digit, the words after the make are as likely to describe its finish or action.
  return {
    make: text.slice(match.start, end).replaceAll("\n", " "),
    model: model && /\d/.test(model) ? model : undefined,
  };
}

/** What follows a label is read through that label. */
function cutAtFirstLabel(text: string): string {
  const folded = foldText(text);
  const labels = findLabels(folded, splitWords(text, folded));
  return text.slice(
    0,
    labels.find(
      ({ field, hasNumberWord }) => field !== "number" || hasNumberWord,
    )?.start,
  );
}
