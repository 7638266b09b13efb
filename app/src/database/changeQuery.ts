import { and, eq, gt, lt, or, sql, type Column } from "drizzle-orm";
import { unionAll } from "drizzle-orm/sqlite-core";

import type { Database } from "@/platform/databaseDriver";

import { attachments, documents, firearms } from "./schema";

/** Whether the holder added or edited a live record strictly between two ISO 8601 instants. */
export type ChangeQuery = (after: string, before: string) => boolean;

/** Leaves out club records, which the club's next import would bring back. */
export function createChangeQuery(database: Database): ChangeQuery {
  const isInPeriod = (instant: Column) =>
    and(
      gt(instant, sql.placeholder("after")),
      lt(instant, sql.placeholder("before")),
    );
  const isManual = (table: typeof firearms | typeof documents) =>
    and(eq(table.deleted, false), eq(table.source, "manual"));

  const selectChange = unionAll(
    database
      .select({ id: firearms.id })
      .from(firearms)
      .where(
        and(
          isManual(firearms),
          or(isInPeriod(firearms.createdAt), isInPeriod(firearms.updatedAt)),
        ),
      ),
    database
      .select({ id: documents.id })
      .from(documents)
      .where(and(isManual(documents), isInPeriod(documents.updatedAt))),
    database
      .select({ id: attachments.id })
      .from(attachments)
      .where(
        and(eq(attachments.deleted, false), isInPeriod(attachments.updatedAt)),
      ),
  )
    .limit(1)
    .prepare();

  return (after, before) => selectChange.all({ after, before }).length > 0;
}
