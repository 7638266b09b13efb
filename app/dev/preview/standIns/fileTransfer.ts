import type { FileTransfer } from "@/platform/fileTransfer";

import type { BrowserFileStore } from "./BrowserFileStore";

export function createFileTransfer(fileStore: BrowserFileStore): FileTransfer {
  return {
    async upload({ url, fileUri, headers }) {
      const body = fileStore.readBlob(fileUri);
      const response = await fetch(url, { method: "PUT", headers, body });
      return { status: response.status, body: await response.text() };
    },
    async download({ url, fileUri, headers }) {
      const response = await fetch(url, { headers });
      if (response.ok) {
        await fileStore.move(
          await fileStore.cacheBlob(await response.blob()),
          fileUri,
        );
      }
      return response.status;
    },
  };
}
