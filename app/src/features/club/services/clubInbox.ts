import type { InboxService } from "@/features/inbox/services/inboxService";

import {
  getWatermarks,
  listBacklogNotices,
  listNewNotices,
  listNotices,
} from "../domain/clubNotices";
import type { Feed } from "../domain/feed";

/** Adds what is new since `previousFeed`, and removes what the club deleted or the server now withholds. */
export function updateClubNotices(
  inbox: InboxService,
  feed: Feed,
  previousFeed?: Feed,
): void {
  const titlesById = new Map(
    listNotices(feed).map(({ id, title }) => [id, title]),
  );
  // The inbox has no update, so a corrected headline is removed and added again.
  const retitledNotices = inbox.store.getState().notices.flatMap((notice) => {
    const title = titlesById.get(notice.id) ?? notice.title;
    return title === notice.title ? [] : [{ ...notice, title }];
  });
  inbox.removeWhere(
    ({ id, target, title }) =>
      target !== "document" && titlesById.get(id) !== title,
  );

  const watermarks = previousFeed ? getWatermarks(previousFeed) : {};
  inbox.add([
    ...retitledNotices,
    ...listNewNotices(feed, watermarks),
    ...listBacklogNotices(feed, watermarks),
  ]);
}

export function removeClubNotices(inbox: InboxService): void {
  inbox.removeWhere(({ target }) => target !== "document");
}
