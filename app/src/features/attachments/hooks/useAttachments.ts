import { useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import type { RecordRepository } from "@/database/recordRepository";

import type { Attachment } from "../domain/attachment";

/** The repository, in a new wrapper after each commit, so that a memoized query runs again. */
export function useRepositorySnapshot(): { repository: RecordRepository } {
  const { recordWriter, repository } = useServices();
  const { revision } = useStore(recordWriter.store);
  return useMemo(() => ({ repository, revision }), [repository, revision]);
}

export function useAttachments(documentId: string | undefined): Attachment[] {
  const snapshot = useRepositorySnapshot();
  return useMemo(
    () => (documentId ? snapshot.repository.listAttachmentsOf(documentId) : []),
    [snapshot, documentId],
  );
}
