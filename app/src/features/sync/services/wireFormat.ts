import type { Schemas } from "@/api/types";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordSet, SyncedRecord } from "@/database/records";
import type { RecordTable } from "@/database/recordTable";
import {
  createAttachmentTombstone,
  createDocumentTombstone,
  createFirearmTombstone,
} from "@/database/tombstones";

import {
  isRestored,
  type QueuedChange,
  type RecordType,
} from "../domain/change";

type Tombstone = Schemas["Tombstone"];

const isTombstone = (record: SyncedRecord): record is Tombstone =>
  record.deleted;

/** Pairs each change with its record's current version, without the fields that stay on this phone. */
export function createSyncRequest(
  repository: RecordRepository,
  changes: QueuedChange[],
  page: Pick<Schemas["SyncRequest"], "cursor" | "pageSize">,
): Schemas["SyncRequest"] {
  function encodeChanges<Row extends SyncedRecord, Live>(
    type: RecordType,
    table: RecordTable<Row>,
    encodeLive: (row: Row) => Live,
  ) {
    return changes.flatMap((change) => {
      const row = change.type === type && table.find(change.id);
      if (!row) return [];
      const { id, updatedAt, deleted } = row;
      return {
        changeId: change.changeId,
        restored: isRestored(change, row),
        record: deleted ? { id, updatedAt, deleted } : encodeLive(row),
      };
    });
  }

  return {
    ...page,
    firearms: encodeChanges(
      "firearms",
      repository.firearms,
      ({ removedByClub, ...firearm }) => firearm,
    ),
    documents: encodeChanges(
      "documents",
      repository.documents,
      ({ removedByClub, ...document }) => document,
    ),
    attachments: encodeChanges(
      "attachments",
      repository.attachments,
      ({ localPath, ...attachment }) => attachment,
    ),
  };
}

/** Completes the server's records with the fields that stay on this phone. */
export function readSyncResponse(
  repository: RecordRepository,
  response: Schemas["SyncResponse"],
): RecordSet {
  const localPaths = new Map(
    (response.attachments.length > 0 ? repository.attachments.listLive() : [])
      .filter(({ localPath }) => localPath)
      .map(({ sha256, localPath }) => [sha256, localPath]),
  );
  const addClubFlag = <Row extends { id: string; source: string }>(
    table: RecordRepository["firearms" | "documents"],
    row: Row,
  ) => ({
    ...row,
    removedByClub: row.source === "club" && !!table.find(row.id)?.removedByClub,
  });

  return {
    firearms: response.firearms.map((record) =>
      isTombstone(record)
        ? createFirearmTombstone(record)
        : addClubFlag(repository.firearms, record),
    ),
    documents: response.documents.map((record) =>
      isTombstone(record)
        ? createDocumentTombstone(record)
        : addClubFlag(repository.documents, record),
    ),
    attachments: response.attachments.map((record) =>
      isTombstone(record)
        ? createAttachmentTombstone(record)
        : { ...record, localPath: localPaths.get(record.sha256) ?? null },
    ),
  };
}
