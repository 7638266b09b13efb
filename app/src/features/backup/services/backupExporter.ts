import { throwIfCancelled } from "@/common/cancellation";
import { type ByteSink, DamagedFileError } from "@/common/crypto/byteStream";
import { digestStream } from "@/common/crypto/digestStream";
import { writeFile } from "@/common/crypto/fileStreams";
import { toCalendarDate } from "@/common/dates/calendarDate";
import { logFailure } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordSet } from "@/database/records";
import type { Attachment } from "@/features/attachments/domain/attachment";
import type { AttachmentStore } from "@/features/attachments/services/attachmentStore";
import type { Clock } from "@/platform/clock";
import type { Cryptography } from "@/platform/cryptography";
import { DiskFullError, type FileStore } from "@/platform/fileStore";

import { sumAttachmentBytes } from "../domain/manifest";

import { verifyDigest, writeBackup } from "./backupFormat";
import { createProgressTracker, type TaskControl } from "./progress";

const EXPORT_DIRECTORY = "backup";

/** An attachment that cannot go into the backup. */
export interface Omission {
  attachment: Attachment;
  cause: "notDownloaded" | "damaged";
}

/** A finished backup in the cache. */
export interface ExportedBackup {
  uri: string;
  fileName: string;
  sizeBytes: number;
  /** When the records were read. */
  exportedAtMs: number;
  dispose(): void;
}

type ExportResult =
  | { status: "exported"; backup: ExportedBackup }
  | { status: "incomplete"; omissions: Omission[] };

interface ExportRequest extends TaskControl {
  password: string;
  /** From an earlier `incomplete` result, once the user has agreed to leave them out. */
  acceptedOmissions?: Omission[];
}

export interface BackupExporter {
  /** Leaves a file only when the result is `exported`. */
  exportBackup(request: ExportRequest): Promise<ExportResult>;
  removeTemporaryFiles(): void;
}

export interface ExporterDependencies {
  attachmentStore: AttachmentStore;
  clock: Clock;
  cryptography: Cryptography;
  fileStore: FileStore;
  mediaTransfer: { downloadMissing(): Promise<void> };
  repository: RecordRepository;
}

export function createBackupExporter({
  attachmentStore,
  clock,
  cryptography,
  fileStore,
  mediaTransfer,
  repository,
}: ExporterDependencies): BackupExporter {
  async function digestAttachment(
    { id, localPath }: Attachment,
    output?: ByteSink,
  ) {
    if (localPath === null) {
      throw new DamagedFileError(`Attachment ${id} has no localPath`);
    }
    return digestStream(
      cryptography,
      (sink) => attachmentStore.decryptTo(localPath, sink),
      output,
    );
  }

  async function findOmissions(
    attachments: Attachment[],
    signal: AbortSignal,
  ): Promise<Omission[]> {
    const omissions: Omission[] = [];
    for (const attachment of attachments) {
      try {
        verifyDigest(attachment, await digestAttachment(attachment));
      } catch {
        const cause = attachment.localPath ? "damaged" : "notDownloaded";
        omissions.push({ attachment, cause });
      }
      throwIfCancelled(signal);
    }
    return omissions;
  }

  async function writeTemporaryFile(
    records: RecordSet,
    { password, ...control }: ExportRequest,
  ): Promise<ExportedBackup> {
    const exportedAtMs = clock.getEpochMs();
    const directory = `${EXPORT_DIRECTORY}/${cryptography.randomUUID()}`;
    const fileName = `coldre-${toCalendarDate(exportedAtMs)}.coldre`;
    const uri = fileStore.getUri("cache", `${directory}/${fileName}`);
    const dispose = () =>
      fileStore.remove(fileStore.getUri("cache", directory));
    const totalBytes = sumAttachmentBytes(records.attachments);
    const progress = createProgressTracker(control, totalBytes);
    try {
      await writeFile(fileStore, uri, (output) =>
        writeBackup(
          { cryptography, password },
          progress.trackSink(output),
          records,
          digestAttachment,
        ),
      );
    } catch (error) {
      dispose();
      throw error;
    }
    const sizeBytes = progress.getProcessedBytes();
    return { uri, fileName, sizeBytes, exportedAtMs, dispose };
  }

  function listRecordsExcept(omissions: Omission[]): RecordSet {
    const omittedIds = new Set(
      omissions.map(({ attachment }) => attachment.id),
    );
    const records = repository.listLive();
    const attachments = records.attachments.filter(
      (attachment) => !omittedIds.has(attachment.id),
    );
    return { ...records, attachments };
  }

  async function exportBackup(request: ExportRequest): Promise<ExportResult> {
    const { acceptedOmissions = [], signal } = request;
    if (acceptedOmissions.length === 0) {
      // What fails to download is reported as an omission below.
      await mediaTransfer
        .downloadMissing()
        .catch((error: unknown) => logFailure("downloadMissing", error));
    }
    throwIfCancelled(signal);

    // Attachments are checked one by one only after a failure, so a sound collection is read once.
    const records = listRecordsExcept(acceptedOmissions);
    try {
      const backup = await writeTemporaryFile(records, request);
      return { status: "exported", backup };
    } catch (error) {
      throwIfCancelled(signal);
      if (error instanceof DiskFullError) throw error;
      const omissions = await findOmissions(records.attachments, signal);
      if (omissions.length === 0) throw error;
      return {
        status: "incomplete",
        omissions: [...acceptedOmissions, ...omissions],
      };
    }
  }

  return {
    exportBackup,
    removeTemporaryFiles: () =>
      fileStore.remove(fileStore.getUri("cache", EXPORT_DIRECTORY)),
  };
}
