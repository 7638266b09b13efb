import { useEffect, useState } from "react";

import { useServices } from "@/app/ServicesContext";
import { logFailure } from "@/common/logging";
import { DiskFullError } from "@/platform/fileStore";

import type { ExportedBackup, Omission } from "../services/backupExporter";

import { useCancellableTask } from "./useCancellableTask";

type ExportState =
  | { step: "form"; error?: "diskFull" | "failed" }
  | { step: "incomplete"; omissions: Omission[] }
  | { step: "ready"; backup: ExportedBackup; omittedCount: number };

interface ExportFlow {
  state: ExportState;
  percent: number | null;
  startExport: (
    password: string,
    acceptedOmissions?: Omission[],
  ) => Promise<void>;
  cancelExport: () => void;
}

/** The exported file lives as long as the `ready` step does. */
export function useExport(): ExportFlow {
  const { backup } = useServices();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<ExportState>({ step: "form" });

  useEffect(() => {
    if (state.step === "ready") return () => state.backup.dispose();
  }, [state]);

  async function startExport(
    password: string,
    acceptedOmissions: Omission[] = [],
  ): Promise<void> {
    setState({ step: "form" });
    try {
      const result = await runTask((control) =>
        backup.exportBackup({ ...control, password, acceptedOmissions }),
      );
      if (result?.status === "incomplete") {
        setState({ step: "incomplete", omissions: result.omissions });
      } else if (result) {
        const omittedCount = acceptedOmissions.length;
        setState({ step: "ready", backup: result.backup, omittedCount });
      }
    } catch (error) {
      logFailure("exportBackup", error);
      const isDiskFull = error instanceof DiskFullError;
      setState({ step: "form", error: isDiskFull ? "diskFull" : "failed" });
    }
  }

  function cancelExport(): void {
    cancelTask();
    setState({ step: "form" });
  }

  return { state, percent, startExport, cancelExport };
}
