import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileStore } from "../fileStore";

import { classifyWriteError, runDiskWrite } from "./diskSpace";

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  try {
    createParentDirectory(file);
    file.create({ overwrite: true });
    return file;
  } catch (error) {
    throw classifyWriteError(error);
  }
}

export function createFileStore(): FileStore {
  return {
    getUri: (root, relativePath) =>
      Paths.join(root === "cache" ? Paths.cache : Paths.document, relativePath),
    exists: (uri) => Paths.info(uri).exists,
    list(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        sizeBytes: handle.size ?? 0,
        read: (byteCount) => handle.readBytes(byteCount),
        close: () => handle.close(),
      };
    },
    openWriter(uri) {
      const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
      return {
        write: (bytes) => runDiskWrite(() => handle.writeBytes(bytes)),
        close: () => handle.close(),
      };
    },
    move: (sourceUri, destinationUri) =>
      runDiskWrite(() => {
        const destination = new File(destinationUri);
        createParentDirectory(destination);
        return new File(sourceUri).move(destination, { overwrite: true });
      }),
    remove(uri) {
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
  };
}
