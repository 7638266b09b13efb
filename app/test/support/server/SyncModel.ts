import type { Schemas } from "@/api/types";
import type { SyncedRecord } from "@/database/records";
import { RECORD_TYPES } from "@/features/sync/domain/change";

const LOCAL_FIELDS = new Set(["updatedAt", "localPath", "remoteKey", "removedByClub"]);

/** What the user wrote: the record without its time and without the fields that sync maintains. */
export function getContent(record: SyncedRecord): string {
  if (record.deleted) return "deleted";
  const entries = Object.entries(record).filter(([key]) => !LOCAL_FIELDS.has(key));
  return JSON.stringify(entries.sort(([a], [b]) => a.localeCompare(b)));
}

interface Change {
  changeId: string;
  restored: boolean;
  record: SyncedRecord;
}

interface Write {
  record: SyncedRecord;
  isRestored: boolean;
}

/**
 * The simulation's oracle. It follows the documented conflict rules over the requests that
 * reach the server, and tracks each phone's writes until the server has received them.
 */
export class SyncModel {
  /** The last write to each record that the rules say must be stored. */
  readonly expectedContents = new Map<string, string>();
  private readonly histories = new Map<string, SyncedRecord[]>();
  private readonly undoneDeletionTimes = new Map<string, string>();
  private readonly receivedChangeIds = new Set<string>();
  private readonly unsentWrites = new Map<object, Map<string, Write>>();

  recordEdits(phone: object, records: SyncedRecord[]): void {
    const writes = this.getUnsentWrites(phone);
    records.forEach((record) => writes.set(record.id, { record, isRestored: false }));
  }

  /** The user confirms that a restore replaces the phone's unsent writes. */
  recordRestore(phone: object, records: SyncedRecord[]): void {
    const writes = records.map((record) => [record.id, { record, isRestored: true }] as const);
    this.unsentWrites.set(phone, new Map(writes));
  }

  recordExchange(phone: object, request: Schemas["SyncRequest"], response: Schemas["SyncResponse"]): void {
    const returned = RECORD_TYPES.flatMap<SyncedRecord>((type) => response[type]);
    for (const change of RECORD_TYPES.flatMap<Change>((type) => request[type])) {
      const { id, updatedAt } = change.record;
      // A write counts as sent only under a changeId that the server will evaluate.
      if (this.receivedChangeIds.has(change.changeId)) continue;
      this.receivedChangeIds.add(change.changeId);

      const writes = this.getUnsentWrites(phone);
      const write = writes.get(id);
      if (write?.record.updatedAt === updatedAt && (change.restored || !write.isRestored)) writes.delete(id);

      if (!this.isWinner(change, response.lastSyncAt)) continue;
      const previous = this.getHistory(id).at(-1);
      if (change.restored && previous?.deleted) this.undoneDeletionTimes.set(id, previous.updatedAt);
      this.expectedContents.set(id, getContent(change.record));
      // The server chooses the clamped time.
      const stored = returned.find((record) => record.id === id) ?? change.record;
      this.histories.set(id, [...this.getHistory(id), stored]);
    }
  }

  /** The writes that never reached the server, although no newer version had replaced them. */
  listLostWrites(): SyncedRecord[] {
    return [...this.unsentWrites.values()]
      .flatMap((writes) => [...writes.values()])
      .filter(
        ({ record, isRestored }) =>
          !this.getHistory(record.id).some((version) => version.updatedAt > record.updatedAt && !(isRestored && version.deleted)),
      )
      .map(({ record }) => record);
  }

  private isWinner({ record, restored }: Change, serverTime: string): boolean {
    const history = this.getHistory(record.id);
    const stored = history.at(-1);
    if (!stored) return true;
    const isNewer = record.updatedAt > stored.updatedAt;
    if (restored) return stored.deleted || (isNewer && record.updatedAt <= serverTime);
    return isNewer && !this.isUndoneDeletion(record, stored);
  }

  /** A tombstone with the exact time of the one that a restore undid counts as that same deletion. */
  private isUndoneDeletion(record: SyncedRecord, stored: SyncedRecord): boolean {
    const isNextMillisecond = Date.parse(record.updatedAt) === Date.parse(stored.updatedAt) + 1;
    return record.deleted && !isNextMillisecond && record.updatedAt === this.undoneDeletionTimes.get(record.id);
  }

  private getHistory(id: string): SyncedRecord[] {
    return this.histories.get(id) ?? [];
  }

  private getUnsentWrites(phone: object): Map<string, Write> {
    const writes = this.unsentWrites.get(phone) ?? new Map<string, Write>();
    this.unsentWrites.set(phone, writes);
    return writes;
  }
}
