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
  const chooseField = (field: FirearmField): string | null =>
    chooseValue(getCandidates(mentions, field));
  const product = chooseField("firearmType");
  return {
    firearmType: FIREARM_TYPES.find((type) => type === product) ?? null,
    make: chooseField("make"),
    model: chooseField("model"),
    calibre: chooseField("calibre"),
    serial: chooseField("serial"),
    registrationNo: chooseField("registrationNo"),
  };
}

function getCandidates(mentions: Mention[], field: FirearmField): Candidate[] {
  return mentions.flatMap(({ values, rank }) => {
    const value = values[field];
    return value ? [{ value, rank }] : [];
  });
}

function listsSeveralFirearms(mentions: Mention[]): boolean {
  const hasSeveral = (field: FirearmField): boolean =>
    countDistinctValues(getBestCandidates(getCandidates(mentions, field))) > 1;
  const serialCount = countDistinctValues(getCandidates(mentions, "serial"));
  const specificTypes = getCandidates(
    mentions.filter(({ isSpecific }) => isSpecific),
    "firearmType",
  );
  if (serialCount > 1 || countDistinctValues(specificTypes) > 1) return true;
  if (hasSeveral("firearmType") || hasSeveral("model")) return true;
  // One firearm can have two calibres, two spellings of its make, or a number in both registries.
  return serialCount === 1
    ? hasSeveral("make") && hasSeveral("calibre")
    : hasSeveral("make") ||
        hasSeveral("calibre") ||
        hasSeveral("registrationNo");
}
