import { useCallback } from "react";

import { useRecordQuery } from "@/common/hooks/useRecordQuery";
import type { RecordRepository } from "@/database/recordRepository";
import { useCollection } from "@/features/firearms/hooks/useCollection";

import type { WalletDocument } from "../domain/document";
import {
  buildDocumentEntries,
  type DocumentEntry,
} from "../domain/documentEntry";

type DocumentQuery = (
  documents: RecordRepository["documents"],
) => WalletDocument[];

/** `query` must keep its identity between renders. */
function useDocumentEntries(query: DocumentQuery): DocumentEntry[] {
  const collection = useCollection();
  return useRecordQuery(
    useCallback(
      ({ documents }) => buildDocumentEntries(collection, query(documents)),
      [collection, query],
    ),
  );
}

export function useAllDocuments(): DocumentEntry[] {
  return useDocumentEntries(
    useCallback((documents) => documents.listLive(), []),
  );
}

export function usePersonalDocuments(): DocumentEntry[] {
  return useDocumentEntries(
    useCallback((documents) => documents.listPersonal(), []),
  );
}

export function useFirearmDocuments(firearmId: string): DocumentEntry[] {
  return useDocumentEntries(
    useCallback((documents) => documents.listByFirearm(firearmId), [firearmId]),
  );
}

/** Undefined once the document is deleted. */
export function useDocument(
  documentId: string | undefined,
): DocumentEntry | undefined {
  const [entry] = useDocumentEntries(
    useCallback(
      (documents) => {
        const document = documentId && documents.find(documentId);
        return document && !document.deleted ? [document] : [];
      },
      [documentId],
    ),
  );
  return entry;
}
