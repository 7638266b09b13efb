import { randomUUID } from "node:crypto";

import {
  createDocumentTombstone,
  createFirearmTombstone,
} from "@/database/tombstones";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

const createIdentity = () => ({
  id: randomUUID(),
  updatedAt: "2026-01-01T00:00:00.000Z",
});

export function buildFirearm(fields: Partial<Firearm> = {}): Firearm {
  return {
    ...createFirearmTombstone(createIdentity()),
    deleted: false,
    serial: "AB123",
    ...fields,
  };
}

export function buildDocument(
  fields: Partial<WalletDocument> = {},
): WalletDocument {
  return {
    ...createDocumentTombstone(createIdentity()),
    deleted: false,
    kind: "transit",
    ...fields,
  };
}
