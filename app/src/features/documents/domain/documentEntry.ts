import {
  findOwner,
  type Collection,
} from "@/features/firearms/domain/collection";
import type { Firearm } from "@/features/firearms/domain/firearm";

import type { WalletDocument } from "./document";
import { createStatusRule, sortByExpiry, type Status } from "./status";

/** A document as the screens show it. */
export interface DocumentEntry {
  document: WalletDocument;
  status: Status;
  /** Null for a personal document. */
  firearm: Firearm | null;
  isLocked: boolean;
}

/** Earliest expiry first. */
export function buildDocumentEntries(
  collection: Collection,
  documents: WalletDocument[],
): DocumentEntry[] {
  const getStatus = createStatusRule(collection.today);
  return sortByExpiry(documents, ({ expiryDate }) => expiryDate).map(
    (document) => {
      const owner = findOwner(collection, document);
      return {
        document,
        status: getStatus(document.expiryDate),
        firearm: owner?.firearm ?? null,
        isLocked: owner?.isLocked ?? false,
      };
    },
  );
}

export function selectActive(entries: DocumentEntry[]): DocumentEntry[] {
  return entries.filter(({ document }) => !document.archived);
}
