import {
  AuthenticationType,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import * as Keychain from "expo-secure-store";

import { logFailure } from "@/common/logging";

import type { Biometrics } from "../biometrics";

const ITEM_NAME = "biometricUnlock";
const ITEM_OPTIONS: Keychain.SecureStoreOptions = {
  // Android discards every item of a service when its key is invalidated.
  keychainService: "biometrics",
  keychainAccessible: Keychain.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  requireConfirmation: false,
};

/**
 * Unlocks by reading a keychain item that the OS discards when the enrolment changes,
 * which `authenticateAsync` cannot detect. The item holds no secret.
 */
export function createBiometrics(): Biometrics {
  const unenroll = () => Keychain.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS);

  return {
    async getKind() {
      if (!Keychain.canUseBiometricAuthentication()) return null;
      // Android lists weak face sensors too, which cannot open the item.
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FINGERPRINT)
        ? "fingerprint"
        : "face";
    },
    async enroll(authenticationPrompt) {
      // iOS prompts to update an item, and cannot update an invalidated one.
      await unenroll();
      try {
        await Keychain.setItemAsync(ITEM_NAME, "enrolled", {
          ...ITEM_OPTIONS,
          authenticationPrompt,
        });
        return true;
      } catch (error) {
        logFailure("enrollBiometrics", error);
        return false;
      }
    },
    async authenticate(authenticationPrompt) {
      try {
        const item = await Keychain.getItemAsync(ITEM_NAME, {
          ...ITEM_OPTIONS,
          authenticationPrompt,
        });
        return item === null ? "invalidated" : "accepted";
      } catch {
        // The library reports a cancellation and an OS lockout alike.
        return "rejected";
      }
    },
    unenroll,
  };
}
