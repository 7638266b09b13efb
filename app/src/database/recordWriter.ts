import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import { runBestEffort } from "@/common/logging";
import type { Clock } from "@/platform/clock";

import type { RecordRepository } from "./recordRepository";
import { createRecordSet, type RecordSet, type SyncedRecord } from "./records";
import type { RecordTable } from "./recordTable";

/** A record before RecordWriter gives it its `updatedAt`. */
type Unstamped<Row> = Omit<Row, "updatedAt">;

export type RecordEdits = {
  [Name in keyof RecordSet]?: Unstamped<RecordSet[Name][number]>[];
};

/** Writes that keep `updatedAt` and queue nothing. Each is one transaction. */
export interface RecordCommitter {
  upsert(records: RecordSet): void;
  replaceAll(records: RecordSet): void;
}

export interface RecordWriter {
  /** `revision` increments after every commit. */
  store: StoreApi<{ revision: number }>;
  /** Saves the user's edit: stamps it, marks it manual, queues it for sync and commits it. */
  saveEdits(getEdits: () => RecordEdits): Promise<void>;
  /** Runs `task` with no edit in progress, so that the sync queue and the records agree. Not reentrant. */
  runExclusive<Result>(
    task: (committer: RecordCommitter) => Result | Promise<Result>,
  ): Promise<Result>;
}

interface Dependencies {
  clock: Clock;
  repository: RecordRepository;
  changeQueue: { enqueue(records: RecordSet): Promise<void> };
  attachmentStore: { remove(localPath: string): void };
}

export function createRecordWriter({
  clock,
  repository,
  changeQueue,
  attachmentStore,
}: Dependencies): RecordWriter {
  const mutex = new Mutex();
  const store = createStore(() => ({ revision: 0 }));

  function commitWrite(write: () => void): void {
    const previousPaths = repository.listLocalPaths();
    write();
    // The commit stands from here on, so neither step may report it as failed.
    runBestEffort("removeReleasedFiles", () =>
      removeReleasedFiles(previousPaths),
    );
    runBestEffort("announceCommit", () =>
      store.setState(({ revision }) => ({ revision: revision + 1 })),
    );
  }

  function removeReleasedFiles(previousPaths: Set<string>): void {
    const currentPaths = repository.listLocalPaths();
    for (const path of previousPaths) {
      if (!currentPaths.has(path)) attachmentStore.remove(path);
    }
  }

  /** Stamps later than the stored version, so that an edit wins even on a clock that is behind. */
  function stampRows<Row extends SyncedRecord>(
    table: RecordTable<Row>,
    rows: Unstamped<Row>[] = [],
  ) {
    return rows.map((row) => {
      const previous = table.find(row.id);
      const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
      const updatedAt = new Date(
        Math.max(clock.getEpochMs(), earliestMs),
      ).toISOString();
      return { ...row, updatedAt };
    });
  }

  const markManual = <Row>(row: Row) => ({
    ...row,
    source: "manual" as const,
    removedByClub: false,
  });

  const committer: RecordCommitter = {
    upsert: (records) => commitWrite(() => repository.upsert(records)),
    replaceAll: (records) => commitWrite(() => repository.replaceAll(records)),
  };

  return {
    store,
    saveEdits: (getEdits) =>
      mutex.runExclusive(async () => {
        const edits = getEdits();
        const records = createRecordSet({
          firearms: stampRows(repository.firearms, edits.firearms).map(
            markManual,
          ),
          documents: stampRows(repository.documents, edits.documents).map(
            markManual,
          ),
          attachments: stampRows(repository.attachments, edits.attachments),
        });
        // Queue first: a crash in between leaves a redundant entry, never an unsynced edit.
        await changeQueue.enqueue(records);
        committer.upsert(records);
      }),
    runExclusive: (task) => mutex.runExclusive(() => task(committer)),
  };
}
