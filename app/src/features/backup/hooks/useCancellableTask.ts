import { useEffect, useRef, useState } from "react";

import { CancelledError } from "@/common/cancellation";

import { type TaskControl } from "../services/progress";

interface CancellableTask {
  /** Null while no task runs. */
  percent: number | null;
  /** Resolves to null if the task is cancelled. */
  runTask: <Result>(
    task: (control: TaskControl) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Runs one task at a time, and cancels it on unmount. */
export function useCancellableTask(): CancellableTask {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Result>(
    task: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setPercent(0);
    try {
      return await task({ signal, onProgress: setPercent });
    } catch (error) {
      if (error instanceof CancelledError) return null;
      throw error;
    } finally {
      if (!signal.aborted) setPercent(null);
    }
  }

  function cancelTask(): void {
    // The task can be waiting for a download or for the key, so the screen does not wait for it.
    controllerRef.current?.abort();
    setPercent(null);
  }

  return { percent, runTask, cancelTask };
}
