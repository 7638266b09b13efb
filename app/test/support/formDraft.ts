import type { Services } from "@/app/createServices";
import { createFormDraftService } from "@/features/attachments/services/formDraft";

/** Stores a draft as a picker that never returns does. */
export function abandonDraft({ formDraft }: Services): void {
  void formDraft.keepDraftDuring(
    {
      routeName: "FirearmForm",
      routeParams: {},
      values: { serial: "DRAFT1" },
      files: [],
    },
    () => new Promise(() => undefined),
  );
}

/** The draft that the next start-up would offer. */
export function readStoredDraft({ database }: Services) {
  return createFormDraftService(database).store.getState().abandonedDraft;
}
