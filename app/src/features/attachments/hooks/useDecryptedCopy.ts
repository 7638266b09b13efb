import { useEffect, useState } from "react";

import { useServices } from "@/app/ServicesContext";
import { DamagedFileError } from "@/common/crypto/byteStream";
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
  const { attachmentStore, mediaTransfer } = useServices();
  const [result, setResult] = useState<{
    localPath: string;
    state: CopyState;
  }>();

  useEffect(() => {
    if (!localPath) return;
    const setState = (state: CopyState) => setResult({ localPath, state });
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
        if (error instanceof DamagedFileError)
          void mediaTransfer.replaceDamagedFile(localPath);
      },
    );
    return () =>
      runInBackground(
        "disposeCopy",
        pendingCopy.then((copy) => copy?.dispose()),
      );
  }, [attachmentStore, mediaTransfer, localPath, fileName]);

  if (!localPath) return { status: "notDownloaded" };
  return result?.localPath === localPath ? result.state : { status: "loading" };
}
