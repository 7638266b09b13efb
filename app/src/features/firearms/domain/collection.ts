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

export type KindAndExpiry = Pick<WalletDocument, "kind" | "expiryDate">;

/** Totals over the active documents, which are those that are neither deleted nor archived. */
export interface DocumentSummary {
  firearmTotals: {
    firearmId: string;
    firstToExpire: KindAndExpiry;
    count: number;
  }[];
  expiryTotals: { expiryDate: CalendarDate | null; count: number }[];
  /** The earliest to expire that has not expired. */
  nextToExpire: WalletDocument | undefined;
}

export interface FirearmEntry {
  firearm: Firearm;
  activeDocumentCount: number;
  /** The active document with the earliest expiry, which has the worst status. */
  firstToExpire: KindAndExpiry | null;
  status: Status;
  /** Past the free plan's limit: read-only, and without reminders. */
  isLocked: boolean;
}

/** The live firearms and a summary of the documents. A screen that shows documents queries them. */
export interface Collection {
  today: CalendarDate;
  /** Earliest expiry first. */
  firearms: FirearmEntry[];
  firearmsById: Map<string, FirearmEntry>;
  hasDocuments: boolean;
  statusCounts: Record<Status, number>;
  nextToExpire: WalletDocument | undefined;
}

interface CollectionSource {
  firearms: Firearm[];
  hasDocuments: boolean;
  summary: DocumentSummary;
}

export function buildCollection(
  { firearms, hasDocuments, summary }: CollectionSource,
  today: CalendarDate,
  planId: PlanId,
): Collection {
  const getStatus = createStatusRule(today);
  const allowedFirearm = findAllowedFirearm(firearms);
  const totalsByFirearmId = new Map(
    summary.firearmTotals.map((total) => [total.firearmId, total]),
  );
  const entries = firearms.map((firearm): FirearmEntry => {
    const total = totalsByFirearmId.get(firearm.id);
    return {
      firearm,
      activeDocumentCount: total?.count ?? 0,
      firstToExpire: total?.firstToExpire ?? null,
      status: getStatus(total?.firstToExpire.expiryDate ?? null),
      isLocked: planId === "free" && firearm !== allowedFirearm,
    };
  });

  const statusCounts = { valid: 0, expiring: 0, expired: 0 };
  for (const { expiryDate, count } of summary.expiryTotals)
    statusCounts[getStatus(expiryDate)] += count;

  return {
    today,
    firearms: sortByExpiry(
      entries,
      (entry) => entry.firstToExpire?.expiryDate ?? null,
    ),
    firearmsById: new Map(entries.map((entry) => [entry.firearm.id, entry])),
    hasDocuments,
    statusCounts,
    nextToExpire: summary.nextToExpire,
  };
}

/** Undefined for a personal document, and for one whose firearm was deleted on another phone. */
export function findOwner(
  collection: Collection,
  { firearmId }: Pick<WalletDocument, "firearmId">,
): FirearmEntry | undefined {
  return firearmId ? collection.firearmsById.get(firearmId) : undefined;
}
