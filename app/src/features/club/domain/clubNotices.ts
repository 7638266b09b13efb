import type { Notice } from "@/features/inbox/domain/notice";

import { findEntity, type Feed, type Membership } from "./feed";

/** How many existing items reach the inbox when the user is linked to new entities. */
const BACKLOG_NOTICE_COUNT = 3;

/** The server time of the newest notice seen for each membership. It holds no content. */
export type Watermarks = Record<string, string>;

/** A reactivation reveals old members-only items, so it counts as a new membership. */
const getMembershipKey = ({ entityId, active }: Membership) =>
  `${entityId}/${active ? "active" : "inactive"}`;

const compareNewestFirst = (left: Notice, right: Notice) =>
  right.createdAt.localeCompare(left.createdAt);

/** One notice per item, and one for the session that was recorded last. Newest first. */
function listEntityNotices(feed: Feed, entityId: string): Notice[] {
  const itemNotices = feed.feedItems
    .filter((item) => item.entityId === entityId)
    .map<Notice>(({ id, title, publishedAt }) => ({
      id,
      target: "news",
      targetId: id,
      title,
      read: false,
      createdAt: publishedAt,
    }));
  const practiceNotices = feed.practiceSessions
    .filter((session) => session.entityId === entityId)
    .map<Notice>(({ id, recordedAt }) => ({
      id,
      target: "habituality",
      targetId: entityId,
      title: findEntity(feed, entityId)?.name ?? "",
      read: false,
      createdAt: recordedAt,
    }))
    .sort(compareNewestFirst);
  return [...itemNotices, ...practiceNotices.slice(0, 1)].sort(
    compareNewestFirst,
  );
}

/** Every notice that the feed still backs. Any other club notice has to leave the inbox. */
export function listNotices(feed: Feed): Notice[] {
  return feed.entities.flatMap(({ id }) => listEntityNotices(feed, id));
}

export function getWatermarks(feed: Feed): Watermarks {
  return Object.fromEntries(
    feed.memberships.map((membership) => [
      getMembershipKey(membership),
      listEntityNotices(feed, membership.entityId)[0]?.createdAt ?? "",
    ]),
  );
}

/** What the memberships known to `watermarks` have published or recorded since. */
export function listNewNotices(feed: Feed, watermarks: Watermarks): Notice[] {
  return feed.memberships.flatMap((membership) => {
    const watermark = watermarks[getMembershipKey(membership)];
    if (watermark === undefined) return [];
    return listEntityNotices(feed, membership.entityId).filter(
      ({ createdAt }) => createdAt > watermark,
    );
  });
}

/** The latest few items of the memberships that `watermarks` does not know. */
export function listBacklogNotices(
  feed: Feed,
  watermarks: Watermarks,
): Notice[] {
  return feed.memberships
    .filter((membership) => !(getMembershipKey(membership) in watermarks))
    .flatMap(({ entityId }) => listEntityNotices(feed, entityId))
    .filter(({ target }) => target === "news")
    .sort(compareNewestFirst)
    .slice(0, BACKLOG_NOTICE_COUNT);
}
