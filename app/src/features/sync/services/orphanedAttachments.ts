import type { Schemas } from "@/api/types";
import type { RecordRepository } from "@/database/recordRepository";

import type { ChangeQueue } from "./changeQueue";

interface Dependencies {
  changeQueue: ChangeQueue;
  repository: RecordRepository;
}

/**
 * Tombstones for the live attachments whose document the account holds as deleted, which happens
 * when one phone attaches a file to a document that another phone deletes. Call it after a complete
 * pull. They must not be queued: sent late, they would delete the files of a restored document.
 */
export async function createOrphanTombstones({
  changeQueue,
  repository,
}: Dependencies): Promise<Schemas["Tombstone"][]> {
  const orphans = repository.attachments
    .listLive()
    .filter(({ documentId }) => repository.documents.find(documentId)?.deleted);
  const queuedChanges = await changeQueue.find(
    orphans.map(({ documentId }) => ({ type: "documents", id: documentId })),
  );
  const queuedIds = new Set(queuedChanges.map(({ id }) => id));
  return orphans
    .filter(({ documentId }) => !queuedIds.has(documentId))
    .map(({ id, updatedAt }) => ({
      id,
      deleted: true,
      updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString(),
    }));
}
