import type { ApiClient } from "@/api/apiClient";
import { hasCode, hasStatus, HTTP_STATUS } from "@/api/apiError";
import type { Schemas } from "@/api/types";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordWriter } from "@/database/recordWriter";
import type { SessionGuard } from "@/features/account/services/accountService";
import type { Cryptography } from "@/platform/cryptography";

import {
  getRecordKey,
  RECORD_TYPES,
  type RecordReference,
} from "../domain/change";
import { filterRecords } from "../domain/recordSets";

import type { ChangeQueue } from "./changeQueue";
import { createOrphanTombstones } from "./orphanedAttachments";
import { mergePage } from "./pageMerger";
import { pruneQueue } from "./pruneQueue";
import { createSyncRequest } from "./wireFormat";

const MAX_BATCH_SIZE = 500;
const MAX_PAGE_SIZE = 2000;
const MIN_PAGE_SIZE = MAX_BATCH_SIZE;
const SYNC_TIMEOUT_MS = 60_000;

interface SyncResult {
  lastSyncAt: string;
  /** Changes that the server found invalid. They stay queued. */
  rejectedCount: number;
}

export interface SyncEngine {
  /** Pushes the queue and pulls until the server has no more. Not reentrant. */
  exchangeChanges(assertSession: SessionGuard): Promise<SyncResult>;
}

interface Dependencies {
  api: ApiClient;
  changeQueue: ChangeQueue;
  cryptography: Cryptography;
  recordWriter: RecordWriter;
  repository: RecordRepository;
}

export function createSyncEngine({
  api,
  changeQueue,
  cryptography,
  recordWriter,
  repository,
}: Dependencies): SyncEngine {
  let pageSize = MAX_PAGE_SIZE;

  /** Keeps the existing entries, whose changeId the server may have seen. */
  async function enqueueAllRecords(): Promise<void> {
    const queuedKeys = new Set((await changeQueue.list()).map(getRecordKey));
    const records = {
      firearms: repository.firearms.listWithTombstones(),
      documents: repository.documents.listWithTombstones(),
      attachments: repository.attachments.listWithTombstones(),
    };
    await changeQueue.enqueue(
      filterRecords(
        records,
        (_record, reference) => !queuedKeys.has(getRecordKey(reference)),
      ),
    );
  }

  async function preparePass(assertSession: SessionGuard) {
    assertSession();
    await pruneQueue({ changeQueue, repository });
    const cursor = await changeQueue.getCursor();
    if (cursor === null) await enqueueAllRecords();
    const changes = await changeQueue.list();
    // Parents go first, so that no phone sees a restored attachment while its document is deleted.
    const references = RECORD_TYPES.flatMap((type) =>
      changes.filter((change) => change.type === type),
    );
    return { cursor, references };
  }

  /** Resolves to null, and merges nothing, if a restore removed `cursor` in the meantime. */
  async function exchangePage(
    references: RecordReference[],
    cursor: string | null,
    assertSession: SessionGuard,
    orphanTombstones: Schemas["Tombstone"][] = [],
  ): Promise<Schemas["SyncResponse"] | null> {
    const { sentChanges, request } = await recordWriter.runExclusive(
      async () => {
        const changes = await changeQueue.find(references);
        assertSession();
        return {
          sentChanges: changes,
          request: createSyncRequest(repository, changes, { cursor, pageSize }),
        };
      },
    );
    request.attachments.push(
      ...orphanTombstones.map((record) => ({
        changeId: cryptography.randomUUID(),
        restored: false,
        record,
      })),
    );
    const { data: response } = await api.request<Schemas["SyncResponse"]>({
      method: "POST",
      url: "/sync",
      data: request,
      timeout: SYNC_TIMEOUT_MS,
    });
    return recordWriter.runExclusive(async (committer) => {
      assertSession();
      if ((await changeQueue.getCursor()) !== cursor) return null;
      await mergePage(
        { repository, changeQueue, committer },
        { sentChanges, response },
      );
      return response;
    });
  }

  async function deleteOrphans(
    cursor: string,
    batchSize: number,
    assertSession: SessionGuard,
  ): Promise<void> {
    const tombstones = await recordWriter.runExclusive(() =>
      createOrphanTombstones({ changeQueue, repository }),
    );
    if (tombstones.length === 0) return;
    await exchangePage(
      [],
      cursor,
      assertSession,
      tombstones.slice(0, batchSize),
    );
  }

  /** Resolves to null when the pass has to start again. */
  async function runPass(
    batchSize: number,
    assertSession: SessionGuard,
  ): Promise<SyncResult | null> {
    const pass = await recordWriter.runExclusive(() =>
      preparePass(assertSession),
    );
    let { cursor } = pass;
    let rejectedCount = 0;
    for (;;) {
      const batch = pass.references.splice(0, batchSize);
      const response = await exchangePage(batch, cursor, assertSession);
      if (!response) return null;
      cursor = response.cursor;
      rejectedCount += response.rejected.length;
      if (!response.hasMore && pass.references.length === 0) {
        await deleteOrphans(cursor, batchSize, assertSession);
        return { lastSyncAt: response.lastSyncAt, rejectedCount };
      }
    }
  }

  async function exchangeChanges(
    assertSession: SessionGuard,
  ): Promise<SyncResult> {
    let batchSize = MAX_BATCH_SIZE;
    let hasResetCursor = false;
    for (;;) {
      try {
        const result = await runPass(batchSize, assertSession);
        if (!result) continue;
        pageSize = MAX_PAGE_SIZE;
        return result;
      } catch (error) {
        if (hasCode(error, "cursor_expired") && !hasResetCursor) {
          // The server's database was restored, so it may lack any record.
          hasResetCursor = true;
          await recordWriter.runExclusive(() => changeQueue.removeCursor());
        } else if (
          hasStatus(error, HTTP_STATUS.contentTooLarge) &&
          batchSize > 1
        ) {
          // A proxy's body limit can be lower than the server's.
          batchSize = Math.ceil(batchSize / 4);
        } else {
          // A large page can outlast the timeout on a slow link, so the retry asks for small ones.
          if (hasStatus(error, null)) pageSize = MIN_PAGE_SIZE;
          throw error;
        }
      }
    }
  }

  return { exchangeChanges };
}
