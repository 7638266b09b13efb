import {
  and,
  between,
  count,
  eq,
  gte,
  isNotNull,
  isNull,
  min,
  notInArray,
  or,
  sql,
} from "drizzle-orm";

import {
  MAX_DATE,
  MIN_DATE,
  type CalendarDate,
} from "@/common/dates/calendarDate";
import type {
  DocumentExpiry,
  DocumentKind,
  WalletDocument,
} from "@/features/documents/domain/document";
import type { DocumentSummary } from "@/features/firearms/domain/collection";
import type { Database } from "@/platform/databaseDriver";

import { documents, firearms, isActiveDocument } from "./schema";

/** Reads only the live documents that a screen or service needs. An active one is not archived. */
export interface DocumentQueries {
  listByFirearm(firearmId: string): WalletDocument[];
  /** Those without a firearm, and those whose firearm was deleted on another phone. */
  listPersonal(): WalletDocument[];
  /** The active documents that expire in the inclusive range, earliest first. */
  listExpiries(range: {
    from?: CalendarDate;
    until?: CalendarDate;
  }): DocumentExpiry[];
  summarizeActive(today: CalendarDate): DocumentSummary;
}

type ExpiryRow = [string, string | null, DocumentKind, CalendarDate];
type FirearmTotalRow = [string, DocumentKind, CalendarDate | null, number];
type ExpiryTotalRow = [CalendarDate | null, number];

export function createDocumentQueries(database: Database): DocumentQueries {
  const { id, firearmId, kind, expiryDate } = documents;
  const isLive = eq(documents.deleted, false);
  const from = sql.placeholder("from");
  const liveFirearmIds = database
    .select({ id: firearms.id })
    .from(firearms)
    .where(eq(firearms.deleted, false));

  const selectByFirearm = database
    .select()
    .from(documents)
    .where(and(isLive, eq(firearmId, sql.placeholder("firearmId"))))
    .prepare();
  const selectPersonal = database
    .select()
    .from(documents)
    .where(
      and(isLive, or(isNull(firearmId), notInArray(firearmId, liveFirearmIds))),
    )
    .prepare();
  const selectExpiries = database
    .select({ id, firearmId, kind, expiryDate })
    .from(documents)
    .where(
      and(
        isActiveDocument,
        between(expiryDate, from, sql.placeholder("until")),
      ),
    )
    .orderBy(expiryDate)
    .prepare();
  const selectNextToExpire = database
    .select()
    .from(documents)
    .where(and(isActiveDocument, gte(expiryDate, from)))
    .orderBy(expiryDate)
    .limit(1)
    .prepare();
  // Beside min(), SQLite takes `kind` from the row that has the minimum.
  const selectFirearmTotals = database
    .select({ firearmId, kind, expiryDate: min(expiryDate), count: count() })
    .from(documents)
    .where(and(isActiveDocument, isNotNull(firearmId)))
    .groupBy(firearmId)
    .prepare();
  const selectExpiryTotals = database
    .select({ expiryDate, count: count() })
    .from(documents)
    .where(isActiveDocument)
    .groupBy(expiryDate)
    .prepare();

  // The long results use values(), because Drizzle's own mapping costs more than their queries.
  return {
    listByFirearm: (firearmId) => selectByFirearm.all({ firearmId }),
    listPersonal: () => selectPersonal.all(),
    listExpiries: ({ from = MIN_DATE, until = MAX_DATE }) =>
      (selectExpiries.values({ from, until }) as ExpiryRow[]).map(
        ([id, firearmId, kind, expiryDate]) => ({
          id,
          firearmId,
          kind,
          expiryDate,
        }),
      ),
    summarizeActive: (today) => ({
      firearmTotals: (selectFirearmTotals.values() as FirearmTotalRow[]).map(
        ([firearmId, kind, expiryDate, count]) => ({
          firearmId,
          firstToExpire: { kind, expiryDate },
          count,
        }),
      ),
      expiryTotals: (selectExpiryTotals.values() as ExpiryTotalRow[]).map(
        ([expiryDate, count]) => ({ expiryDate, count }),
      ),
      nextToExpire: selectNextToExpire.all({ from: today })[0],
    }),
  };
}
