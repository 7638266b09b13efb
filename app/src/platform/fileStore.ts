export interface FileReader {
  readonly sizeBytes: number;
  /** Reads the next `byteCount` bytes, or fewer at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  /** Appends `bytes`. Rejects with DiskFullError when there is no space. */
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export class DiskFullError extends Error {
  override name = "DiskFullError";
}

export interface FileStore {
  /** The roots move when the app is updated: store relative paths, never the returned URI. */
  getUri(root: "documents" | "cache", relativePath: string): string;
  exists(uri: string): boolean;
  /** Names of the entries in a directory; empty if the directory does not exist. */
  list(directoryUri: string): string[];
  openReader(uri: string): FileReader;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(uri: string): FileWriter;
  /** Moves a file, and creates the destination's parent directories. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  remove(uri: string): void;
}
