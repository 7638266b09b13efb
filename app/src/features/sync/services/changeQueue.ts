import type { RecordSet } from "@/database/records";
import type { Cryptography } from "@/platform/cryptography";
import type { KeyValueStore } from "@/platform/keyValueStore";

import {
  getRecordKey,
  RECORD_TYPES,
  type QueuedChange,
  type RecordReference,
} from "../domain/change";

const CHANGE_KEY_PREFIX = "sync/change/";
const CURSOR_KEY = "sync/cursor";

/**
 * The records that the server has not acknowledged, and the pull cursor.
 * An entry names a record, and sync sends that record's current version, so a later change
 * replaces the entry. Write only inside RecordWriter's `saveEdits` or `runExclusive`.
 */
export interface ChangeQueue {
  enqueue(records: RecordSet): Promise<void>;
  /** Marks `records` to win over the account's tombstones, and restarts the pull. */
  enqueueRestored(records: RecordSet): Promise<void>;
  list(): Promise<QueuedChange[]>;
  /** The entries of those `references` that are queued. */
  find(references: RecordReference[]): Promise<QueuedChange[]>;
  count(): Promise<number>;
  remove(changes: QueuedChange[]): Promise<void>;
  getCursor(): Promise<string | null>;
  setCursor(cursor: string): Promise<void>;
  removeCursor(): Promise<void>;
}

interface Dependencies {
  keyValueStore: KeyValueStore;
  cryptography: Pick<Cryptography, "randomUUID">;
}

const getKey = (reference: RecordReference) =>
  CHANGE_KEY_PREFIX + getRecordKey(reference);

export function createChangeQueue({
  keyValueStore,
  cryptography,
}: Dependencies): ChangeQueue {
  function createChanges(records: RecordSet): QueuedChange[] {
    return RECORD_TYPES.flatMap((type) =>
      records[type].map(({ id, updatedAt }) => ({
        type,
        id,
        updatedAt,
        changeId: cryptography.randomUUID(),
        restored: false,
      })),
    );
  }

  // AsyncStorage rejects an empty list of keys or entries.
  async function readChanges(keys: string[]): Promise<QueuedChange[]> {
    if (keys.length === 0) return [];
    const entries = await keyValueStore.multiGet(keys);
    return entries.flatMap(([, json]) =>
      json ? [JSON.parse(json) as QueuedChange] : [],
    );
  }

  async function writeChanges(changes: QueuedChange[]): Promise<void> {
    if (changes.length === 0) return;
    await keyValueStore.multiSet(
      changes.map((change) => [getKey(change), JSON.stringify(change)]),
    );
  }

  async function listKeys(): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(CHANGE_KEY_PREFIX));
  }

  const removeCursor = () => keyValueStore.removeItem(CURSOR_KEY);

  return {
    async enqueue(records) {
      const changes = createChanges(records);
      const replacedChanges = await readChanges(changes.map(getKey));
      const restoredKeys = new Set(
        replacedChanges.filter((change) => change.restored).map(getKey),
      );
      await writeChanges(
        changes.map((change) => ({
          ...change,
          restored: restoredKeys.has(getKey(change)),
        })),
      );
    },
    async enqueueRestored(records) {
      await removeCursor();
      await writeChanges(
        createChanges(records).map((change) => ({ ...change, restored: true })),
      );
    },
    list: async () => readChanges(await listKeys()),
    find: (references) => readChanges(references.map(getKey)),
    count: async () => (await listKeys()).length,
    async remove(changes) {
      if (changes.length === 0) return;
      await keyValueStore.multiRemove(changes.map(getKey));
    },
    getCursor: () => keyValueStore.getItem(CURSOR_KEY),
    setCursor: (cursor) => keyValueStore.setItem(CURSOR_KEY, cursor),
    removeCursor,
  };
}
