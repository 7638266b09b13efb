import { Mutex } from "async-mutex";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  hasCode,
  hasStatus,
  HTTP_STATUS,
  NoSessionError,
} from "@/api/apiError";
import { logFailure } from "@/common/logging";
import { createPrivateValue } from "@/database/privateValue";
import type { RecordRepository } from "@/database/recordRepository";
import { createRecordSet } from "@/database/records";
import type { RecordWriter } from "@/database/recordWriter";
import type {
  AccountService,
  SessionGuard,
} from "@/features/account/services/accountService";
import type { Attachment } from "@/features/attachments/domain/attachment";
import type { AttachmentStore } from "@/features/attachments/services/attachmentStore";
import type { Database } from "@/platform/databaseDriver";
import { DiskFullError } from "@/platform/fileStore";

import {
  getDirection,
  type TransferFailure,
  type TransferState,
} from "../domain/transfer";

import type { MediaClient } from "./mediaClient";

/** By `sha256`, because attachments can share a file. */
type TransferStates = Partial<Record<string, TransferState>>;

/** Transfers one file at a time. No method rejects, and none sends a request without an account. */
export interface MediaTransfer {
  store: StoreApi<TransferStates>;
  /** Transfers the files that have not failed yet. */
  transferWaiting(): Promise<void>;
  /** Also retries the failed files, except those that are too large. */
  retryFailed(): Promise<void>;
  /** The user's retry, which also applies to a file that is too large. */
  retryFile(sha256: string): Promise<void>;
  downloadMissing(): Promise<void>;
  /** Drops a stored file that does not decrypt and downloads it again, if the account has it. */
  replaceDamagedFile(localPath: string): Promise<void>;
  /** Whether `retryFailed` has anything to do. */
  hasFailedFiles(): boolean;
}

interface Dependencies {
  account: AccountService;
  attachmentStore: AttachmentStore;
  database: Database;
  mediaClient: MediaClient;
  recordWriter: RecordWriter;
  repository: RecordRepository;
}

function classifyFailure(error: unknown): TransferFailure {
  if (hasStatus(error, HTTP_STATUS.contentTooLarge)) return "tooLarge";
  if (hasCode(error, "quota_exceeded")) return "quotaExceeded";
  return error instanceof DiskFullError ? "diskFull" : "failed";
}

const isAccessDenied = (error: unknown) =>
  error instanceof NoSessionError || hasStatus(error, HTTP_STATUS.forbidden);

