import type {
  BiometricKind,
  BiometricResult,
  Biometrics,
} from "@/platform/biometrics";

export class FakeBiometrics implements Biometrics {
  kind: BiometricKind | null = "fingerprint";
  /** What happens at each prompt; `rejected` is a cancellation or an OS lockout. */
  promptAnswer: "accepted" | "rejected" = "accepted";
  promptCount = 0;
  isEnrolled = false;

  async getKind(): Promise<BiometricKind | null> {
    return this.kind;
  }

  async enroll(): Promise<boolean> {
    this.isEnrolled = this.kind !== null && this.promptAnswer === "accepted";
    return this.isEnrolled;
  }

  async authenticate(): Promise<BiometricResult> {
    if (!this.isEnrolled) return "invalidated";
    this.promptCount += 1;
    return this.promptAnswer;
  }

  async unenroll(): Promise<void> {
    this.isEnrolled = false;
  }

  /** A face or a fingerprint is added in the phone's settings. */
  changeEnrolment(): void {
    this.isEnrolled = false;
  }

  /** Every face and fingerprint is removed in the phone's settings. */
  removeEnrolment(): void {
    this.kind = null;
    this.isEnrolled = false;
  }
}
