import type { KeyValueStore } from "@/platform/keyValueStore";

import { getWatermarks, type Watermarks } from "../domain/clubNotices";

import type { FeedVersion } from "./fetchFeed";

const POLL_STATE_KEY = "club/pollState";

/**
 * What the user has already been shown. The background task cannot open the database on a
 * locked phone, so this is unencrypted and holds only ids, times and a hash.
 */
interface PollState {
  userId: string;
  etag: string | null;
  watermarks: Watermarks;
}

export async function loadPollState(
  keyValueStore: KeyValueStore,
): Promise<PollState | null> {
  const json = await keyValueStore.getItem(POLL_STATE_KEY);
  return json ? (JSON.parse(json) as PollState) : null;
}

export function savePollState(
  keyValueStore: KeyValueStore,
  userId: string,
  { feed, etag }: FeedVersion,
): Promise<void> {
  const state: PollState = { userId, etag, watermarks: getWatermarks(feed) };
  return keyValueStore.setItem(POLL_STATE_KEY, JSON.stringify(state));
}

export function removePollState(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeItem(POLL_STATE_KEY);
}
