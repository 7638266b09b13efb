import type { FilePicker, ChosenFile } from "@/platform/filePicker";

import type { FakeFileStore } from "./FakeFileStore";

/** The user's file, null for a cancellation, or the picker's failure. */
type Selection = { name: string; bytes: Uint8Array } | null | Error;

export class FakeFilePicker implements FilePicker {
  readonly calls: ("document" | "anyFile" | "image")[] = [];
  isOpen = false;
  private readonly selections: (Selection | Promise<Selection>)[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  /** Scripts the result of the next picker. */
  enqueue(selection: Selection): void {
    this.selections.push(selection);
  }

  /** Keeps the next picker open until the returned function is called. */
  defer(): (selection: Selection) => void {
    const { promise, resolve } = Promise.withResolvers<Selection>();
    this.selections.push(promise);
    return resolve;
  }

  pickDocument(): Promise<ChosenFile | null> {
    return this.pick("document");
  }

  pickAnyFile(): Promise<ChosenFile | null> {
    return this.pick("anyFile");
  }

  pickImage(): Promise<ChosenFile | null> {
    return this.pick("image");
  }

  removeAbandonedCopies(): void {
    this.fileStore.remove(this.fileStore.getUri("cache", "picker"));
  }

  private async pick(source: (typeof this.calls)[number]) {
    if (this.isOpen) throw new Error("Another picker is in progress");
    this.calls.push(source);
    this.isOpen = true;
    const selection = await this.selections.shift();
    this.isOpen = false;
    if (selection instanceof Error) throw selection;
    if (!selection) return null;
    const uri = this.fileStore.getUri("cache", `picker/${this.calls.length}`);
    this.fileStore.assertSpace(selection.bytes.length);
    this.fileStore.writeFile(uri, selection.bytes);
    return { uri, name: selection.name };
  }
}
