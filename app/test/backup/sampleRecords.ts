import { randomUUID } from "node:crypto";

import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

export const SAMPLE_INSTANT = "2026-11-02T14:30:00.000Z";

const createIdentity = () => ({
  id: randomUUID(),
  updatedAt: SAMPLE_INSTANT,
  deleted: false,
  source: "manual" as const,
  entityId: null,
  removedByClub: false,
});

export const createFirearm = (values?: Partial<Firearm>): Firearm => ({
  ...createIdentity(),
  type: "pistol",
  make: "Taurus",
  model: "G3",
  calibre: "9x19mm",
  serial: "ACB482913",
  registrationNo: "1482076",
  createdAt: SAMPLE_INSTANT,
  ...values,
});

export const createDocument = (
  values?: Partial<WalletDocument>,
): WalletDocument => ({
  ...createIdentity(),
  firearmId: null,
  kind: "cr",
  number: "000.812.447-30",
  issueDate: "2026-01-15",
  expiryDate: "2029-01-15",
  notes: "",
  archived: false,
  ...values,
});
