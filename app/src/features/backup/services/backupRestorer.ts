import type { ByteProducer } from "@/common/crypto/byteStream";
import { type ContentDigest, digestStream } from "@/common/crypto/digestStream";
import { readFile } from "@/common/crypto/fileStreams";
import { runBestEffort } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordSet } from "@/database/records";
import type { RecordWriter } from "@/database/recordWriter";
import type { Attachment } from "@/features/attachments/domain/attachment";
import type { AttachmentStore } from "@/features/attachments/services/attachmentStore";
import type { Clock } from "@/platform/clock";
import type { Cryptography } from "@/platform/cryptography";
import type { FileStore } from "@/platform/fileStore";

import { readBackup } from "./backupFormat";
import type { BackupHistoryService } from "./backupHistoryService";
import { createProgressTracker, type TaskControl } from "./progress";

/**
 * A verified backup whose files are in the attachment store, encrypted, with no record referring to
 * them. The commit is therefore one database transaction, and start-up removes the files of the
 * side that lost if the process dies.
 */
export interface StagedRestore {
  records: RecordSet;
  /** Replaces every local record. After a rejection nothing has changed, and it can be retried. */
  commit(): Promise<void>;
  /** Removes the staged files unless they were committed; waits for a commit in progress. */
  dispose(): Promise<void>;
}

interface RestoreRequest extends TaskControl {
  uri: string;
  password: string;
}

export interface BackupRestorer {
  /** Changes no record, and leaves no file when it rejects. See `readBackup` for the errors. */
  stageRestore(request: RestoreRequest): Promise<StagedRestore>;
}

export interface RestorerDependencies {
  attachmentStore: AttachmentStore;
  changeQueue: { enqueueRestored(records: RecordSet): Promise<void> };
  clock: Clock;
  cryptography: Cryptography;
  fileStore: FileStore;
  formDraft: { clearDraft(): void };
  recordWriter: RecordWriter;
  repository: RecordRepository;
}

type LocalPathsBySha256 = Map<string, string>;

export function createBackupRestorer(
  {
    attachmentStore,
    changeQueue,
    clock,
    cryptography,
    fileStore,
    formDraft,
    recordWriter,
    repository,
  }: RestorerDependencies,
  history: BackupHistoryService,
): BackupRestorer {
  async function stageFile(
    stagedPaths: LocalPathsBySha256,
    { sha256 }: Attachment,
    produce: ByteProducer,
  ): Promise<ContentDigest> {
    // Attachments with the same content share one file.
    if (stagedPaths.has(sha256)) return digestStream(cryptography, produce);
    const file = await attachmentStore.importStream(produce);
    stagedPaths.set(sha256, file.localPath);
    return file;
  }

  function removeUncommittedFiles(stagedPaths: LocalPathsBySha256): void {
    // The next start-up removes what this fails to.
    runBestEffort("removeUncommittedFiles", () => {
      const committedPaths = repository.listLocalPaths();
      for (const localPath of stagedPaths.values()) {
        if (!committedPaths.has(localPath)) attachmentStore.remove(localPath);
      }
    });
  }

  async function stageRecords(
    { uri, password, ...control }: RestoreRequest,
    stagedPaths: LocalPathsBySha256,
  ): Promise<RecordSet> {
    const records = await readFile(fileStore, uri, (input) =>
      readBackup(
        { cryptography, password },
        createProgressTracker(control, input.sizeBytes).trackSource(input),
        (attachment, produce) => stageFile(stagedPaths, attachment, produce),
      ),
    );
    const attachments = records.attachments.map((attachment) => ({
      ...attachment,
      localPath: stagedPaths.get(attachment.sha256) ?? null,
    }));
    return { ...records, attachments };
  }

  function commitRecords(records: RecordSet): Promise<void> {
    return recordWriter.runExclusive(async (committer) => {
      // Queue first: a crash in between leaves redundant entries, never unsynced records.
      await changeQueue.enqueueRestored(records);
      committer.replaceAll(records);
      formDraft.clearDraft();
      history.update({ restoredAtMs: clock.getEpochMs() });
    });
  }

  return {
    async stageRestore(request) {
      const stagedPaths: LocalPathsBySha256 = new Map();
      const dispose = () =>
        recordWriter.runExclusive(() => removeUncommittedFiles(stagedPaths));
      try {
        const records = await stageRecords(request, stagedPaths);
        return { records, commit: () => commitRecords(records), dispose };
      } catch (error) {
        await dispose();
        throw error;
      }
    },
  };
}
