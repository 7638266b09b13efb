import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { runBestEffort } from "@/common/logging";
import { createPrivateValue } from "@/database/privateValue";
import type { Database } from "@/platform/databaseDriver";

import type { BackupHistory } from "../domain/backupSuggestion";

const historySchema = z.object({
  exportedAtMs: z.number().nullable(),
  restoredAtMs: z.number().nullable(),
  dismissedAtMs: z.number().nullable(),
});

const EMPTY_HISTORY: BackupHistory = {
  exportedAtMs: null,
  restoredAtMs: null,
  dismissedAtMs: null,
};

export interface BackupHistoryService {
  store: StoreApi<BackupHistory>;
  update(changes: Partial<BackupHistory>): void;
}

export function createBackupHistoryService(
  database: Database,
): BackupHistoryService {
  const stored = createPrivateValue(database, "backupHistory", historySchema);
  const store = createStore<BackupHistory>(() => stored.get() ?? EMPTY_HISTORY);
  return {
    store,
    update(changes) {
      store.setState(changes);
      // The export or restore itself succeeded; at worst Home suggests another backup.
      runBestEffort("saveBackupHistory", () => stored.set(store.getState()));
    },
  };
}
