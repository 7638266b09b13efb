import type { Label } from "../text/labels";
import type { FirearmField } from "../vocabulary/labels";

import { readCalibre } from "./calibres";
import { type FirearmValues, readDescription } from "./descriptions";
import { readIdentifier, readRegistrationNo, readSerial } from "./identifiers";
import { readMake, readModel } from "./names";
import { readEventDate, readValidity } from "./periods";
import { readProduct } from "./products";

const FIREARM_READERS: Record<
  FirearmField,
  (text: string, isProse: boolean) => string | null
> = {
  firearmType: readProduct,
  make: readMake,
  model: readModel,
  calibre: readCalibre,
  serial: readSerial,
  registrationNo: readRegistrationNo,
};

/** Whether `text` has the form of a value for `label`. */
export function isValueFor(label: Label, text: string): boolean {
  switch (label.field) {
    case "expiryDate":
      return readValidity(text, "dayFirst") !== null;
    case "issueDate":
    case "validFrom":
      return readEventDate(text, "dayFirst") !== null;
    case "number":
      return readIdentifier(text) !== null;
    default:
      return Object.values(readFirearmValues(label, text, false)).some(Boolean);
  }
}

/** The firearm's values that `text` gives under `label`. `firearmType` holds a `Product`. */
export function readFirearmValues(
  { field, parts }: Label,
  text: string,
  isProse: boolean,
): FirearmValues {
  switch (field) {
    case "description":
      return (
        (parts && readParts(parts, text, isProse)) ?? readDescription(text)
      );
    case "firearmType":
    case "make":
    case "model":
    case "calibre":
    case "serial":
    case "registrationNo":
      return { [field]: FIREARM_READERS[field](text, isProse) ?? undefined };
    default:
      return {};
  }
}

function readParts(
  parts: FirearmField[],
  text: string,
  isProse: boolean,
): FirearmValues | undefined {
  const pieces = [/\s\/\s/, /\//, /\s[–—|-]\s/]
    .map((separator) => text.split(separator))
    .find(({ length }) => length === parts.length);
  if (!pieces) return undefined;
  const values: FirearmValues = {};
  parts.forEach((field, index) => {
    values[field] =
      FIREARM_READERS[field](pieces[index] ?? "", isProse) ?? undefined;
  });
  return values;
}
