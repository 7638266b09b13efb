import type { FilePicker, ChosenFile } from "@/platform/filePicker";

import type { BrowserFileStore } from "./BrowserFileStore";

export function createFilePicker(fileStore: BrowserFileStore): FilePicker {
  async function pickFile(accept: string): Promise<ChosenFile | null> {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
    });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? { uri: await fileStore.cacheBlob(file), name: file.name }
      : null;
  }

  return {
    pickDocument: () => pickFile("application/pdf,image/*"),
    pickAnyFile: () => pickFile(""),
    pickImage: () => pickFile("image/*"),
    removeAbandonedCopies: () =>
      fileStore.remove(fileStore.getUri("cache", "picker")),
  };
}
