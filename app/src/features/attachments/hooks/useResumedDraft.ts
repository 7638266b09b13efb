import { useEffect, useState } from "react";

import { useServices } from "@/app/ServicesContext";

import type { FormDraft } from "../services/formDraft";

/** Takes over the abandoned draft when the form was opened to resume it. */
export function useResumedDraft(
  resumesDraft: boolean | undefined,
): FormDraft | null {
  const { formDraft } = useServices();
  const [draft] = useState(() =>
    resumesDraft ? formDraft.store.getState().abandonedDraft : null,
  );
  useEffect(() => {
    if (draft) formDraft.clearDraft();
  }, [draft, formDraft]);
  return draft;
}
