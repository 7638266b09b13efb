import { logFailure } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { Platform } from "@/platform/platform";

import type { AttachmentStore } from "./attachmentStore";
import type { FormDraftService } from "./formDraft";

interface Dependencies {
  attachmentStore: AttachmentStore;
  formDraft: FormDraftService;
  platform: Pick<Platform, "filePicker">;
  repository: RecordRepository;
}

/** Removes the plaintext copies and unreferenced files that a previous process left. For start-up only. */
export function removeLeftoverFiles({
  attachmentStore,
  formDraft,
  platform,
  repository,
}: Dependencies): void {
  try {
    attachmentStore.removeCopies();
    platform.filePicker.removeAbandonedCopies();
    const draftFiles = formDraft.store.getState().abandonedDraft?.files ?? [];
    const draftPaths = draftFiles.flatMap(({ localPath }) => localPath ?? []);
    attachmentStore.removeAllExcept(
      new Set([...repository.listLocalPaths(), ...draftPaths]),
    );
  } catch (error) {
    // A file that cannot be removed must not keep the holder from their documents.
    logFailure("removeLeftoverFiles", error);
  }
}
