import { shallow } from "zustand/vanilla/shallow";

import type { Schemas } from "@/api/types";
import type { RecordRepository } from "@/database/recordRepository";
import { countRecords } from "@/database/records";
import type { RecordCommitter } from "@/database/recordWriter";

import {
  getRecordKey,
  supersedesChange,
  type QueuedChange,
} from "../domain/change";
import { filterRecords, listReferences } from "../domain/recordSets";

import type { ChangeQueue } from "./changeQueue";
import { readSyncResponse } from "./wireFormat";

interface Page {
  sentChanges: QueuedChange[];
  response: Schemas["SyncResponse"];
}

interface Dependencies {
  repository: RecordRepository;
  changeQueue: ChangeQueue;
  committer: RecordCommitter;
}

/** Writes the records, then the queue, then the cursor: a crash in between only repeats work. */
export async function mergePage(
  { repository, changeQueue, committer }: Dependencies,
  { sentChanges, response }: Page,
): Promise<void> {
  const acknowledgedIds = new Set(sentChanges.map(({ changeId }) => changeId));
  response.rejected.forEach(({ changeId }) => acknowledgedIds.delete(changeId));

  // The response holds the stored record of every acknowledged change.
  const pulled = readSyncResponse(repository, response);
  const queuedChanges = await changeQueue.find(listReferences(pulled));
  const changesByKey = new Map(
    queuedChanges.map((change) => [getRecordKey(change), change]),
  );

  const settledChanges: QueuedChange[] = [];
  const updates = filterRecords(pulled, (record, reference) => {
    const local = repository[reference.type].find(record.id);
    const change = changesByKey.get(getRecordKey(reference));
    if (change) {
      // An edit made during the request has another changeId, and stays queued.
      const isSettled =
        !local ||
        acknowledgedIds.has(change.changeId) ||
        supersedesChange(record, local, change);
      if (!isSettled) return false;
      settledChanges.push(change);
    }
    return !shallow(record, local);
  });

  if (countRecords(updates) > 0) committer.upsert(updates);
  await changeQueue.remove(settledChanges);
  await changeQueue.setCursor(response.cursor);
}
