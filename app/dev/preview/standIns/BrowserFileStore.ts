import { createStore, delMany, entries, set } from "idb-keyval";

import type { FileWriter } from "@/platform/fileStore";

import { FakeFileStore } from "../../../test/fakes/FakeFileStore";

/** Keeps the files in memory and mirrors the documents directory to IndexedDB. */
export class BrowserFileStore extends FakeFileStore {
  private readonly mirror = createStore("files", "files");

  async load(): Promise<void> {
    for (const [uri, bytes] of await entries<string, Uint8Array>(this.mirror)) {
      this.writeFile(uri, bytes);
    }
  }

  override openWriter(uri: string): FileWriter {
    const writer = super.openWriter(uri);
    return {
      ...writer,
      close: () => {
        writer.close();
        void this.save(uri);
      },
    };
  }

  override async move(
    sourceUri: string,
    destinationUri: string,
  ): Promise<void> {
    await super.move(sourceUri, destinationUri);
    await delMany([sourceUri], this.mirror);
    await this.save(destinationUri);
  }

  override remove(uri: string): void {
    void delMany([uri, ...this.listTree(uri)], this.mirror);
    super.remove(uri);
  }

  readBlob(uri: string, type?: string): Blob {
    return new Blob([this.readFile(uri).slice()], { type });
  }

  /** Copies `blob` to the directory that `removeAbandonedCopies` empties. */
  async cacheBlob(blob: Blob): Promise<string> {
    const uri = this.getUri("cache", `picker/${crypto.randomUUID()}`);
    this.assertSpace(blob.size);
    this.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  }

  private async save(uri: string): Promise<void> {
    if (uri.startsWith(this.getUri("documents", "")) && this.exists(uri)) {
      await set(uri, this.readFile(uri), this.mirror);
    }
  }
}
