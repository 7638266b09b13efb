import type { RecordRepository } from "@/database/recordRepository";
import { countRecords, createRecordSet } from "@/database/records";
import type { RecordWriter } from "@/database/recordWriter";
import { getRecordKey } from "@/features/sync/domain/change";
import { filterRecords } from "@/features/sync/domain/recordSets";
import type { ChangeQueue } from "@/features/sync/services/changeQueue";
import { pruneQueue } from "@/features/sync/services/pruneQueue";

import { selectTransferableRecords } from "../domain/recordTransfer";

export type SwitchChoice = "add" | "replace";

/** What happens to the phone's records when they stop belonging to an account. */
export interface OwnerChange {
  hasRecords(): boolean;
  /** The records and files that exist only on this phone. */
  countUnsynced(): Promise<number>;
  /** Calls `saveOwner` with no await after the commit, so that the records and their owner agree. */
  applyChoice(choice: SwitchChoice, saveOwner: () => void): Promise<void>;
  /** For a deleted account: the next sync sends every record. */
  markAllUnsynced(): Promise<void>;
}

interface Dependencies {
  changeQueue: ChangeQueue;
  formDraft: { clearDraft(): void };
  recordWriter: RecordWriter;
  repository: RecordRepository;
}

export function createOwnerChange({
  changeQueue,
  formDraft,
  recordWriter,
  repository,
}: Dependencies): OwnerChange {
  return {
    hasRecords: () => repository.hasLive(),
    async countUnsynced() {
      const records = repository.listLive();
      if ((await changeQueue.getCursor()) === null)
        return countRecords(records);
      const unsyncedKeys = new Set(
        (await changeQueue.list()).map(getRecordKey),
      );
      for (const { id, localPath, remoteKey } of records.attachments) {
        if (localPath && !remoteKey) {
          unsyncedKeys.add(getRecordKey({ type: "attachments", id }));
        }
      }
      return countRecords(
        filterRecords(records, (_record, reference) =>
          unsyncedKeys.has(getRecordKey(reference)),
        ),
      );
    },
    applyChoice: (choice, saveOwner) =>
      recordWriter.runExclusive(async (committer) => {
        // Without a cursor, the next sync sends every record that is kept.
        await changeQueue.removeCursor();
        committer.replaceAll(
          choice === "add"
            ? selectTransferableRecords(repository.listLive())
            : createRecordSet({}),
        );
        if (choice === "replace") formDraft.clearDraft();
        saveOwner();
        await pruneQueue({ changeQueue, repository });
      }),
    markAllUnsynced: () =>
      recordWriter.runExclusive(() => changeQueue.removeCursor()),
  };
}
