import type { Database } from "@/platform/databaseDriver";
import type { Unsubscribe } from "@/platform/subscription";

import {
  type BackupExporter,
  createBackupExporter,
  type ExporterDependencies,
} from "./backupExporter";
import {
  type BackupHistoryService,
  createBackupHistoryService,
} from "./backupHistoryService";
import {
  type BackupRestorer,
  createBackupRestorer,
  type RestorerDependencies,
} from "./backupRestorer";

export interface BackupService extends BackupExporter, BackupRestorer {
  history: BackupHistoryService;
  /** Removes the exports that an earlier process left in the cache. */
  start(): Unsubscribe;
}

interface Dependencies extends ExporterDependencies, RestorerDependencies {
  database: Database;
}

export function createBackupService(dependencies: Dependencies): BackupService {
  const history = createBackupHistoryService(dependencies.database);
  const exporter = createBackupExporter(dependencies);
  return {
    ...createBackupRestorer(dependencies, history),
    ...exporter,
    history,
    start() {
      exporter.removeTemporaryFiles();
      return () => undefined;
    },
  };
}
