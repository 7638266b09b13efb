import { findLabels } from "../text/labels";
import { foldText, splitWords } from "../text/words";
import type { FirearmField } from "../vocabulary/labels";

import { findCalibreStart, readCalibre } from "./calibres";
import { readName } from "./names";
import { findKnownMake, findProducts, isFirearm } from "./products";

export type FirearmValues = Partial<Record<FirearmField, string>>;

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
  const make = findKnownMake(beforeCalibre);
  const modelText = make
    ? beforeCalibre.slice(make.end).replace(/^\.?[ /]+/, "")
    : "";
  const model = /^[(,;]/.test(modelText)
    ? null
    : readName(modelText.split(/ [–—-] /)[0] ?? "", true);
  return {
    firearmType: product?.meaning,
    make:
      make &&
      text.slice(
        make.start,
        make.end + (/\.A\.$/.test(text.slice(0, make.end + 1)) ? 1 : 0),
      ),
    model: model ?? undefined,
    calibre: calibre ?? undefined,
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
