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
  attachmentStore.removeCopies();
  platform.filePicker.removeAbandonedCopies();
  const draftFiles = formDraft.store.getState().abandonedDraft?.files ?? [];
  const draftPaths = draftFiles.flatMap(({ localPath }) => localPath ?? []);
  attachmentStore.removeAllExcept(
    new Set([...repository.listLocalPaths(), ...draftPaths]),
  );
}
