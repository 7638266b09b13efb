import { z } from "zod";

import { createPrivateValue } from "@/database/privateValue";
import type { Database } from "@/platform/databaseDriver";

import type { Feed } from "../domain/feed";

import type { FeedVersion } from "./fetchFeed";

export interface CachedFeed extends FeedVersion {
  fetchedAtMs: number;
}

/** The last feed of one user, in the encrypted database. The server bounds each of its lists. */
export interface FeedCache {
  /** Null when the cache is empty or belongs to another user. */
  get(userId: string | null): CachedFeed | null;
  set(userId: string, cachedFeed: CachedFeed): void;
  /** Records a 304 response without writing the feed again. */
  setFetchTime(fetchedAtMs: number): void;
  clear(): void;
}

const entrySchema = z.object({
  userId: z.string(),
  etag: z.string().nullable(),
  feed: z.custom<Feed>(),
});

export function createFeedCache(database: Database): FeedCache {
  const entry = createPrivateValue(database, "club/feed", entrySchema);
  const fetchTime = createPrivateValue(database, "club/fetchedAt", z.number());
  return {
    get(userId) {
      const stored = entry.get();
      const fetchedAtMs = fetchTime.get();
      if (stored?.userId !== userId || fetchedAtMs === null) return null;
      return { feed: stored.feed, etag: stored.etag, fetchedAtMs };
    },
    set(userId, { feed, etag, fetchedAtMs }) {
      entry.set({ userId, feed, etag });
      fetchTime.set(fetchedAtMs);
    },
    setFetchTime: (fetchedAtMs) => fetchTime.set(fetchedAtMs),
    clear() {
      entry.remove();
      fetchTime.remove();
    },
  };
}
