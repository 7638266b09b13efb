import {
  type CipherParameters,
  decryptStream,
  encryptStream,
} from "@/common/crypto/aesGcm";
import {
  type ByteProducer,
  type ByteSink,
  copyBytes,
  DamagedFileError,
} from "@/common/crypto/byteStream";
import { type ContentDigest, digestStream } from "@/common/crypto/digestStream";
import { readFile, writeFile } from "@/common/crypto/fileStreams";
import type { Cryptography } from "@/platform/cryptography";
import type { FileStore } from "@/platform/fileStore";

/** Under the `documents` root. */
export const ATTACHMENT_DIRECTORY = "attachments";
const COPY_DIRECTORY = "decrypted";

// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_STEM_LENGTH = 60;

/** The digest is the plaintext's. */
export interface StoredFile extends ContentDigest {
  localPath: string;
}

interface DecryptedCopy {
  uri: string;
  dispose(): void;
}

/** Files encrypted under the data key. A missing or damaged file rejects with DamagedFileError. */
export interface AttachmentStore {
  /** Encrypts the file under a random name, and keeps the source. */
  importFile(sourceUri: string): Promise<StoredFile>;
  /** Encrypts what `produce` writes under a random name. */
  importStream(produce: ByteProducer): Promise<StoredFile>;
  /** What `sink` receives is authentic only once the promise resolves. */
  decryptTo(localPath: string, sink: ByteSink): Promise<void>;
  /** Decrypts into the cache, under a sanitized `fileName`. */
  openCopy(localPath: string, fileName: string): Promise<DecryptedCopy>;
  remove(localPath: string): void;
  /** For start-up only: it also removes files that an unsaved form or a staged restore holds. */
  removeAllExcept(localPaths: Set<string>): void;
  removeCopies(): void;
}

interface Dependencies {
  fileStore: FileStore;
  cryptography: Cryptography;
  dataKey: Uint8Array;
}

export function createAttachmentStore({
  fileStore,
  cryptography,
  dataKey,
}: Dependencies): AttachmentStore {
  const cipherParameters: CipherParameters = {
    cryptography,
    key: dataKey,
    preamble: new Uint8Array(),
  };

  const getStoredUri = (localPath: string) =>
    fileStore.getUri("documents", `${ATTACHMENT_DIRECTORY}/${localPath}`);

  const remove = (localPath: string) =>
    fileStore.remove(getStoredUri(localPath));

  async function importStream(produce: ByteProducer): Promise<StoredFile> {
    const localPath = cryptography.randomUUID();
    const digest = await writeFile(
      fileStore,
      getStoredUri(localPath),
      (output) =>
        encryptStream(cipherParameters, output, (plaintext) =>
          digestStream(cryptography, produce, plaintext),
        ),
    );
    return { localPath, ...digest };
  }

  async function decryptTo(localPath: string, sink: ByteSink): Promise<void> {
    const uri = getStoredUri(localPath);
    if (!fileStore.exists(uri)) {
      throw new DamagedFileError(`No stored file has localPath ${localPath}`);
    }
    await readFile(fileStore, uri, (input) =>
      decryptStream(cipherParameters, input, (plaintext) =>
        copyBytes(plaintext, sink),
      ),
    );
  }

  async function openCopy(
    localPath: string,
    fileName: string,
  ): Promise<DecryptedCopy> {
    const directory = `${COPY_DIRECTORY}/${cryptography.randomUUID()}`;
    const path = `${directory}/${sanitizeFileName(fileName)}`;
    const uri = fileStore.getUri("cache", path);
    const dispose = () =>
      fileStore.remove(fileStore.getUri("cache", directory));
    try {
      await writeFile(fileStore, uri, (sink) => decryptTo(localPath, sink));
    } catch (error) {
      dispose();
      throw error;
    }
    return { uri, dispose };
  }

  return {
    importFile: (sourceUri) =>
      readFile(fileStore, sourceUri, (source) =>
        importStream((sink) => copyBytes(source, sink)),
      ),
    importStream,
    decryptTo,
    openCopy,
    remove,
    removeAllExcept: (localPaths) =>
      fileStore
        .list(fileStore.getUri("documents", ATTACHMENT_DIRECTORY))
        .filter((localPath) => !localPaths.has(localPath))
        .forEach(remove),
    removeCopies: () =>
      fileStore.remove(fileStore.getUri("cache", COPY_DIRECTORY)),
  };
}

/** Returns one path segment that keeps the extension. Names come from pickers, backups and other phones. */
function sanitizeFileName(fileName: string): string {
  const safeName = fileName
    .normalize("NFC")
    .replace(/[^\p{L}\p{N} ._()-]/gu, "_");
  const extension = /\.[a-z0-9]{1,5}$/i.exec(safeName)?.[0] ?? "";
  const stem = safeName
    .slice(0, safeName.length - extension.length)
    .replace(/^[. ]+/, "");
  return (
    ([...stem].slice(0, MAX_STEM_LENGTH).join("") || "document") + extension
  );
}
