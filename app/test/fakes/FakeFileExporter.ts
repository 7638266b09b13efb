import type { FileExporter } from "@/platform/fileExporter";

import type { FakeFileStore } from "./FakeFileStore";

interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeFileExporter implements FileExporter {
  readonly shared: ExportedFile[] = [];
  readonly saved: ExportedFile[] = [];
  cancelsDirectoryPicker = false;
  failure: Error | null = null;

  constructor(private readonly fileStore: FakeFileStore) {}

  async share(uri: string, mimeType: string): Promise<void> {
    this.shared.push(this.readFile(uri, mimeType));
  }

  async saveToDirectory(uri: string, mimeType: string): Promise<boolean> {
    if (this.cancelsDirectoryPicker) return false;
    this.saved.push(this.readFile(uri, mimeType));
    return true;
  }

  private readFile(uri: string, mimeType: string): ExportedFile {
    if (this.failure) throw this.failure;
    const name = uri.slice(uri.lastIndexOf("/") + 1);
    return { name, mimeType, bytes: this.fileStore.readFile(uri) };
  }
}
