import type { ApiClient } from "@/api/apiClient";
import { logFailure, runInBackground } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordWriter } from "@/database/recordWriter";
import type { AccountService } from "@/features/account/services/accountService";
import type { InboxService } from "@/features/inbox/services/inboxService";
import type { ChangeQueue } from "@/features/sync/services/changeQueue";
import type { SyncService } from "@/features/sync/services/syncService";
import type { Database } from "@/platform/databaseDriver";
import type { Platform } from "@/platform/platform";
import type { LiveChannel } from "@/platform/pushGateway";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import type { Feed } from "../domain/feed";

import { removeClubNotices, updateClubNotices } from "./clubInbox";
import { createFeedService, type FeedService } from "./feedService";
import type { FeedVersion } from "./fetchFeed";
import { importClubRecords } from "./importClubRecords";
import { removePollState, savePollState } from "./pollState";

export interface ClubService {
  queryClient: FeedService["queryClient"];
  getFeedQueryOptions: FeedService["getQueryOptions"];
  /** Never rejects: a failure shows in the feed's query. */
  refreshFeed(): Promise<void>;
  /** Also syncs, because the import follows a pull. Resolves with the feed, and never rejects. */
  refreshAndSync(): Promise<void>;
  start(): Unsubscribe;
}

interface Dependencies {
  platform: Platform;
  database: Database;
  repository: RecordRepository;
  recordWriter: RecordWriter;
  changeQueue: ChangeQueue;
  inbox: InboxService;
  api: ApiClient;
  account: AccountService;
  sync: SyncService;
  liveConnection: LiveChannel;
}

export function createClubService(dependencies: Dependencies): ClubService {
  const { platform, recordWriter, inbox, account, sync } = dependencies;
  const { clock, keyValueStore } = platform;
  const pushGateway = platform.createPushGateway(dependencies.liveConnection);
  let isStopped = false;

  // Null once stopped, so that a late response writes nothing to storage that is being erased.
  const getUserId = () =>
    isStopped ? null : (account.store.getState().user?.id ?? null);

  const feedService = createFeedService({
    ...dependencies,
    clock,
    getUserId,
    onChange: handleFeedChange,
  });

  function handleFeedChange(
    userId: string,
    version: FeedVersion,
    previousFeed?: Feed,
  ): void {
    updateClubNotices(inbox, version.feed, previousFeed);
    runInBackground(
      "savePollState",
      savePollState(keyValueStore, userId, version),
    );
    // A user without a club has nothing to be woken for.
    const isMember = version.feed.memberships.length > 0;
    runInBackground(
      "updatePushRegistration",
      isMember ? pushGateway.register() : pushGateway.unregister(),
    );
  }

  function clearClubData(): void {
    feedService.clear();
    removeClubNotices(inbox);
    runInBackground("removePollState", removePollState(keyValueStore));
    runInBackground("unregisterPush", pushGateway.unregister());
  }

  async function refreshFeed(): Promise<void> {
    await feedService.refresh().catch((error: unknown) => {
      // A refresh that outlives the session or the service is obsolete, not failed.
      if (getUserId() !== null) logFailure("refreshFeed", error);
    });
  }

  function refreshAndSync(): Promise<void> {
    void sync.syncNow();
    return refreshFeed();
  }

  async function importFromFeed(): Promise<void> {
    const userId = getUserId();
    const feed = await feedService.refresh();
    await recordWriter.runExclusive(async (committer) => {
      if (getUserId() !== userId) return;
      await importClubRecords(feed, { ...dependencies, committer });
    });
  }

  function start(): Unsubscribe {
    isStopped = false;
    // Completes a sign-out that the end of the process interrupted.
    if (getUserId() === null) clearClubData();
    return combineSubscriptions([
      account.store.subscribe(({ user }, previous) => {
        if (previous.user && previous.user.id !== user?.id) clearClubData();
      }),
      sync.onAfterPull(importFromFeed),
      pushGateway.onReceive(() => void refreshAndSync()),
      pushGateway.onOpen((link) => inbox.open(link)),
      () => (isStopped = true),
    ]);
  }

  return {
    queryClient: feedService.queryClient,
    getFeedQueryOptions: feedService.getQueryOptions,
    refreshFeed,
    refreshAndSync,
    start,
  };
}
