import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "@/app/ServicesContext";
import type { ExtractedFields } from "@/features/extraction/domain/extractedFields";

import type { AttachmentFile } from "../domain/attachment";
import type { FileSource, ImportFailure } from "../services/attachmentImporter";
import type { FormDraft } from "../services/formDraft";

export interface FormFiles {
  /** Encrypted and on the phone, but in no record until the form is saved. */
  files: AttachmentFile[];
  /** What was read from the last of `files` that could be read. */
  extracted: ExtractedFields | null;
  activity: "idle" | "importing" | "analyzing";
  failure: ImportFailure | "notRead" | null;
  attachFile: (source: FileSource) => Promise<void>;
  removeFile: (file: AttachmentFile) => void;
  cancelAnalysis: () => void;
}

interface Options {
  initialFiles: AttachmentFile[];
  getDraft: () => Omit<FormDraft, "files">;
  onExtracted: (fields: ExtractedFields) => void;
  /** Receives what had been read from a file that the user removes. */
  onWithdrawn: (fields: ExtractedFields) => void;
}

/** The files that a form has picked: importing, reading, and removing those that are never saved. */
export function useFormFiles({
  initialFiles,
  getDraft,
  onExtracted,
  onWithdrawn,
}: Options): FormFiles {
  const { attachmentAnalyzer, attachmentImporter, formDraft } = useServices();
  const [files, setFiles] = useState(initialFiles);
  const [activity, setActivity] = useState<FormFiles["activity"]>("idle");
  const [failure, setFailure] = useState<FormFiles["failure"]>(null);
  const [fieldsByFile, setFieldsByFile] = useState(
    new Map<AttachmentFile, ExtractedFields>(),
  );
  const analysis = useRef<AbortController>(null);

  const releaseResources = useEffectEvent(() => {
    analysis.current?.abort();
    // Android can destroy the screen behind a picker, and the stored draft still needs the files.
    if (activity !== "importing") attachmentImporter.removeUnsaved(files);
  });
  useEffect(() => () => releaseResources(), []);

  function cancelAnalysis(): void {
    analysis.current?.abort();
    setActivity("idle");
  }

  async function analyzeFile(file: AttachmentFile): Promise<void> {
    analysis.current = new AbortController();
    const { signal } = analysis.current;
    setActivity("analyzing");
    const fields = await attachmentAnalyzer.analyzeAttachment(file, signal);
    if (signal.aborted) return;
    setActivity("idle");
    if (!fields) return setFailure("notRead");
    setFieldsByFile((current) => new Map(current).set(file, fields));
    onExtracted(fields);
  }

  return {
    files,
    extracted:
      files.flatMap((file) => fieldsByFile.get(file) ?? []).at(-1) ?? null,
    activity,
    failure,
    cancelAnalysis,
    async attachFile(source) {
      setFailure(null);
      setActivity("importing");
      const result = await formDraft.keepDraftDuring(
        { ...getDraft(), files },
        () => attachmentImporter.importAttachment(source),
      );
      setActivity("idle");
      if (result.status === "failed") setFailure(result.cause);
      if (result.status !== "imported") return;
      setFiles((current) => [...current, result.file]);
      void analyzeFile(result.file);
    },
    removeFile(file) {
      if (activity === "analyzing" && file === files.at(-1)) cancelAnalysis();
      setFailure(null);
      setFiles((current) => current.filter((other) => other !== file));
      attachmentImporter.removeUnsaved([file]);
      const fields = fieldsByFile.get(file);
      if (fields) onWithdrawn(fields);
    },
  };
}
