export type BiometricKind = "face" | "fingerprint";

/** `invalidated`: the enrolled faces or fingerprints changed after `enroll`. */
export type BiometricResult = "accepted" | "rejected" | "invalidated";

export interface Biometrics {
  /** Null when the phone has no strong biometric enrolled. */
  getKind(): Promise<BiometricKind | null>;
  /** Binds unlocking to the current enrolment. Android prompts; resolves to false if that is cancelled. */
  enroll(prompt: string): Promise<boolean>;
  authenticate(prompt: string): Promise<BiometricResult>;
  unenroll(): Promise<void>;
}
