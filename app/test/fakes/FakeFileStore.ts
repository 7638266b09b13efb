import {
  DiskFullError,
  type FileReader,
  type FileStore,
  type FileWriter,
} from "@/platform/fileStore";

export class FakeFileStore implements FileStore {
  capacityBytes = Infinity;
  openHandleCount = 0;
  private readonly chunksByUri = new Map<string, Uint8Array[]>();

  get usedBytes(): number {
    return countBytes([...this.chunksByUri.values()].flat());
  }

  getUri(root: "documents" | "cache", relativePath: string): string {
    return `file:///${root}/${relativePath}`;
  }

  exists(uri: string): boolean {
    return this.chunksByUri.has(uri) || this.listTree(uri).length > 0;
  }

  list(directoryUri: string): string[] {
    const prefixLength = toPrefix(directoryUri).length;
    const names = this.listTree(directoryUri).map((uri) =>
      uri.slice(prefixLength).replace(/\/.*/, ""),
    );
    return [...new Set(names)];
  }

  openReader(uri: string): FileReader {
    const bytes = this.readFile(uri);
    const { assertOpen, close } = this.openHandle(uri);
    let offset = 0;
    return {
      sizeBytes: bytes.length,
      async read(byteCount) {
        assertOpen();
        const chunk = bytes.slice(offset, offset + byteCount);
        offset += chunk.length;
        return chunk;
      },
      close,
    };
  }

  openWriter(uri: string): FileWriter {
    const chunks: Uint8Array[] = [];
    this.chunksByUri.set(uri, chunks);
    const { assertOpen, close } = this.openHandle(uri);
    return {
      write: async (bytes) => {
        assertOpen();
        this.assertSpace(bytes.length);
        chunks.push(new Uint8Array(bytes));
      },
      close,
    };
  }

  async move(sourceUri: string, destinationUri: string): Promise<void> {
    const bytes = this.readFile(sourceUri);
    this.chunksByUri.delete(sourceUri);
    this.chunksByUri.set(destinationUri, [bytes]);
  }

  remove(uri: string): void {
    [uri, ...this.listTree(uri)].forEach((key) => this.chunksByUri.delete(key));
  }

  /** The URIs of all files under a directory, at any depth. */
  listTree(directoryUri = "file:///"): string[] {
    const prefix = toPrefix(directoryUri);
    return [...this.chunksByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  readFile(uri: string): Uint8Array {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new Error(`File ${uri} does not exist`);
    const bytes = new Uint8Array(countBytes(chunks));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  /** Ignores `capacityBytes`. */
  writeFile(uri: string, bytes: Uint8Array): void {
    this.chunksByUri.set(uri, [new Uint8Array(bytes)]);
  }

  assertSpace(byteCount: number): void {
    if (this.capacityBytes === Infinity) return;
    if (this.usedBytes + byteCount > this.capacityBytes) {
      throw new DiskFullError(`No space for ${byteCount} bytes`);
    }
  }

  private openHandle(uri: string) {
    let isOpen = true;
    this.openHandleCount += 1;
    return {
      assertOpen: () => {
        if (!isOpen) throw new Error(`The handle of ${uri} is closed`);
      },
      close: () => {
        if (isOpen) this.openHandleCount -= 1;
        isOpen = false;
      },
    };
  }
}

function toPrefix(directoryUri: string): string {
  return directoryUri.endsWith("/") ? directoryUri : `${directoryUri}/`;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}
