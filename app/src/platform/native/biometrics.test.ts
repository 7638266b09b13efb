import {
  AuthenticationType,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import * as Keychain from "expo-secure-store";

import { createBiometrics } from "./biometrics";

jest.mock("expo-secure-store", () => ({
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
}));
jest.mock("expo-local-authentication", () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const keychain = jest.mocked(Keychain);

it("accepts when the protected item is read", async () => {
  keychain.getItemAsync.mockResolvedValue("enrolled");
  expect(await createBiometrics().authenticate("Unlock")).toBe("accepted");
});

it("reports an enrolment change when the item is gone", async () => {
  keychain.getItemAsync.mockResolvedValue(null);
  expect(await createBiometrics().authenticate("Unlock")).toBe("invalidated");
});

it("rejects when the prompt is cancelled", async () => {
  keychain.getItemAsync.mockRejectedValue(
    new Error("User canceled the operation."),
  );
  expect(await createBiometrics().authenticate("Unlock")).toBe("rejected");
});

it("offers nothing without a strong biometric", async () => {
  keychain.canUseBiometricAuthentication.mockReturnValue(false);
  expect(await createBiometrics().getKind()).toBeNull();
});

it("names the fingerprint on a phone that also has a face sensor", async () => {
  keychain.canUseBiometricAuthentication.mockReturnValue(true);
  jest
    .mocked(supportedAuthenticationTypesAsync)
    .mockResolvedValue([
      AuthenticationType.FACIAL_RECOGNITION,
      AuthenticationType.FINGERPRINT,
    ]);
  expect(await createBiometrics().getKind()).toBe("fingerprint");
});
