import type { Schemas } from "@/api/types";
import { normalizeText } from "@/common/text";
import type { RecordOrigin, SyncedRecord } from "@/database/records";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

import { isActiveMember, type Feed } from "./feed";

type Importable = SyncedRecord & RecordOrigin;

export interface ImportPlan<Row> {
  /** New or refreshed records, which have to be synced. */
  imported: Row[];
  /** Records of which only `removedByClub` changes, which is not synced. */
  flagged: Row[];
}

/** Records with the same key are the same firearm or licence, whatever their ids. */
type GetKey<Row> = (row: Row) => string;

const IMPORT_DEFAULTS = {
  source: "club",
  removedByClub: false,
  deleted: false,
} as const;

const toFirearm = (firearm: Schemas["ClubFirearm"]): Firearm => ({
  ...firearm,
  ...IMPORT_DEFAULTS,
});

const toDocument = (licence: Schemas["ClubLicence"]): WalletDocument => ({
  ...licence,
  ...IMPORT_DEFAULTS,
  kind: "cr",
  firearmId: null,
  notes: "",
  archived: false,
});

function selectNewRecords<Row extends Importable>(
  clubRows: Row[],
  storedRows: Row[],
  getKey: GetKey<Row>,
): Row[] {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  // A tombstone has no content, so the feed supplies its key. That keeps a second club's copy out.
  const knownKeys = new Set(
    [
      ...storedRows.filter(({ deleted }) => !deleted),
      ...clubRows.filter(({ id }) => storedIds.has(id)),
    ].map(getKey),
  );
  return clubRows.filter((row) => {
    const isNew = !knownKeys.has(getKey(row));
    knownKeys.add(getKey(row));
    return isNew;
  });
}

function planImport<Row extends Importable>(
  feed: Feed,
  clubRows: Row[],
  storedRows: Row[],
  getKey: GetKey<Row>,
): ImportPlan<Row> {
  const imported = selectNewRecords(clubRows, storedRows, getKey);
  const flagged: Row[] = [];
  const clubRowsById = new Map(clubRows.map((row) => [row.id, row]));
  const clubRowsByKey = new Map(clubRows.map((row) => [getKey(row), row]));

  for (const stored of storedRows) {
    if (stored.deleted || stored.source !== "club") continue;
    // The id changes when staff enter the record again, or when the member moves to another club.
    const clubRow =
      clubRowsById.get(stored.id) ?? clubRowsByKey.get(getKey(stored));
    if (clubRow && clubRow.updatedAt > stored.updatedAt) {
      imported.push({ ...clubRow, id: stored.id });
    } else if (clubRow && stored.removedByClub) {
      flagged.push({ ...stored, removedByClub: false });
    } else if (!clubRow && isNewlyRemoved(feed, stored)) {
      flagged.push({ ...stored, removedByClub: true });
    }
  }
  return { imported, flagged };
}

/** The feed lists records only for an active membership, so absence means nothing for any other. */
function isNewlyRemoved(feed: Feed, stored: Importable): boolean {
  return (
    !stored.removedByClub &&
    stored.entityId !== null &&
    isActiveMember(feed, stored.entityId)
  );
}

/** `storedFirearms` includes tombstones. */
export function planFirearmImport(
  feed: Feed,
  storedFirearms: Firearm[],
): ImportPlan<Firearm> {
  return planImport(
    feed,
    feed.firearms.map(toFirearm),
    storedFirearms,
    ({ type, serial }) => `${type}/${normalizeText(serial)}`,
  );
}

/** `storedDocuments` includes tombstones. */
export function planLicenceImport(
  feed: Feed,
  storedDocuments: WalletDocument[],
): ImportPlan<WalletDocument> {
  return planImport(
    feed,
    feed.licences.map(toDocument),
    storedDocuments,
    ({ kind, number }) => `${kind}/${normalizeText(number)}`,
  );
}
