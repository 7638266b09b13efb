import type { DocumentKind } from "@/features/documents/domain/document";
import type { FirearmType } from "@/features/firearms/domain/firearm";

export interface ExtractedFirearm {
  firearmType: FirearmType | null;
  make: string | null;
  model: string | null;
  calibre: string | null;
  serial: string | null;
  /** The firearm's SIGMA or SINARM number. */
  registrationNo: string | null;
}

/** A field is null when the document does not state it, or states it ambiguously. */
export interface ExtractedFields extends ExtractedFirearm {
  kind: DocumentKind | null;
  number: string | null;
  /** YYYY-MM-DD. */
  issueDate: string | null;
  /** YYYY-MM-DD. */
  expiryDate: string | null;
}

export const EMPTY_FIREARM: ExtractedFirearm = {
  firearmType: null,
  make: null,
  model: null,
  calibre: null,
  serial: null,
  registrationNo: null,
};

export const EMPTY_FIELDS: ExtractedFields = {
  kind: null,
  number: null,
  issueDate: null,
  expiryDate: null,
  ...EMPTY_FIREARM,
};
