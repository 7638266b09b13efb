import type { SyncedRecord, RecordOrigin } from "@/database/records";

export const FIREARM_TYPES = ["pistol", "revolver", "long"] as const;
export type FirearmType = (typeof FIREARM_TYPES)[number];

export const MAX_SERIAL_LENGTH = 40;

export interface FirearmFields {
  type: FirearmType;
  make: string;
  model: string;
  calibre: string;
  serial: string;
  registrationNo: string;
}

export interface Firearm extends FirearmFields, RecordOrigin, SyncedRecord {
  createdAt: string;
}
