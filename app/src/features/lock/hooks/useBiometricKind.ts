import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { runInBackground } from "@/common/logging";
import type { BiometricKind } from "@/platform/biometrics";

export const BIOMETRIC_ICONS = {
  face: "face-recognition",
  fingerprint: "fingerprint",
} as const;

/** Rechecked on foreground, because the enrolment changes in the phone's settings. */
export function useBiometricKind(): BiometricKind | null {
  const { platform, lock } = useServices();
  const isCovered = useStore(lock.store, (state) => state.isCovered);
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => {
    if (!isCovered)
      runInBackground(
        "getBiometricKind",
        platform.biometrics.getKind().then(setKind),
      );
  }, [platform, isCovered]);
  return kind;
}
