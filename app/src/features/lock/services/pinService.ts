import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { deriveKey } from "@/common/crypto/deriveKey";
import type { Platform } from "@/platform/platform";

import { getLockoutMs, getRestartLockoutMs } from "../domain/lockout";

const ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;

interface StoredPin {
  pinHash: string;
  pinSalt: string;
  iterationCount: number;
}

interface StoredAttempts {
  failedPinCount: number;
  /** Epoch milliseconds. */
  lockUntil: number;
}

const NO_ATTEMPTS: StoredAttempts = { failedPinCount: 0, lockUntil: 0 };

export interface PinService {
  /** The deadline is on the monotonic clock, so changing the phone's time does not shorten it. */
  store: StoreApi<{ lockoutDeadlineMs: number }>;
  getRemainingLockoutMs(): number;
  setPin(pin: string): Promise<void>;
  /** False for a wrong PIN, and for any PIN during a lockout. */
  verifyPin(pin: string): Promise<boolean>;
  resetAttempts(): Promise<void>;
}

export async function loadPinService({
  clock,
  cryptography,
  secureStore,
}: Pick<
  Platform,
  "clock" | "cryptography" | "secureStore"
>): Promise<PinService> {
  const storedAttempts = await secureStore.get("pinAttempts");
  let attempts = storedAttempts
    ? (JSON.parse(storedAttempts) as StoredAttempts)
    : NO_ATTEMPTS;

  function getLockoutState(minimumMs = 0) {
    // Bounded, so that a clock set back cannot lock the owner out for longer.
    const remainingMs = Math.min(
      attempts.lockUntil - clock.getEpochMs(),
      getLockoutMs(attempts.failedPinCount),
    );
    return {
      lockoutDeadlineMs:
        clock.getMonotonicMs() + Math.max(remainingMs, minimumMs),
    };
  }
  const store = createStore(() =>
    getLockoutState(getRestartLockoutMs(attempts.failedPinCount)),
  );

  const getRemainingLockoutMs = () =>
    Math.max(0, store.getState().lockoutDeadlineMs - clock.getMonotonicMs());

  async function saveAttempts(failedPinCount: number): Promise<void> {
    attempts = {
      failedPinCount,
      lockUntil: clock.getEpochMs() + getLockoutMs(failedPinCount),
    };
    await secureStore.set("pinAttempts", JSON.stringify(attempts));
  }

  async function resetAttempts(): Promise<void> {
    await saveAttempts(0);
    store.setState(getLockoutState());
  }

  async function hashPin(
    pin: string,
    pinSalt: string,
    iterationCount: number,
  ): Promise<string> {
    const salt = z.util.hexToUint8Array(pinSalt);
    return z.util.uint8ArrayToHex(
      await deriveKey(cryptography, pin, salt, iterationCount),
    );
  }

  async function matchesStoredPin(pin: string): Promise<boolean> {
    const json = await secureStore.get("pin");
    if (!json) throw new Error("The secure store has no pin");
    const { pinHash, pinSalt, iterationCount } = JSON.parse(json) as StoredPin;
    return (await hashPin(pin, pinSalt, iterationCount)) === pinHash;
  }

  return {
    store,
    getRemainingLockoutMs,
    resetAttempts,
    async setPin(pin) {
      const pinSalt = z.util.uint8ArrayToHex(
        cryptography.randomBytes(SALT_BYTE_COUNT),
      );
      const pinHash = await hashPin(pin, pinSalt, ITERATION_COUNT);
      const storedPin: StoredPin = {
        pinHash,
        pinSalt,
        iterationCount: ITERATION_COUNT,
      };
      await secureStore.set("pin", JSON.stringify(storedPin));
    },
    async verifyPin(pin) {
      if (getRemainingLockoutMs() > 0) return false;
      // Counted before the comparison, so that killing the app cannot erase a failure.
      await saveAttempts(attempts.failedPinCount + 1);
      const isCorrect = await matchesStoredPin(pin);
      if (isCorrect) await resetAttempts();
      else store.setState(getLockoutState());
      return isCorrect;
    },
  };
}
