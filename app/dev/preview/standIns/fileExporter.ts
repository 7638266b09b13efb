import type { FileExporter } from "@/platform/fileExporter";

import type { BrowserFileStore } from "./BrowserFileStore";

/** Both ways of exporting are a browser download. */
export function createFileExporter(fileStore: BrowserFileStore): FileExporter {
  function downloadFile(uri: string, mimeType: string): void {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(fileStore.readBlob(uri, mimeType));
    link.download = uri.slice(uri.lastIndexOf("/") + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    share: async (uri, mimeType) => downloadFile(uri, mimeType),
    async saveToDirectory(uri, mimeType) {
      downloadFile(uri, mimeType);
      return true;
    },
  };
}
