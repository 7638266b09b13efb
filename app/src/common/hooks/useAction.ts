import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../components/Toast";
import { logFailure } from "../logging";

export type Action = () => unknown;

/** Ignores presses while an asynchronous `action` runs, and shows a failure that it did not handle. */
export function useAction(action: Action): {
  runAction: () => void;
  isRunning: boolean;
} {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function showFailure(error: unknown): void {
    logFailure("runAction", error);
    showToast(t("common.actionFailed"), "error");
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      setRunning(true);
      result.catch(showFailure).finally(() => setRunning(false));
    } catch (error) {
      showFailure(error);
    }
  }

  return { runAction, isRunning };
}
