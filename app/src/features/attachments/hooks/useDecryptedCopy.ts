import { useEffect, useState } from "react";

import { useServices } from "@/app/ServicesContext";
import { logFailure, runInBackground } from "@/common/logging";
import { DiskFullError } from "@/platform/fileStore";

export type CopyState =
  | { status: "loading" | "notDownloaded" | "damaged" | "diskFull" }
  | { status: "ready"; uri: string };

/** Keeps a decrypted copy in the cache while the component is mounted. */
export function useDecryptedCopy(
  localPath: string | null,
  fileName: string,
): CopyState {
  const { attachmentStore } = useServices();
  const [state, setState] = useState<CopyState>({ status: "loading" });

  useEffect(() => {
    if (!localPath) return;
    const pendingCopy = attachmentStore.openCopy(localPath, fileName).then(
      (copy) => {
        setState({ status: "ready", uri: copy.uri });
        return copy;
      },
      (error: unknown) => {
        logFailure("openCopy", error);
        setState({
          status: error instanceof DiskFullError ? "diskFull" : "damaged",
        });
      },
    );
    return () =>
      runInBackground(
        "disposeCopy",
        pendingCopy.then((copy) => copy?.dispose()),
      );
  }, [attachmentStore, localPath, fileName]);

  return localPath ? state : { status: "notDownloaded" };
}
