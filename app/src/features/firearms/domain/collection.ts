import type { CalendarDate } from "@/common/dates/calendarDate";
import type { WalletDocument } from "@/features/documents/domain/document";
import {
  createStatusRule,
  sortByExpiry,
  type Status,
} from "@/features/documents/domain/status";
import { findAllowedFirearm } from "@/features/plans/domain/freeLimit";
import type { PlanId } from "@/features/plans/domain/plan";

import type { Firearm } from "./firearm";

export interface DocumentEntry {
  document: WalletDocument;
  status: Status;
  /** Null for a personal document, and for one whose firearm was deleted on another phone. */
  firearm: Firearm | null;
  isLocked: boolean;
}

export interface DocumentGroup {
  /** Earliest expiry first. */
  active: DocumentEntry[];
  archived: DocumentEntry[];
}

export interface FirearmEntry {
  firearm: Firearm;
  documents: DocumentGroup;
  /** The worst status among the active documents. */
  status: Status;
  /** Past the free plan's limit: read-only, and without reminders. */
  isLocked: boolean;
}

/** The live records, arranged as the screens and the reminders read them. */
export interface Collection {
  today: CalendarDate;
  /** Earliest expiry first. */
  firearms: FirearmEntry[];
  firearmsById: Map<string, FirearmEntry>;
  personalDocuments: DocumentGroup;
  /** Every document, earliest expiry first. */
  documents: DocumentEntry[];
  /** Those of `documents` that are not archived. */
  activeDocuments: DocumentEntry[];
  statusCounts: Record<Status, number>;
}

const getEarliestExpiry = ({ documents }: FirearmEntry) =>
  documents.active[0]?.document.expiryDate ?? null;

export function buildCollection(
  records: { firearms: Firearm[]; documents: WalletDocument[] },
  today: CalendarDate,
  planId: PlanId,
): Collection {
  const getStatus = createStatusRule(today);
  const allowedFirearm = findAllowedFirearm(records.firearms);
  const firearms = records.firearms.map((firearm): FirearmEntry => ({
    firearm,
    documents: { active: [], archived: [] },
    status: "valid",
    isLocked: planId === "free" && firearm !== allowedFirearm,
  }));
  const firearmsById = new Map(
    firearms.map((entry) => [entry.firearm.id, entry]),
  );
  const personalDocuments: DocumentGroup = { active: [], archived: [] };

  const documents = sortByExpiry(
    records.documents,
    ({ expiryDate }) => expiryDate,
  ).map((document) => {
    const owner = document.firearmId
      ? firearmsById.get(document.firearmId)
      : undefined;
    const entry = {
      document,
      status: getStatus(document.expiryDate),
      firearm: owner?.firearm ?? null,
      isLocked: owner?.isLocked ?? false,
    };
    const group = owner?.documents ?? personalDocuments;
    (document.archived ? group.archived : group.active).push(entry);
    return entry;
  });

  for (const entry of firearms)
    entry.status = getStatus(getEarliestExpiry(entry));

  const activeDocuments = documents.filter((entry) => !entry.document.archived);
  const statusCounts = { valid: 0, expiring: 0, expired: 0 };
  for (const { status } of activeDocuments) statusCounts[status] += 1;

  return {
    today,
    firearms: sortByExpiry(firearms, getEarliestExpiry),
    firearmsById,
    personalDocuments,
    documents,
    activeDocuments,
    statusCounts,
  };
}

export function findDocument(
  collection: Collection,
  documentId: string | undefined,
): DocumentEntry | undefined {
  return collection.documents.find((entry) => entry.document.id === documentId);
}

export function findNextToExpire(
  collection: Collection,
): DocumentEntry | undefined {
  return collection.activeDocuments.find(
    (entry) => entry.status !== "expired" && entry.document.expiryDate,
  );
}
