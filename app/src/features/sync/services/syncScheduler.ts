import { runInBackground } from "@/common/logging";
import type { RecordWriter } from "@/database/recordWriter";
import type { AccountService } from "@/features/account/services/accountService";
import type { PlanService } from "@/features/plans/services/planService";
import type { Entitlement } from "@/platform/billing";
import type { Device } from "@/platform/device";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import { isPlanFailure, isTransientFailure } from "../domain/syncFailure";

import { createBackoff } from "./backoff";
import type { LiveConnection } from "./liveConnection";
import type { MediaTransfer } from "./mediaTransfer";
import type { SyncService } from "./syncService";

/** Lets the commits of one user action share a run. */
const EDIT_DEBOUNCE_MS = 500;

interface Dependencies {
  account: AccountService;
  device: Device;
  liveConnection: LiveConnection;
  mediaTransfer: MediaTransfer;
  plans: PlanService;
  recordWriter: RecordWriter;
  sync: SyncService;
}

/** Omits the token, which Apple can sign anew for the same purchase. */
const getPurchaseKey = (entitlement: Entitlement | null) =>
  entitlement && `${entitlement.planId}/${entitlement.expiresAtMs}`;

/** Syncs after each commit that leaves a change queued. */
function watchEdits({ recordWriter, sync }: Dependencies): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = recordWriter.store.subscribe(() => {
    runInBackground("refreshSyncState", sync.refreshState());
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (sync.store.getState().pendingCount > 0) void sync.syncNow();
    }, EDIT_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Transfers files after each complete run, and retries failed runs and files with backoff. */
function watchRuns({ mediaTransfer, sync }: Dependencies): Unsubscribe {
  let isWatching = true;
  let isFirstTransfer = true;
  const syncBackoff = createBackoff(() => void sync.syncNow());
  const mediaBackoff = createBackoff(() => void transferMedia("retryFailed"));

  async function transferMedia(method: "transferWaiting" | "retryFailed") {
    await mediaTransfer[method]();
    if (isWatching && mediaTransfer.hasFailedFiles()) mediaBackoff.schedule();
    else mediaBackoff.reset();
  }

  const unsubscribe = sync.store.subscribe(({ status, failure }, previous) => {
    if (status !== "idle" || previous.status !== "syncing") return;
    if (isTransientFailure(failure)) return syncBackoff.schedule();
    syncBackoff.reset();
    if (isPlanFailure(failure)) return mediaBackoff.reset();
    // A file that failed before a reconnection need not wait for its backoff.
    void transferMedia(isFirstTransfer ? "retryFailed" : "transferWaiting");
    isFirstTransfer = false;
  });
  return () => {
    isWatching = false;
    unsubscribe();
    syncBackoff.reset();
    mediaBackoff.reset();
  };
}

/** Syncs now and on every live event or purchase, until the returned function is called. */
function startLiveSync(dependencies: Dependencies): Unsubscribe {
  const { liveConnection, plans, sync } = dependencies;
  const requestSync = () => void sync.syncNow();
  const stop = combineSubscriptions([
    watchRuns(dependencies),
    liveConnection.subscribe("records_changed", requestSync),
    liveConnection.subscribe("connect", requestSync),
    liveConnection.open(),
    plans.store.subscribe(({ entitlement }, previous) => {
      const key = getPurchaseKey(entitlement);
      if (key && key !== getPurchaseKey(previous.entitlement)) requestSync();
    }),
  ]);
  requestSync();
  return stop;
}

/** Decides when to sync. Live sync runs while the user is signed in and the app is in the foreground. */
export function startSyncScheduler(dependencies: Dependencies): Unsubscribe {
  const { account, device, sync } = dependencies;
  let isForeground = true;
  let wasOffline = false;
  let stopLiveSync: Unsubscribe | undefined;

  function restartLiveSync(): void {
    stopLiveSync?.();
    const isEnabled = isForeground && account.store.getState().user;
    stopLiveSync = isEnabled ? startLiveSync(dependencies) : undefined;
    runInBackground("refreshSyncState", sync.refreshState());
  }

  restartLiveSync();
  return combineSubscriptions([
    watchEdits(dependencies),
    account.store.subscribe(restartLiveSync),
    device.onLifecycleChange((state) => {
      if (state === "inactive" || isForeground === (state === "active")) return;
      isForeground = state === "active";
      restartLiveSync();
    }),
    // "Offline" stops nothing, because the system's report can be wrong.
    device.onConnectivityChange((isOnline) => {
      if (isOnline && wasOffline) restartLiveSync();
      wasOffline = !isOnline;
    }),
    () => stopLiveSync?.(),
  ]);
}
