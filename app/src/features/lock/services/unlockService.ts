import type { i18n as I18n } from "i18next";

import { runInBackground } from "@/common/logging";
import type { PreferencesStore } from "@/features/settings/services/preferences";
import type { BiometricResult, Biometrics } from "@/platform/biometrics";

import type { LockService } from "./lockService";
import type { PinService } from "./pinService";

export interface UnlockService {
  setUpPin(pin: string): Promise<void>;
  unlockWithPin(pin: string): Promise<boolean>;
  unlockWithBiometrics(): Promise<BiometricResult>;
  setBiometricsEnabled(isEnabled: boolean): Promise<void>;
}

interface Dependencies {
  biometrics: Biometrics;
  i18n: I18n;
  lock: LockService;
  pin: PinService;
  preferences: PreferencesStore;
}

export function createUnlockService({
  biometrics,
  i18n,
  lock,
  pin,
  preferences,
}: Dependencies): UnlockService {
  let hasEnrolmentChanged = false;

  async function enableBiometrics(): Promise<void> {
    const isBiometricsEnabled =
      (await biometrics.getKind()) !== null &&
      (await lock.runExternalActivity(() =>
        biometrics.enroll(i18n.t("lock.enrollPrompt")),
      ));
    preferences.setState({ isBiometricsEnabled });
    hasEnrolmentChanged = false;
  }

  return {
    async setUpPin(newPin) {
      await pin.setPin(newPin);
      lock.unlock();
    },
    async unlockWithPin(candidate) {
      if (!(await pin.verifyPin(candidate))) return false;
      lock.unlock();
      if (hasEnrolmentChanged)
        runInBackground("enableBiometrics", enableBiometrics());
      return true;
    },
    async unlockWithBiometrics() {
      if (pin.getRemainingLockoutMs() > 0) return "rejected";
      const result = await lock.runExternalActivity(() =>
        biometrics.authenticate(i18n.t("lock.unlockPrompt")),
      );
      if (result === "invalidated") hasEnrolmentChanged = true;
      if (result === "accepted") {
        await pin.resetAttempts();
        lock.unlock();
      }
      return result;
    },
    async setBiometricsEnabled(isEnabled) {
      if (isEnabled) return enableBiometrics();
      preferences.setState({ isBiometricsEnabled: false });
      await biometrics.unenroll();
    },
  };
}
