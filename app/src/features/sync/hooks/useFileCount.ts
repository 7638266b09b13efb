import { useCallback } from "react";

import { useRecordQuery } from "@/common/hooks/useRecordQuery";
import type { Attachment } from "@/features/attachments/domain/attachment";

/** Counts the distinct files of the live attachments that match `predicate`. */
export function useFileCount(
  predicate: (attachment: Attachment) => boolean,
): number {
  const attachments = useRecordQuery(
    useCallback((repository) => repository.attachments.listLive(), []),
  );
  return new Set(attachments.filter(predicate).map(({ sha256 }) => sha256))
    .size;
}
