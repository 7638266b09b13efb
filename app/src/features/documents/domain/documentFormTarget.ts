import type { Collection } from "@/features/firearms/domain/collection";
import type { Firearm } from "@/features/firearms/domain/firearm";

import {
  DOCUMENT_KINDS,
  type DocumentKind,
  type WalletDocument,
} from "./document";
import { selectActive, type DocumentEntry } from "./documentEntry";

const PERSONAL_KINDS: DocumentKind[] = [
  "cr",
  "carry",
  "authorization",
  "report",
  "other",
];

/** What a document form edits, renews or adds to. */
export interface DocumentFormTarget {
  original?: WalletDocument;
  renewed?: WalletDocument;
  firearm?: Firearm;
  kinds: DocumentKind[];
  /** The other firearms that can be given a copy of a transit permit. */
  copyCandidates: Firearm[];
  /** The copies of `renewed` on those firearms. */
  renewedCopies: WalletDocument[];
}

interface TargetIds {
  documentId?: string;
  firearmId?: string;
  renewedDocumentId?: string;
}

export function resolveFormTarget(
  collection: Collection,
  entries: DocumentEntry[],
  { documentId, firearmId, renewedDocumentId }: TargetIds,
): DocumentFormTarget {
  const findDocument = (id: string | undefined) =>
    entries.find(({ document }) => document.id === id)?.document;
  const original = findDocument(documentId);
  const renewed = findDocument(renewedDocumentId);
  const existing = original ?? renewed;
  const firearm = collection.firearmsById.get(
    existing?.firearmId ?? firearmId ?? "",
  )?.firearm;

  const copies = existing ? findPermitCopies(entries, existing) : [];
  const coveredIds = [
    firearm?.id,
    ...(original ? copies.map((copy) => copy.firearmId) : []),
  ];
  const otherFirearms = collection.firearms.filter(
    (entry) => !entry.isLocked && !coveredIds.includes(entry.firearm.id),
  );

  return {
    original,
    renewed,
    firearm,
    // A document whose firearm was deleted elsewhere is personal, and keeps its kind.
    kinds: firearm
      ? [...DOCUMENT_KINDS]
      : [...new Set([...PERSONAL_KINDS, existing?.kind ?? "cr"])],
    copyCandidates: firearm ? otherFirearms.map((entry) => entry.firearm) : [],
    renewedCopies: renewed ? copies : [],
  };
}

/** The active transit permits of other firearms that have the same number and dates. */
function findPermitCopies(
  entries: DocumentEntry[],
  permit: WalletDocument,
): WalletDocument[] {
  return selectActive(entries)
    .filter(
      ({ firearm, isLocked }) =>
        firearm && !isLocked && firearm.id !== permit.firearmId,
    )
    .map(({ document }) => document)
    .filter(
      ({ kind, number, issueDate, expiryDate }) =>
        kind === "transit" &&
        kind === permit.kind &&
        number === permit.number &&
        issueDate === permit.issueDate &&
        expiryDate === permit.expiryDate,
    );
}
