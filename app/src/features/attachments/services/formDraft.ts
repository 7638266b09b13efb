import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { runBestEffort } from "@/common/logging";
import { createPrivateValue } from "@/database/privateValue";
import type { Database } from "@/platform/databaseDriver";

import { ATTACHMENT_MIMES } from "../domain/attachment";

const formDraftSchema = z.object({
  routeName: z.enum(["DocumentForm", "FirearmForm"]),
  routeParams: z.object({
    documentId: z.string().optional(),
    firearmId: z.string().optional(),
    renewedDocumentId: z.string().optional(),
  }),
  values: z.record(z.string(), z.string()),
  files: z.array(
    z.object({
      name: z.string(),
      mime: z.enum(ATTACHMENT_MIMES),
      sizeBytes: z.number(),
      sha256: z.string(),
      localPath: z.string().nullable(),
      remoteKey: z.string().nullable(),
    }),
  ),
});

export type FormDraft = z.infer<typeof formDraftSchema>;

/** Android can kill the app while a picker is open, so a form's input is stored for that time. */
export interface FormDraftService {
  /** The draft that the previous process left. */
  store: StoreApi<{ abandonedDraft: FormDraft | null }>;
  keepDraftDuring<Result>(
    draft: FormDraft,
    task: () => Promise<Result>,
  ): Promise<Result>;
  clearDraft(): void;
}

export function createFormDraftService(database: Database): FormDraftService {
  const storedDraft = createPrivateValue(
    database,
    "formDraft",
    formDraftSchema,
  );
  const store = createStore(() => ({ abandonedDraft: storedDraft.get() }));

  function clearDraft(): void {
    runBestEffort("clearDraft", () => storedDraft.remove());
    store.setState({ abandonedDraft: null });
  }

  return {
    store,
    clearDraft,
    async keepDraftDuring(draft, task) {
      // On a full disk the form still holds its input, and the import names the cause.
      runBestEffort("saveDraft", () => storedDraft.set(draft));
      try {
        return await task();
      } finally {
        clearDraft();
      }
    },
  };
}
