import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { ApiError, NoSessionError } from "@/api/apiError";
import { coalesceRuns } from "@/common/coalesceRuns";
import { logFailure } from "@/common/logging";
import { createPrivateValue } from "@/database/privateValue";
import type {
  AccountService,
  SessionGuard,
} from "@/features/account/services/accountService";
import type { Database } from "@/platform/databaseDriver";
import type { Unsubscribe } from "@/platform/subscription";

import { isTransientFailure, type SyncFailure } from "../domain/syncFailure";

import type { ChangeQueue } from "./changeQueue";
import type { PlanVerifier } from "./planVerifier";
import type { SyncEngine } from "./syncEngine";

export interface SyncState {
  status: "idle" | "syncing";
  lastSyncAt: string | null;
  pendingCount: number;
  failure: SyncFailure | null;
}

export interface SyncService {
  store: StoreApi<SyncState>;
  /** Resolves, and never rejects, after a run that began after the call. Sends nothing without an account. */
  syncNow(): Promise<SyncFailure | null>;
  /** Each run awaits `task` after a complete pull, or in place of the pull on the free plan. */
  onAfterPull(task: () => Promise<void>): Unsubscribe;
  /** Reloads `pendingCount` and `lastSyncAt` for the signed-in user. */
  refreshState(): Promise<void>;
}

interface Dependencies {
  account: AccountService;
  changeQueue: ChangeQueue;
  database: Database;
  engine: SyncEngine;
  verifyPlan: PlanVerifier;
}

const lastSyncSchema = z.object({ userId: z.string(), lastSyncAt: z.string() });

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) {
    logFailure("sync", error);
    return "device";
  }
  if (error.status === null) return "unreachable";
  if (error.code === "plan_required") return "planRequired";
  if (error.code === "purchase_in_use") return "purchaseInUse";
  return error.code === "invalid_purchase" ? "purchaseInvalid" : "server";
}

export function createSyncService({
  account,
  changeQueue,
  database,
  engine,
  verifyPlan,
}: Dependencies): SyncService {
  const lastSync = createPrivateValue(database, "lastSync", lastSyncSchema);
  const store = createStore<SyncState>(() => ({
    status: "idle",
    lastSyncAt: getLastSyncAt(),
    pendingCount: 0,
    failure: null,
  }));
  const afterPullTasks = new Set<() => Promise<void>>();

  function getLastSyncAt(): string | null {
    const value = lastSync.get();
    const isCurrentUser = value?.userId === account.store.getState().user?.id;
    return value && isCurrentUser ? value.lastSyncAt : null;
  }

  async function refreshState(): Promise<void> {
    const isSignedIn = !!account.store.getState().user;
    store.setState({
      ...(!isSignedIn && { failure: null }),
      lastSyncAt: getLastSyncAt(),
    });
    const pendingCount = isSignedIn ? await changeQueue.count() : 0;
    store.setState({ pendingCount });
  }

  async function exchangeRecords(
    userId: string,
    assertSession: SessionGuard,
  ): Promise<SyncFailure | null> {
    try {
      await verifyPlan(userId, assertSession);
      const { lastSyncAt, rejectedCount } =
        await engine.exchangeChanges(assertSession);
      lastSync.set({ userId, lastSyncAt });
      return rejectedCount > 0 ? "rejected" : null;
    } catch (error) {
      assertSession();
      return classifyFailure(error);
    }
  }

  async function runAfterPullTasks(): Promise<void> {
    for (const task of afterPullTasks) {
      await task().catch((error: unknown) => {
        if (!(error instanceof NoSessionError)) logFailure("afterPull", error);
      });
    }
  }

  async function runSync(): Promise<SyncFailure | null> {
    const { user } = account.store.getState();
    if (!user) return null;
    const assertSession = account.createSessionGuard();
    let failure: SyncFailure | null = null;
    store.setState({ status: "syncing" });
    try {
      failure = await exchangeRecords(user.id, assertSession);
      if (!isTransientFailure(failure)) {
        await runAfterPullTasks();
      }
      await refreshState();
      assertSession();
    } catch (error) {
      failure = error instanceof NoSessionError ? null : classifyFailure(error);
    }
    store.setState({ status: "idle", failure });
    return failure;
  }

  return {
    store,
    refreshState,
    syncNow: coalesceRuns(runSync),
    onAfterPull(task) {
      afterPullTasks.add(task);
      return () => afterPullTasks.delete(task);
    },
  };
}