export function createMediaTransfer({
  account,
  attachmentStore,
  database,
  mediaClient,
  recordWriter,
  repository,
}: Dependencies): MediaTransfer {
  const tooLargeHashes = createPrivateValue(
    database,
    "tooLargeHashes",
    z.array(z.string()),
  );
  const store = createStore<TransferStates>(() =>
    Object.fromEntries(
      (tooLargeHashes.get() ?? []).map((sha256) => [sha256, "tooLarge"]),
    ),
  );
  const mutex = new Mutex();

  const getState = ({ sha256 }: Attachment) => store.getState()[sha256];

  function setState(sha256: string, state: TransferState | undefined): void {
    const { [sha256]: previousState, ...otherStates } = store.getState();
    const states = state ? { ...otherStates, [sha256]: state } : otherStates;
    store.setState(states, true);
    if (state === "tooLarge" || previousState === "tooLarge") {
      tooLargeHashes.set(
        Object.keys(states).filter((hash) => states[hash] === "tooLarge"),
      );
    }
  }

  /** Fills `field` on every attachment of the file. It is not an edit, so `updatedAt` stays. */
  function fillField(
    sha256: string,
    field: "localPath" | "remoteKey",
    value: string,
    assertSession: SessionGuard,
  ): Promise<void> {
    return recordWriter.runExclusive((committer) => {
      assertSession();
      const attachments = repository.attachments
        .listLive()
        .filter((row) => row.sha256 === sha256 && row[field] === null)
        .map((row) => ({ ...row, [field]: value }));
      committer.upsert(createRecordSet({ attachments }));
    });
  }

  async function transferFile(
    { sha256, localPath, remoteKey }: Attachment,
    assertSession: SessionGuard,
  ): Promise<void> {
    assertSession();
    if (localPath) {
      const key = await mediaClient.upload(
        { sha256, localPath },
        assertSession,
      );
      await fillField(sha256, "remoteKey", key, assertSession);
    } else if (remoteKey) {
      const path = await mediaClient.download(
        { sha256, remoteKey },
        assertSession,
      );
      try {
        await fillField(sha256, "localPath", path, assertSession);
      } finally {
        // The attachment can be deleted while its file downloads.
        if (!repository.listLocalPaths().has(path))
          attachmentStore.remove(path);
      }
    }
  }

  /** Resolves to false if the next file would fail in the same way. */
  async function attemptTransfer(
    attachment: Attachment,
    assertSession: SessionGuard,
  ): Promise<boolean> {
    const { sha256 } = attachment;
    setState(sha256, "active");
    try {
      await transferFile(attachment, assertSession);
      setState(sha256, undefined);
      return true;
    } catch (error) {
      const isDenied = isAccessDenied(error);
      setState(sha256, isDenied ? undefined : classifyFailure(error));
      return !isDenied && !hasStatus(error, null);
    }
  }

  /** One attachment per file. Failed files come last, so that they cannot hold up the others. */
  function listPending(isSelected: (attachment: Attachment) => boolean) {
    const pending = repository.attachments
      .listLive()
      .filter((row) => getDirection(row) && isSelected(row));
    const files = [
      ...new Map(pending.map((row) => [row.sha256, row])).values(),
    ];
    return [
      ...files.filter((file) => !getState(file)),
      ...files.filter(getState),
    ];
  }

  async function transferFiles(
    isSelected: (attachment: Attachment) => boolean,
  ): Promise<void> {
    const assertSession = account.createSessionGuard();
    if (!account.store.getState().user) return;
    for (const { id } of listPending(isSelected)) {
      const canContinue = await mutex.runExclusive(() => {
        // Another call can transfer the file, or the user delete it, while this one waits.
        const row = repository.attachments.find(id);
        if (!row || !getDirection(row) || !isSelected(row)) return true;
        return attemptTransfer(row, assertSession);
      });
      if (!canContinue) return;
    }
  }

  const runTransfers = (isSelected: (attachment: Attachment) => boolean) =>
    transferFiles(isSelected).catch((error: unknown) =>
      logFailure("transferFiles", error),
    );

  async function replaceDamagedFile(localPath: string): Promise<void> {
    if (!account.store.getState().user) return;
    const sha256 = await recordWriter.runExclusive((committer) => {
      const attachments = repository.attachments
        .listLive()
        .filter((row) => row.localPath === localPath && row.remoteKey)
        .map((row) => ({ ...row, localPath: null }));
      if (attachments.length > 0)
        committer.upsert(createRecordSet({ attachments }));
      return attachments[0]?.sha256;
    });
    await transferFiles((row) => row.sha256 === sha256);
  }

  const isRetryable = (attachment: Attachment) =>
    getState(attachment) !== "tooLarge" || !attachment.localPath;

  return {
    store,
    transferWaiting: () =>
      runTransfers((row) => (getState(row) ?? "active") === "active"),
    retryFailed: () => runTransfers(isRetryable),
    retryFile: (sha256) => runTransfers((row) => row.sha256 === sha256),
    downloadMissing: () => runTransfers((row) => !row.localPath),
    replaceDamagedFile: (localPath) =>
      replaceDamagedFile(localPath).catch((error: unknown) =>
        logFailure("replaceDamagedFile", error),
      ),
    hasFailedFiles: () =>
      listPending((row) => !!getState(row) && isRetryable(row)).length > 0,
  };
}
