import { readFile } from "@/common/crypto/fileStreams";
import { logFailure } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { LockService } from "@/features/lock/services/lockService";
import type { ChosenFile } from "@/platform/filePicker";
import { DiskFullError } from "@/platform/fileStore";
import type { Platform } from "@/platform/platform";

import {
  FILE_FORMATS,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_NAME_LENGTH,
  type AttachmentFile,
  type AttachmentMime,
} from "../domain/attachment";
import { detectFileKind, SIGNATURE_BYTE_COUNT } from "../domain/fileSignature";

import type { AttachmentStore } from "./attachmentStore";

const MAX_IMAGE_SIDE_PX = 2000;

export type FileSource = "files" | "gallery";
export type ImportFailure =
  "tooLarge" | "unsupported" | "unreadable" | "diskFull";

type ImportResult =
  | { status: "imported"; file: AttachmentFile }
  | { status: "failed"; cause: ImportFailure }
  | { status: "cancelled" };

export interface AttachmentImporter {
  /** Opens a picker and encrypts the chosen file into the attachment store. No record refers to it yet. */
  importAttachment(source: FileSource): Promise<ImportResult>;
  /** Removes those of `files` that no saved attachment refers to. */
  removeUnsaved(files: AttachmentFile[]): void;
}

interface Dependencies {
  platform: Pick<Platform, "filePicker" | "fileStore" | "imageEncoder">;
  attachmentStore: AttachmentStore;
  lock: LockService;
  repository: RecordRepository;
}

export function createAttachmentImporter({
  platform: { filePicker, fileStore, imageEncoder },
  attachmentStore,
  lock,
  repository,
}: Dependencies): AttachmentImporter {
  async function storeFile(
    { uri, name }: ChosenFile,
    mime: AttachmentMime,
  ): Promise<ImportResult> {
    const sizeBytes = await readFile(fileStore, uri, (source) =>
      Promise.resolve(source.sizeBytes),
    );
    if (sizeBytes > MAX_ATTACHMENT_BYTES)
      return { status: "failed", cause: "tooLarge" };
    const storedFile = await attachmentStore.importFile(uri);
    return {
      status: "imported",
      file: {
        ...storedFile,
        mime,
        name: replaceExtension(name, mime),
        remoteKey: null,
      },
    };
  }

  /** Re-encodes even a small image, because that removes its location metadata. */
  async function storeImage({ uri, name }: ChosenFile): Promise<ImportResult> {
    const jpegUri = await imageEncoder.encodeJpeg(uri, MAX_IMAGE_SIDE_PX);
    try {
      return await storeFile({ uri: jpegUri, name }, "jpeg");
    } finally {
      fileStore.remove(jpegUri);
    }
  }

  async function storePickedFile(picked: ChosenFile): Promise<ImportResult> {
    try {
      const firstBytes = await readFile(fileStore, picked.uri, (source) =>
        source.read(SIGNATURE_BYTE_COUNT),
      );
      const kind = detectFileKind(firstBytes);
      if (kind === "pdf") return await storeFile(picked, "pdf");
      if (kind === "image") return await storeImage(picked);
      return {
        status: "failed",
        cause: firstBytes.length === 0 ? "unreadable" : "unsupported",
      };
    } finally {
      fileStore.remove(picked.uri);
    }
  }

  return {
    async importAttachment(source) {
      try {
        const picked = await lock.runExternalActivity(() =>
          source === "files"
            ? filePicker.pickDocument()
            : filePicker.pickImage(),
        );
        return picked ? await storePickedFile(picked) : { status: "cancelled" };
      } catch (error) {
        logFailure("importAttachment", error);
        return {
          status: "failed",
          cause: error instanceof DiskFullError ? "diskFull" : "unreadable",
        };
      }
    },
    removeUnsaved(files) {
      const savedPaths = repository.listLocalPaths();
      for (const { localPath } of files) {
        if (localPath && !savedPaths.has(localPath))
          attachmentStore.remove(localPath);
      }
    },
  };
}

function replaceExtension(name: string, mime: AttachmentMime): string {
  const suffix = `.${FILE_FORMATS[mime].extension}`;
  // A code point takes up to two UTF-16 units, and slicing units could split one.
  const stem = [...name.replace(/\.[a-z0-9]{2,4}$/i, "")].slice(
    0,
    (MAX_ATTACHMENT_NAME_LENGTH - suffix.length) / 2,
  );
  return stem.join("") + suffix;
}
