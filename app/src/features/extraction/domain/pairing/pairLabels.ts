import type { Label } from "../text/labels";
import type { Cell, Page } from "../text/page";
import { findKnownMake } from "../values/products";
import { isValueFor } from "../values/readValue";

import { getTextAbove, getTextBelow, getTextsToRight } from "./adjacent";
import { areLabelsNearerToTextAbove, isLoneCaption } from "./captions";
import { findSecondValue } from "./furtherValues";
import { getInlineText } from "./inline";
import type { Pair } from "./pair";

type Direction = "right" | "below" | "above";

/** A label and, for each direction, the text there if it has the form of its value. */
interface Options {
  cell: Cell;
  label: Label;
  inlineText?: string;
  texts: Partial<Record<Direction, string>>;
}

/** Finds the value of each label: after it in its cell, to its right, below it or above it. */
export function pairLabels(page: Page): {
  pairs: Pair[];
  hasCaptions: boolean;
} {
  const allOptions = page.flatMap((cell) =>
    cell.labels.flatMap((label) =>
      label.field === "other" ? [] : getOptions(page, cell, label),
    ),
  );
  const hasCaptions = detectCaptions(page, allOptions);
  const vertical = hasCaptions ? "above" : "below";
  const references = allOptions.filter(
    (options) =>
      getOnlyDirection(options, vertical) && isSelfEvident(options, vertical),
  );

  const pairs = allOptions.flatMap((options): Pair[] => {
    const { cell, label, inlineText } = options;
    if (inlineText !== undefined)
      return [{ cell, label, text: inlineText, isProse: !label.hasColon }];
    const firstText =
      chooseText(options, vertical, references) ??
      getCaptionedText(page, options) ??
      "";
    const secondText =
      firstText &&
      !hasCaptions &&
      findSecondValue(page, cell, label, firstText);
    const texts = secondText ? [firstText, secondText] : [firstText];
    return texts.map((text) => ({ cell, label, text, isProse: false }));
  });
  return { pairs, hasCaptions };
}

function getOptions(page: Page, cell: Cell, label: Label): Options {
  const inlineText = getInlineText(cell, label);
  const isLast = label === cell.labels.at(-1);
  const endsCell =
    isLast && !/[a-z0-9]/.test(cell.folded.slice(label.valueStart));
  if (
    !label.isStandalone &&
    !(endsCell && (label.hasColon || label.hasNumberWord))
  ) {
    return { cell, label, inlineText, texts: {} };
  }

  const keepValid = (text: string | undefined): string | undefined =>
    text && isValueFor(label, text) ? text : undefined;
  const textsToRight = isLast ? getTextsToRight(page, cell) : [];
  // A period or a row of checkboxes can span several cells.
  const spansCells =
    label.field === "expiryDate" || label.field === "firearmType";
  const texts = {
    right: keepValid(spansCells ? textsToRight.join(" ") : textsToRight[0]),
    below: keepValid(getTextBelow(page, cell, label)),
    above: label.hasColon
      ? undefined
      : keepValid(getTextAbove(page, cell, label)),
  };
  return { cell, label, texts };
}

/** Whether the page prints its labels under the values, like captions. */
function detectCaptions(page: Page, allOptions: Options[]): boolean {
  let balance = 0;
  for (const { label, texts } of allOptions) {
    if (isFreeText(label) || label.field === "number" || texts.right) continue;
    balance +=
      Number(texts.above !== undefined) - Number(texts.below !== undefined);
  }
  const hasValuesToRight =
    allOptions.filter(({ texts }) => texts.right).length >
    allOptions.length / 3;
  return (
    balance >= 2 ||
    (balance >= 0 && !hasValuesToRight && areLabelsNearerToTextAbove(page))
  );
}

/** A page can caption a few values, such as the dates beside its signature. */
function getCaptionedText(
  page: Page,
  { cell, texts }: Options,
): string | undefined {
  return texts.above && isLoneCaption(page, cell) ? texts.above : undefined;
}

function isFreeText({ field }: Label): boolean {
  return field === "make" || field === "model";
}

function getOnlyDirection(
  { texts }: Options,
  vertical: Direction,
): Direction | undefined {
  if ((texts.right === undefined) === (texts[vertical] === undefined))
    return undefined;
  return texts.right === undefined ? vertical : "right";
}

/** Almost any text has the form of a make or a model, so those need further evidence. */
function isSelfEvident(options: Options, vertical: Direction): boolean {
  const text = options.texts.right ?? options.texts[vertical] ?? "";
  return !isFreeText(options.label) || findKnownMake(text)?.start === 0;
}

/** Where a label alone is ambiguous, it follows the nearest label that is not. */
function chooseText(
  options: Options,
  vertical: Direction,
  references: Options[],
): string | undefined {
  const { cell, label, texts } = options;
  const onlyDirection = getOnlyDirection(options, vertical);
  if (onlyDirection && isSelfEvident(options, vertical))
    return texts[onlyDirection];
  if (onlyDirection === "right" && label.hasColon) return texts.right;
  if (!texts.right && !texts[vertical]) return undefined;

  let nearest: Options | undefined;
  let minDistance = Infinity;
  for (const reference of references) {
    const distance =
      Math.abs(reference.cell.top - cell.top) +
      Math.abs(reference.cell.left - cell.left) / 4;
    if (distance < minDistance) [nearest, minDistance] = [reference, distance];
  }
  const direction = nearest && getOnlyDirection(nearest, vertical);
  if (direction) return texts[direction];
  return label.hasColon ? texts.right : onlyDirection && texts[onlyDirection];
}
