import type { AttachmentFile } from "@/features/attachments/domain/attachment";

export type TransferFailure =
  "failed" | "tooLarge" | "quotaExceeded" | "diskFull";

/** What the last attempt at a file is doing, or how it ended. */
export type TransferState = "active" | TransferFailure;

export type TransferStatus =
  | "uploading"
  | "downloading"
  | "uploadWaiting"
  | "downloadWaiting"
  | "uploadFailed"
  | "downloadFailed"
  | "awaitingOtherPhone"
  | "needsSignIn"
  | "needsPlan"
  | Exclude<TransferFailure, "failed">;

type File = Pick<AttachmentFile, "localPath" | "remoteKey">;

export type SyncAccess = "signedOut" | "freePlan" | "allowed";

export function getDirection({
  localPath,
  remoteKey,
}: File): "upload" | "download" | null {
  if (localPath) return remoteKey ? null : "upload";
  return remoteKey ? "download" : null;
}

/** Null when the user needs to know nothing: the file is on the phone, and synced if it can be. */
export function getTransferStatus(
  file: File,
  state: TransferState | undefined,
  access: SyncAccess,
): TransferStatus | null {
  if (access !== "allowed") {
    if (file.localPath) return null;
    return access === "signedOut" ? "needsSignIn" : "needsPlan";
  }
  const direction = getDirection(file);
  if (!direction) return file.localPath ? null : "awaitingOtherPhone";
  if (!state) return `${direction}Waiting`;
  if (state === "active") return `${direction}ing`;
  return state === "failed" ? `${direction}Failed` : state;
}
