import { useMemo } from "react";

import type { Attachment } from "@/features/attachments/domain/attachment";
import { useRepositorySnapshot } from "@/features/attachments/hooks/useAttachments";

/** Counts the distinct files of the live attachments that match `predicate`. */
export function useFileCount(
  predicate: (attachment: Attachment) => boolean,
): number {
  const snapshot = useRepositorySnapshot();
  const attachments = useMemo(
    () => snapshot.repository.attachments.listLive(),
    [snapshot],
  );
  return new Set(attachments.filter(predicate).map(({ sha256 }) => sha256))
    .size;
}
