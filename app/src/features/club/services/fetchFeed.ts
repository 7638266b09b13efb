import type { ApiClient } from "@/api/apiClient";
import { HTTP_STATUS } from "@/api/apiError";

import type { Feed } from "../domain/feed";

const NOT_MODIFIED = 304;

export interface FeedVersion {
  feed: Feed;
  etag: string | null;
}

/** Resolves to null when the feed still matches `knownEtag`. */
export async function fetchFeed(
  api: ApiClient,
  knownEtag: string | null,
): Promise<FeedVersion | null> {
  const { status, data, headers } = await api.request<Feed>({
    url: "/me/feed",
    headers: knownEtag ? { "If-None-Match": knownEtag } : {},
    validateStatus: (code) => code === HTTP_STATUS.ok || code === NOT_MODIFIED,
  });
  if (status === NOT_MODIFIED) return null;
  // A captive portal or a proxy can answer 200 with a page of its own.
  if (!Array.isArray(data.memberships)) {
    throw new TypeError("The body of GET /me/feed is not a Feed");
  }
  const etag: unknown = headers.etag;
  return { feed: data, etag: typeof etag === "string" ? etag : null };
}
