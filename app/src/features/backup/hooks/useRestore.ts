import { useEffect, useState } from "react";

import { useServices } from "@/app/ServicesContext";
import { DamagedFileError } from "@/common/crypto/byteStream";
import { logFailure, runInBackground } from "@/common/logging";
import type { ChosenFile } from "@/platform/filePicker";
import { DiskFullError } from "@/platform/fileStore";

import { NewerFormatError } from "../services/backupFormat";
import type { StagedRestore } from "../services/backupRestorer";

import { useCancellableTask } from "./useCancellableTask";

type RestoreError =
  "damaged" | "newerFormat" | "diskFull" | "pickFailed" | "failed";

export interface RestoreFlow {
  file: ChosenFile | null;
  staged: StagedRestore | null;
  error: RestoreError | null;
  percent: number | null;
  pickFile: () => Promise<void>;
  stageFile: (file: ChosenFile, password: string) => Promise<void>;
  /** Resolves to whether the records were replaced. */
  commitStaged: (staged: StagedRestore) => Promise<boolean>;
  /** Returns to the password step. */
  cancelRestore: () => void;
}

function classifyError(error: unknown): RestoreError {
  logFailure("restoreBackup", error);
  if (error instanceof DamagedFileError) return "damaged";
  if (error instanceof NewerFormatError) return "newerFormat";
  return error instanceof DiskFullError ? "diskFull" : "failed";
}

/** Removes the picked copy and the staged files when they are replaced, and on unmount. */
export function useRestore(): RestoreFlow {
  const { backup, lock, platform } = useServices();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [staged, setStaged] = useState<StagedRestore | null>(null);
  const [error, setError] = useState<RestoreError | null>(null);

  useEffect(() => {
    if (file) return () => platform.fileStore.remove(file.uri);
  }, [file, platform]);

  useEffect(() => {
    if (staged) return () => runInBackground("disposeStaged", staged.dispose());
  }, [staged]);

  async function pickFile(): Promise<void> {
    try {
      const picked = await lock.runExternalActivity(() =>
        platform.filePicker.pickAnyFile(),
      );
      if (!picked) return;
      setFile(picked);
      setError(null);
    } catch (cause) {
      logFailure("pickBackup", cause);
      setError("pickFailed");
    }
  }

  async function stageFile(
    { uri }: ChosenFile,
    password: string,
  ): Promise<void> {
    setError(null);
    try {
      const result = await runTask((control) =>
        backup.stageRestore({ ...control, uri, password }),
      );
      if (result) setStaged(result);
    } catch (cause) {
      setError(classifyError(cause));
    }
  }

  async function commitStaged(restore: StagedRestore): Promise<boolean> {
    try {
      await restore.commit();
      return true;
    } catch (cause) {
      setError(classifyError(cause));
      return false;
    }
  }

  function cancelRestore(): void {
    cancelTask();
    setStaged(null);
    setError(null);
  }

  return {
    file,
    staged,
    error,
    percent,
    pickFile,
    stageFile,
    commitStaged,
    cancelRestore,
  };
}
