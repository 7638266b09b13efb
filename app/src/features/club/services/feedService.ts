import { QueryClient, type UseQueryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/api/apiClient";
import { NoSessionError } from "@/api/apiError";
import { coalesceRuns } from "@/common/coalesceRuns";
import type { Clock } from "@/platform/clock";
import type { Database } from "@/platform/databaseDriver";

import type { Feed } from "../domain/feed";

import { createFeedCache, type CachedFeed } from "./feedCache";
import { fetchFeed, type FeedVersion } from "./fetchFeed";

export interface FeedService {
  queryClient: QueryClient;
  /** For an observer, which starts from the cache and leaves fetching to `refresh`. */
  getQueryOptions: (userId: string | null) => UseQueryOptions<CachedFeed>;
  /** Resolves to a feed that was requested after this call. Rejects when the request fails. */
  refresh(): Promise<Feed>;
  clear(): void;
}

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  database: Database;
  getUserId: () => string | null;
  /** Runs before a changed feed is cached, so that a crash in between repeats it. */
  onChange: (userId: string, version: FeedVersion, previous?: Feed) => void;
}

export function createFeedService({
  api,
  clock,
  database,
  getUserId,
  onChange,
}: Dependencies): FeedService {
  const cache = createFeedCache(database);
  const queryClient = new QueryClient({
    // React Query's own connectivity detection listens to browser events.
    defaultOptions: { queries: { networkMode: "always", gcTime: Infinity } },
  });

  async function loadFeed(userId: string | null): Promise<CachedFeed> {
    const previous = queryClient.getQueryData<CachedFeed>(["feed", userId]);
    const version = await fetchFeed(api, previous?.etag ?? null);
    if (userId === null || userId !== getUserId()) {
      throw new NoSessionError("The user changed during GET /me/feed");
    }
    const fetchedAtMs = clock.getEpochMs();
    if (version) {
      onChange(userId, version, previous?.feed);
      cache.set(userId, { ...version, fetchedAtMs });
      return { ...version, fetchedAtMs };
    }
    if (!previous) throw new Error("GET /me/feed returned 304 with no ETag");
    cache.setFetchTime(fetchedAtMs);
    return { ...previous, fetchedAtMs };
  }

  const getFetchOptions = (userId: string | null) => ({
    queryKey: ["feed", userId],
    queryFn: () => loadFeed(userId),
    initialData: () => cache.get(userId) ?? undefined,
  });

  return {
    queryClient,
    getQueryOptions: (userId) => ({
      ...getFetchOptions(userId),
      enabled: false,
    }),
    refresh: coalesceRuns(
      async () => (await queryClient.query(getFetchOptions(getUserId()))).feed,
    ),
    clear() {
      cache.clear();
      queryClient.clear();
    },
  };
}
