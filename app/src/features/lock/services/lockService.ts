import { createStore, type StoreApi } from "zustand/vanilla";

import type { PreferencesStore } from "@/features/settings/services/preferences";
import type { LifecycleState } from "@/platform/device";
import type { Platform } from "@/platform/platform";
import type { Unsubscribe } from "@/platform/subscription";

const MINUTE_MS = 60_000;
/** How long a picker or share sheet may keep the app in the background without locking it. */
const EXTERNAL_ACTIVITY_TIMEOUT_MS = 5 * MINUTE_MS;

interface LockState {
  status: "setup" | "locked" | "unlocked";
  /** False until the first unlock; no record renders before it. */
  hasUnlocked: boolean;
  /** True while the app is not in the foreground. */
  isCovered: boolean;
  /** The firearm whose documents are shown over the lock screen. */
  presentedFirearmId: string | null;
}

export interface LockService {
  store: StoreApi<LockState>;
  unlock(): void;
  lock(): void;
  /** Locks first, so that every way out of the presentation ends at the lock screen. */
  presentDocuments(firearmId: string): void;
  /** Wraps a picker, share sheet or system prompt, which Android reports as leaving the app. */
  runExternalActivity<Result>(task: () => Promise<Result>): Promise<Result>;
  start(): Unsubscribe;
}

interface Dependencies {
  platform: Pick<Platform, "clock" | "device">;
  preferences: PreferencesStore;
  attachmentStore: { removeCopies(): void };
  hasPin: boolean;
}

export function createLockService({
  platform: { clock, device },
  preferences,
  attachmentStore,
  hasPin,
}: Dependencies): LockService {
  const store = createStore<LockState>(() => ({
    status: hasPin ? "locked" : "setup",
    hasUnlocked: false,
    isCovered: false,
    presentedFirearmId: null,
  }));
  let externalActivityCount = 0;
  let background: {
    epochMs: number;
    monotonicMs: number;
    timeoutMs: number;
  } | null = null;

  function lock(): void {
    if (store.getState().status === "setup") return;
    store.setState({ status: "locked", presentedFirearmId: null });
    attachmentStore.removeCopies();
  }

  function enterBackground(): void {
    const timeoutMs =
      externalActivityCount > 0
        ? EXTERNAL_ACTIVITY_TIMEOUT_MS
        : preferences.getState().autoLockMinutes * MINUTE_MS;
    background ??= {
      epochMs: clock.getEpochMs(),
      monotonicMs: clock.getMonotonicMs(),
      timeoutMs,
    };
    if (timeoutMs === 0) lock();
  }

  function enterForeground(): void {
    if (!background) return;
    // The wall clock can be set back, and the monotonic one stops while the phone sleeps.
    const elapsedMs = Math.max(
      Math.abs(clock.getEpochMs() - background.epochMs),
      clock.getMonotonicMs() - background.monotonicMs,
    );
    if (elapsedMs >= background.timeoutMs) lock();
    background = null;
  }

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === "background") enterBackground();
    if (state === "active") enterForeground();
    store.setState({ isCovered: state !== "active" });
  }

  return {
    store,
    lock,
    unlock: () => store.setState({ status: "unlocked", hasUnlocked: true }),
    presentDocuments(firearmId) {
      lock();
      store.setState({ presentedFirearmId: firearmId });
    },
    async runExternalActivity(task) {
      externalActivityCount += 1;
      try {
        return await task();
      } finally {
        externalActivityCount -= 1;
      }
    },
    start: () => device.onLifecycleChange(handleLifecycleChange),
  };
}
