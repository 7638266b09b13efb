import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/app/ServicesContext";

const TICK_MS = 250;

/** Counts down the seconds until a PIN may be entered again. */
export function useLockoutSeconds(): number {
  const { pin } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, TICK_MS);
      const unsubscribe = pin.store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [pin],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.ceil(pin.getRemainingLockoutMs() / 1000),
  );
}
