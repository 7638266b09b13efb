import { desc, eq, sql } from "drizzle-orm";
import { createStore, type StoreApi } from "zustand/vanilla";

import { notices } from "@/database/schema";
import type { Database } from "@/platform/databaseDriver";

import type { Notice, NoticeLink } from "../domain/notice";

interface InboxState {
  /** Newest first. */
  notices: Notice[];
  /** A tap that has not been followed yet, because the app is locked or still starting. */
  pendingLink: NoticeLink | null;
}

export interface InboxService {
  store: StoreApi<InboxState>;
  /** Ignores a notice whose id is known, so its read state is kept. */
  add(newNotices: Notice[]): void;
  markRead(link: NoticeLink): void;
  markAllRead(): void;
  removeWhere(predicate: (notice: Notice) => boolean): void;
  open(link: NoticeLink): void;
}

export function createInboxService(database: Database): InboxService {
  const matchesId = eq(notices.id, sql.placeholder("id"));
  const selectAll = database
    .select()
    .from(notices)
    .orderBy(desc(notices.createdAt))
    .prepare();
  const deleteOne = database.delete(notices).where(matchesId).prepare();
  const markOneRead = database
    .update(notices)
    .set({ read: true })
    .where(matchesId)
    .prepare();
  const insertOne = database
    .insert(notices)
    .values({
      id: sql.placeholder("id"),
      target: sql.placeholder("target"),
      targetId: sql.placeholder("targetId"),
      title: sql.placeholder("title"),
      read: sql.placeholder("read"),
      createdAt: sql.placeholder("createdAt"),
    })
    .onConflictDoNothing()
    .prepare();

  const store = createStore<InboxState>(() => ({
    notices: selectAll.all(),
    pendingLink: null,
  }));
  const selectNotices = (predicate: (notice: Notice) => boolean) =>
    store.getState().notices.filter(predicate);

  function runForEach(
    statement: { run(values: Record<string, unknown>): unknown },
    rows: Notice[],
  ): void {
    if (rows.length === 0) return;
    database.transaction(() =>
      rows.forEach((row) => statement.run({ ...row })),
    );
    store.setState({ notices: selectAll.all() });
  }

  return {
    store,
    add(newNotices) {
      const knownIds = new Set(store.getState().notices.map(({ id }) => id));
      runForEach(
        insertOne,
        newNotices.filter(({ id }) => !knownIds.has(id)),
      );
    },
    markRead: (link) =>
      runForEach(
        markOneRead,
        selectNotices(
          ({ read, target, targetId }) =>
            !read && link.target === target && link.targetId === targetId,
        ),
      ),
    markAllRead: () =>
      runForEach(
        markOneRead,
        selectNotices(({ read }) => !read),
      ),
    removeWhere: (predicate) => runForEach(deleteOne, selectNotices(predicate)),
    open: (pendingLink) => store.setState({ pendingLink }),
  };
}
