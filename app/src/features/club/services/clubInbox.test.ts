import {
  createInboxService,
  type InboxService,
} from "@/features/inbox/services/inboxService";

import {
  createFeed,
  createItem,
  createMembership,
  createSession,
} from "../../../../test/support/clubFixtures";
import { openMigratedDatabase } from "../../../../test/support/database";
import type { Feed } from "../domain/feed";

import { removeClubNotices, updateClubNotices } from "./clubInbox";

const getInstant = (day: number) =>
  new Date(Date.UTC(2026, 0, day)).toISOString();
const createItemOnDay = (day: number) =>
  createItem({ id: `item${day}`, publishedAt: getInstant(day) });
const createSessionOnDay = (day: number) =>
  createSession({ id: `session${day}`, recordedAt: getInstant(day) });
const createNewsFeed = (...days: number[]) =>
  createFeed({ feedItems: days.map(createItemOnDay) });

let inbox: InboxService;

beforeEach(() => {
  inbox = createInboxService(openMigratedDatabase());
});

function receiveFeeds(...feeds: Feed[]) {
  feeds.forEach((feed, index) =>
    updateClubNotices(inbox, feed, feeds[index - 1]),
  );
}

const listNoticeIds = () => inbox.store.getState().notices.map(({ id }) => id);

test("a first feed adds only its three newest items and no practice", () => {
  receiveFeeds({
    ...createNewsFeed(5, 4, 3, 2, 1),
    practiceSessions: [createSessionOnDay(6)],
  });

  expect(listNoticeIds()).toEqual(["item5", "item4", "item3"]);
});

test("every item published after the first feed is added", () => {
  receiveFeeds(createNewsFeed(), createNewsFeed(5, 4, 3, 2, 1));

  expect(listNoticeIds()).toHaveLength(5);
});

test("an old item that enters the bounded list is not added", () => {
  receiveFeeds(createNewsFeed(3), createNewsFeed(3, 1));

  expect(listNoticeIds()).toEqual(["item3"]);
});

test("a reactivation does not add every members-only item", () => {
  const memberships = [createMembership({ active: false })];

  receiveFeeds(createFeed({ memberships }), createNewsFeed(5, 4, 3, 2, 1));

  expect(listNoticeIds()).toHaveLength(3);
});

test("an item that the feed no longer holds leaves the inbox", () => {
  receiveFeeds(createNewsFeed(2, 1), createNewsFeed(1));

  expect(listNoticeIds()).toEqual(["item1"]);
});

test("an entity has one practice notice, for its latest session", () => {
  const createPracticeFeed = (...days: number[]) =>
    createFeed({ practiceSessions: days.map(createSessionOnDay) });

  receiveFeeds(
    createFeed(),
    createPracticeFeed(1),
    createPracticeFeed(1, 2, 3),
  );

  expect(inbox.store.getState().notices).toMatchObject([
    { id: "session3", target: "habituality", targetId: "club", read: false },
  ]);
});

test("a corrected headline replaces the old one and stays read", () => {
  const feed = createFeed({ feedItems: [createItem({ title: "Rnage" })] });
  receiveFeeds(feed);
  inbox.markAllRead();

  const feedItems = [createItem({ title: "Range" })];
  updateClubNotices(inbox, createFeed({ feedItems }), feed);

  expect(inbox.store.getState().notices).toMatchObject([
    { title: "Range", read: true },
  ]);
});

test("reminders are never removed", () => {
  inbox.add([
    {
      id: "reminder",
      target: "document",
      targetId: "document",
      title: "",
      read: false,
      createdAt: getInstant(1),
    },
  ]);

  receiveFeeds(createNewsFeed(1));
  removeClubNotices(inbox);

  expect(listNoticeIds()).toEqual(["reminder"]);
});
