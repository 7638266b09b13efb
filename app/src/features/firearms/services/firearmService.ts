import { applyChangedFields } from "@/database/applyChangedFields";
import type { RecordRepository } from "@/database/recordRepository";
import { MANUAL_ORIGIN } from "@/database/records";
import type { RecordEdits, RecordWriter } from "@/database/recordWriter";
import {
  createAttachmentTombstone,
  createDocumentTombstone,
  createFirearmTombstone,
} from "@/database/tombstones";
import type { AttachmentFile } from "@/features/attachments/domain/attachment";
import {
  createAttachments,
  createDocument,
} from "@/features/documents/domain/createDocument";
import type { DocumentFields } from "@/features/documents/domain/document";
import type { Platform } from "@/platform/platform";

import type { Firearm, FirearmFields } from "../domain/firearm";

interface Certificate {
  fields: DocumentFields;
  files: AttachmentFile[];
}

interface FirearmInput {
  /** The firearm being edited. */
  original?: Firearm;
  fields: FirearmFields;
  /** A CRAF to save in the same transaction. */
  certificate?: Certificate;
}

export interface FirearmService {
  /** Resolves to the firearm's id. */
  saveFirearm(input: FirearmInput): Promise<string>;
  /** Deletes its documents and their attachments too. */
  deleteFirearm(firearm: Firearm): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, "clock" | "cryptography">;
  recordWriter: RecordWriter;
  repository: RecordRepository;
}

export function createFirearmService({
  platform: { clock, cryptography },
  recordWriter,
  repository,
}: Dependencies): FirearmService {
  const createId = () => cryptography.randomUUID();

  function createCertificateRecords(
    firearmId: string,
    { fields, files }: Certificate,
  ): RecordEdits {
    const document = createDocument(createId(), firearmId, fields);
    return {
      documents: [document],
      attachments: createAttachments(document.id, files, createId),
    };
  }

  function createFirearm(
    id: string,
    fields: FirearmFields,
  ): Omit<Firearm, "updatedAt"> {
    const createdAt = new Date(clock.getEpochMs()).toISOString();
    return { ...fields, ...MANUAL_ORIGIN, id, createdAt, deleted: false };
  }

  return {
    async saveFirearm({ original, fields, certificate }) {
      const id = original?.id ?? createId();
      await recordWriter.saveEdits(() => ({
        firearms: original
          ? applyChangedFields(repository.firearms.find(id), original, fields)
          : [createFirearm(id, fields)],
        ...(certificate && createCertificateRecords(id, certificate)),
      }));
      return id;
    },
    deleteFirearm: (firearm) =>
      recordWriter.saveEdits(() => {
        const documents = repository.documents.listByFirearm(firearm.id);
        const attachments = documents.flatMap(({ id }) =>
          repository.listAttachmentsOf(id),
        );
        return {
          firearms: [createFirearmTombstone(firearm)],
          documents: documents.map(createDocumentTombstone),
          attachments: attachments.map(createAttachmentTombstone),
        };
      }),
  };
}
