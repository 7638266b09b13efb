import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { useServices } from "@/app/ServicesContext";
import { logFailure } from "@/common/logging";
import { DiskFullError } from "@/platform/fileStore";

import { exportFormSchema } from "../domain/passwordForms";
import type { ExportedBackup, Omission } from "../services/backupExporter";

import { useCancellableTask } from "./useCancellableTask";

type ExportState =
  | { step: "form" }
  | { step: "failed"; error: "diskFull" | "failed" }
  | { step: "incomplete"; omissions: Omission[] }
  | { step: "ready"; backup: ExportedBackup; omittedCount: number };

export interface ExportFlow {
  form: UseFormReturn<z.infer<typeof exportFormSchema>>;
  state: ExportState;
  percent: number | null;
  submitForm: () => Promise<void>;
  startExport: (acceptedOmissions: Omission[]) => Promise<void>;
  /** Returns to the form, which keeps the password. */
  cancelExport: () => void;
  finishExport: () => void;
}

/** The exported file lives as long as the `ready` step does. */
export function useExport(): ExportFlow {
  const { backup } = useServices();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<ExportState>({ step: "form" });
  const form = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: { password: "", confirmation: "" },
  });

  useEffect(() => {
    if (state.step === "ready") return () => state.backup.dispose();
  }, [state]);

  async function startExport(acceptedOmissions: Omission[]): Promise<void> {
    const password = form.getValues("password");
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
      setState({ step: "failed", error: isDiskFull ? "diskFull" : "failed" });
    }
  }

  function cancelExport(): void {
    cancelTask();
    setState({ step: "form" });
  }

  function finishExport(): void {
    form.reset();
    setState({ step: "form" });
  }

  const submitForm = form.handleSubmit(() => startExport([]));
  return {
    form,
    state,
    percent,
    submitForm,
    startExport,
    cancelExport,
    finishExport,
  };
}
