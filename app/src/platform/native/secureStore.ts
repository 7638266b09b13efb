import * as Keychain from "expo-secure-store";

import type { SecretName, SecureStore } from "../secureStore";

const ACCESSIBILITY: Record<
  SecretName,
  Keychain.KeychainAccessibilityConstant
> = {
  dataKey: Keychain.WHEN_UNLOCKED,
  pin: Keychain.WHEN_UNLOCKED,
  pinAttempts: Keychain.WHEN_UNLOCKED,
  plan: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  session: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureStore(): SecureStore {
  return {
    get: (name) => Keychain.getItemAsync(name),
    set: (name, value) =>
      Keychain.setItemAsync(name, value, {
        keychainAccessible: ACCESSIBILITY[name],
      }),
    remove: (name) => Keychain.deleteItemAsync(name),
    async clear() {
      for (const name of Object.keys(ACCESSIBILITY)) {
        await Keychain.deleteItemAsync(name);
      }
    },
  };
}
