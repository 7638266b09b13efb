import { createBearerHeader, type ApiClient } from "@/api/apiClient";
import { ApiError, createResponseError, HTTP_STATUS } from "@/api/apiError";
import type { Schemas } from "@/api/types";
import { DamagedFileError } from "@/common/crypto/byteStream";
import type { SessionGuard } from "@/features/account/services/accountService";
import type { AttachmentStore } from "@/features/attachments/services/attachmentStore";
import { DiskFullError } from "@/platform/fileStore";
import type { Platform } from "@/platform/platform";

const DOWNLOAD_DIRECTORY = "downloads";

/** Moves a file between the encrypted store and the server. Run one download at a time. */
export interface MediaClient {
  /** Resolves to the `remoteKey`. */
  upload(
    file: { sha256: string; localPath: string },
    assertSession: SessionGuard,
  ): Promise<string>;
  /** Resolves to the `localPath`, or rejects with DamagedFileError if the hash differs. */
  download(
    file: { sha256: string; remoteKey: string },
    assertSession: SessionGuard,
  ): Promise<string>;
  /** Removes the plaintext that a download left when the process died. */
  removeAbandonedDownloads(): void;
}

interface Dependencies {
  api: ApiClient;
  attachmentStore: AttachmentStore;
  platform: Pick<Platform, "apiUrl" | "fileStore" | "fileTransfer">;
}

function throwTransferError(error: unknown): never {
  throw error instanceof DiskFullError ? error : new ApiError(null);
}

/** A proxy answers an error with HTML, which has no error code. */
function parseErrorBody(body: string): unknown {
  return body.startsWith("{") ? JSON.parse(body) : null;
}

export function createMediaClient({
  api,
  attachmentStore,
  platform,
}: Dependencies): MediaClient {
  const { fileStore, fileTransfer } = platform;
  const getUrl = (key: string) =>
    `${platform.apiUrl}/media/${encodeURIComponent(key)}`;

  async function putFile(url: string, fileUri: string, token: string) {
    const headers = {
      ...createBearerHeader(token),
      "Content-Type": "application/octet-stream",
    };
    const { status, body } = await fileTransfer
      .upload({ url, fileUri, headers })
      .catch(throwTransferError);
    if (status !== HTTP_STATUS.ok) {
      throw createResponseError(status, parseErrorBody(body));
    }
    return (JSON.parse(body) as Schemas["StoredMedia"]).remoteKey;
  }

  async function getFile(url: string, fileUri: string, token: string) {
    const status = await fileTransfer
      .download({ url, fileUri, headers: createBearerHeader(token) })
      .catch(throwTransferError);
    if (status !== HTTP_STATUS.ok) throw new ApiError(status);
  }

  return {
    async upload({ sha256, localPath }, assertSession) {
      const copy = await attachmentStore.openCopy(localPath, "upload");
      try {
        return await api.withAccessToken((token) => {
          assertSession();
          return putFile(getUrl(sha256), copy.uri, token);
        });
      } finally {
        copy.dispose();
      }
    },
    async download({ sha256, remoteKey }, assertSession) {
      const uri = fileStore.getUri("cache", `${DOWNLOAD_DIRECTORY}/current`);
      try {
        // Creates the directory.
        fileStore.openWriter(uri).close();
        await api.withAccessToken((token) =>
          getFile(getUrl(remoteKey), uri, token),
        );
        assertSession();
        const stored = await attachmentStore.importFile(uri);
        if (stored.sha256 === sha256) return stored.localPath;
        attachmentStore.remove(stored.localPath);
        throw new DamagedFileError("The download does not match its sha256");
      } finally {
        fileStore.remove(uri);
      }
    },
    removeAbandonedDownloads: () =>
      fileStore.remove(fileStore.getUri("cache", DOWNLOAD_DIRECTORY)),
  };
}
