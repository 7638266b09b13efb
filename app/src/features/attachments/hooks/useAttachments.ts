import { useCallback } from "react";

import { useRecordQuery } from "@/common/hooks/useRecordQuery";

import type { Attachment } from "../domain/attachment";

export function useAttachments(documentId: string | undefined): Attachment[] {
  return useRecordQuery(
    useCallback(
      (repository) =>
        documentId ? repository.listAttachmentsOf(documentId) : [],
      [documentId],
    ),
  );
}
