import { z } from "zod";

import { dateInputSchema, toDateInput } from "@/common/dates/dateInput";
import { MAX_FIELD_LENGTH } from "@/common/text";

import {
  DOCUMENT_KINDS,
  MAX_NOTES_LENGTH,
  type DocumentFields,
  type DocumentKind,
} from "./document";

const KINDS_WITH_NUMBER: readonly DocumentKind[] = ["craf", "cr"];

// Each message is a key of the `common.validation` translations.
export const documentFormSchema = z
  .object({
    kind: z.string().pipe(z.enum(DOCUMENT_KINDS, "kindRequired")),
    number: z.string().trim().max(MAX_FIELD_LENGTH, "tooLong"),
    issueDate: dateInputSchema,
    expiryDate: dateInputSchema,
    notes: z.string().trim().max(MAX_NOTES_LENGTH, "tooLong"),
  })
  .refine(({ kind, number }) => !!number || !KINDS_WITH_NUMBER.includes(kind), {
    path: ["number"],
    error: "numberRequired",
  })
  .refine(
    ({ issueDate, expiryDate }) =>
      !issueDate || !expiryDate || expiryDate >= issueDate,
    { path: ["expiryDate"], error: "expiryBeforeIssue" },
  );

export type DocumentFormValues = z.input<typeof documentFormSchema>;

type NullableFields = {
  [Name in keyof DocumentFields]?: DocumentFields[Name] | null;
};

export function toDocumentFormValues(
  fields: NullableFields,
): DocumentFormValues {
  return {
    kind: fields.kind ?? "",
    number: fields.number ?? "",
    issueDate: toDateInput(fields.issueDate ?? null),
    expiryDate: toDateInput(fields.expiryDate ?? null),
    notes: fields.notes ?? "",
  };
}
