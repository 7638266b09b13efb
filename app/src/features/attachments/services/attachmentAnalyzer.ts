import { logFailure } from "@/common/logging";
import type { ExtractedFields } from "@/features/extraction/domain/extractedFields";
import type { DocumentReader } from "@/features/extraction/services/documentReader";

import type { AttachmentFile } from "../domain/attachment";

import type { AttachmentStore } from "./attachmentStore";

export interface AttachmentAnalyzer {
  /** Resolves to null when the file cannot be read or `signal` aborts. */
  analyzeAttachment(
    file: AttachmentFile,
    signal: AbortSignal,
  ): Promise<ExtractedFields | null>;
}

export function createAttachmentAnalyzer(
  attachmentStore: AttachmentStore,
  documentReader: DocumentReader,
): AttachmentAnalyzer {
  return {
    async analyzeAttachment({ localPath, name, mime }, signal) {
      if (!localPath) return null;
      try {
        const copy = await attachmentStore.openCopy(localPath, name);
        return await documentReader
          .readDocument({ uri: copy.uri, mime }, signal)
          .finally(() => copy.dispose());
      } catch (error) {
        logFailure("analyzeAttachment", error);
        return null;
      }
    },
  };
}
