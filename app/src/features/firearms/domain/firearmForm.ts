import { z } from "zod";

import { MAX_FIELD_LENGTH, normalizeText } from "@/common/text";

import {
  FIREARM_TYPES,
  MAX_SERIAL_LENGTH,
  type FirearmFields,
} from "./firearm";

const optionalText = z.string().trim().max(MAX_FIELD_LENGTH, "tooLong");

// Each message is a key of the `common.validation` translations.
export const firearmFormSchema = z.object({
  type: z.string().pipe(z.enum(FIREARM_TYPES, "typeRequired")),
  make: optionalText,
  model: optionalText,
  calibre: optionalText,
  serial: z
    .string()
    .trim()
    .min(1, "serialRequired")
    .max(MAX_SERIAL_LENGTH, "serialTooLong"),
  registrationNo: optionalText,
});

export type FirearmFormValues = z.input<typeof firearmFormSchema>;

export function toFirearmFormValues(fields: {
  [Name in keyof FirearmFields]?: string | null;
}): FirearmFormValues {
  return {
    type: fields.type ?? "",
    make: fields.make ?? "",
    model: fields.model ?? "",
    calibre: fields.calibre ?? "",
    serial: fields.serial ?? "",
    registrationNo: fields.registrationNo ?? "",
  };
}

export function isSameSerial(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}

export const OPTIONAL_FIREARM_FIELDS = [
  "make",
  "model",
  "calibre",
  "registrationNo",
] as const;
export type FirearmDetails = Partial<
  Record<(typeof OPTIONAL_FIREARM_FIELDS)[number], string>
>;

/** The values of `candidates` for the fields that `firearm` leaves empty. */
export function pickMissingDetails(
  firearm: FirearmFields,
  candidates: { [Name in keyof FirearmDetails]: string | null },
): FirearmDetails {
  const details: FirearmDetails = {};
  for (const name of OPTIONAL_FIREARM_FIELDS) {
    const value = optionalText.safeParse(candidates[name]).data;
    if (value && !firearm[name]) details[name] = value;
  }
  return details;
}
