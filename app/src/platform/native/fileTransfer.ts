import { File } from "expo-file-system";

import type { FileTransfer } from "../fileTransfer";

import { classifyWriteError } from "./diskSpace";
import { createParentDirectory } from "./fileStore";

/** `downloadFileAsync` reports a status outside 2xx only in its message; Android adds the colon. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

export function createFileTransfer(): FileTransfer {
  return {
    upload: ({ url, fileUri, headers }) =>
      new File(fileUri).upload(url, {
        httpMethod: "PUT",
        headers,
        // A background session on iOS waits for a network instead of failing.
        sessionType: "foreground",
      }),
    async download({ url, fileUri, headers }) {
      const file = new File(fileUri);
      try {
        createParentDirectory(file);
        await File.downloadFileAsync(url, file, { headers, idempotent: true });
        return 200;
      } catch (error) {
        const status = STATUS_PATTERN.exec(String(error))?.[1];
        if (status) return Number(status);
        // Android leaves the part that it received.
        if (file.exists) file.delete();
        throw classifyWriteError(error);
      }
    },
  };
}
