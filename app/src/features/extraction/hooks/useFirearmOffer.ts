import { useToggleSet } from "@/common/hooks/useToggleSet";
import type { Firearm } from "@/features/firearms/domain/firearm";
import {
  isSameSerial,
  pickMissingDetails,
  type FirearmDetails,
} from "@/features/firearms/domain/firearmForm";

import type { ExtractedFirearm } from "../domain/extractedFields";

export interface FirearmOffer {
  serialMismatch: { fileSerial: string; firearmSerial: string } | null;
  offeredDetails: FirearmDetails;
  acceptedDetails: FirearmDetails;
  toggleDetail: (name: keyof FirearmDetails) => void;
}

/** Offers the file's values for the firearm's empty fields, unless the file is about another firearm. */
export function useFirearmOffer(
  firearm: Firearm | undefined,
  extracted: ExtractedFirearm | null,
): FirearmOffer {
  const [declinedNames, toggleDetail] = useToggleSet<string>();
  const serialMismatch =
    firearm &&
    extracted?.serial &&
    !isSameSerial(extracted.serial, firearm.serial)
      ? { fileSerial: extracted.serial, firearmSerial: firearm.serial }
      : null;
  const offeredDetails =
    firearm && extracted && !serialMismatch
      ? pickMissingDetails(firearm, extracted)
      : {};
  const acceptedDetails = Object.fromEntries(
    Object.entries(offeredDetails).filter(
      ([name]) => !declinedNames.includes(name),
    ),
  );
  return { serialMismatch, offeredDetails, acceptedDetails, toggleDetail };
}
