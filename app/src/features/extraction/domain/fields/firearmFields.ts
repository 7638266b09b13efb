import { FIREARM_TYPES } from "@/features/firearms/domain/firearm";

import { EMPTY_FIREARM, type ExtractedFirearm } from "../extractedFields";
import type { FirearmField } from "../vocabulary/labels";

import {
  type Candidate,
  chooseValue,
  countDistinctValues,
  getBestCandidates,
} from "./candidates";
import { findFirearmMentions, type Mention } from "./firearmMentions";
import type { ParsedDocument } from "./parsedDocument";

/** The document's firearm. Every field is null if the document lists several. */
export function extractFirearm(document: ParsedDocument): ExtractedFirearm {
  const mentions = document.pages.flatMap(findFirearmMentions);
  if (listsSeveralFirearms(mentions)) return EMPTY_FIREARM;
  const choose = (field: FirearmField): string | null =>
    chooseValue(getCandidates(mentions, field));
  const product = choose("firearmType");
  return {
    firearmType: FIREARM_TYPES.find((type) => type === product) ?? null,
    make: choose("make"),
    model: choose("model"),
    calibre: choose("calibre"),
    serial: choose("serial"),
    registrationNo: choose("registrationNo"),
  };
}

function getCandidates(mentions: Mention[], field: FirearmField): Candidate[] {
  return mentions.flatMap(({ values, rank }) => {
    const value = values[field];
    return value ? [{ value, rank }] : [];
  });
}

function listsSeveralFirearms(mentions: Mention[]): boolean {
  const serialCount = getCandidates(mentions, "serial").length;
  const hasSeveral = (field: FirearmField): boolean =>
    countDistinctValues(getBestCandidates(getCandidates(mentions, field))) > 1;
  return (
    countDistinctValues(getCandidates(mentions, "firearmType")) > 1 ||
    hasSeveral("serial") ||
    hasSeveral("model") ||
    ((hasSeveral("make") ||
      hasSeveral("calibre") ||
      hasSeveral("registrationNo")) &&
      serialCount === 0) ||
    (hasSeveral("make") && hasSeveral("calibre"))
  );
}
