import { applyChangedFields } from "@/database/applyChangedFields";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordEdits, RecordWriter } from "@/database/recordWriter";
import {
  createAttachmentTombstone,
  createDocumentTombstone,
} from "@/database/tombstones";
import type { AttachmentFile } from "@/features/attachments/domain/attachment";
import {
  pickMissingDetails,
  type FirearmDetails,
} from "@/features/firearms/domain/firearmForm";
import type { Cryptography } from "@/platform/cryptography";

import { createAttachments, createDocument } from "../domain/createDocument";
import type { DocumentFields, WalletDocument } from "../domain/document";

interface DocumentInput {
  /** The document being edited. */
  original?: WalletDocument;
  firearmId: string | null;
  fields: DocumentFields;
  addedFiles: AttachmentFile[];
  removedAttachmentIds: string[];
  /** Each gets a copy of the document that shares its files. */
  copyFirearmIds: string[];
  /** The documents that this one replaces, which are archived. */
  renewedDocumentIds: string[];
  /** Values read from the file, for the firearm's empty fields. */
  firearmDetails: FirearmDetails;
}

export interface DocumentService {
  /** Saves everything in `input` in one transaction, and resolves to the document's id. */
  saveDocument(input: DocumentInput): Promise<string>;
  setArchived(documentId: string, archived: boolean): Promise<void>;
  deleteDocument(document: WalletDocument): Promise<void>;
}

interface Dependencies {
  cryptography: Cryptography;
  recordWriter: RecordWriter;
  repository: RecordRepository;
}

export function createDocumentService({
  cryptography,
  recordWriter,
  repository,
}: Dependencies): DocumentService {
  const createId = () => cryptography.randomUUID();

  function getArchiveEdits(
    documentIds: string[],
    archived: boolean,
  ): WalletDocument[] {
    return documentIds.flatMap((id) => {
      const document = repository.documents.find(id);
      return document && !document.deleted ? [{ ...document, archived }] : [];
    });
  }

  function getFirearmEdits({
    firearmId,
    firearmDetails,
  }: DocumentInput): RecordEdits["firearms"] {
    const firearm = firearmId ? repository.firearms.find(firearmId) : undefined;
    if (!firearm || firearm.deleted) return [];
    const details = pickMissingDetails(firearm, firearmDetails);
    return Object.keys(details).length > 0 ? [{ ...firearm, ...details }] : [];
  }

  function getSaveEdits(documentId: string, input: DocumentInput): RecordEdits {
    const { original, firearmId, fields, addedFiles, removedAttachmentIds } =
      input;
    const storedAttachments = repository.listAttachmentsOf(documentId);
    const keptAttachments = storedAttachments.filter(
      ({ id }) => !removedAttachmentIds.includes(id),
    );
    const removedAttachments = storedAttachments.filter(({ id }) =>
      removedAttachmentIds.includes(id),
    );
    const copies = input.copyFirearmIds.map((id) =>
      createDocument(createId(), id, fields),
    );
    return {
      firearms: getFirearmEdits(input),
      documents: [
        ...(original
          ? applyChangedFields(
              repository.documents.find(documentId),
              original,
              fields,
            )
          : [createDocument(documentId, firearmId, fields)]),
        ...copies,
        ...getArchiveEdits(input.renewedDocumentIds, true),
      ],
      attachments: [
        ...createAttachments(documentId, addedFiles, createId),
        ...copies.flatMap(({ id }) =>
          createAttachments(id, [...keptAttachments, ...addedFiles], createId),
        ),
        ...removedAttachments.map(createAttachmentTombstone),
      ],
    };
  }

  return {
    async saveDocument(input) {
      const documentId = input.original?.id ?? createId();
      await recordWriter.saveEdits(() => getSaveEdits(documentId, input));
      return documentId;
    },
    setArchived: (documentId, archived) =>
      recordWriter.saveEdits(() => ({
        documents: getArchiveEdits([documentId], archived),
      })),
    deleteDocument: (document) =>
      recordWriter.saveEdits(() => ({
        documents: [createDocumentTombstone(document)],
        attachments: repository
          .listAttachmentsOf(document.id)
          .map(createAttachmentTombstone),
      })),
  };
}
