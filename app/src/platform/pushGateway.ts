import type { NoticeLink } from "@/features/inbox/domain/notice";

import { combineSubscriptions, type Unsubscribe } from "./subscription";

/** The part of the Socket.IO connection that push delivery uses while the app is open. */
export interface LiveChannel {
  subscribe(
    event: "feed_changed" | "connect",
    listener: () => void,
  ): Unsubscribe;
}

export interface PushGateway {
  /** Starts delivery while the app is in the background. Idempotent, as is `unregister`. */
  register(): Promise<void>;
  unregister(): Promise<void>;
  /** Fires when the feed may have changed. A push has no payload: the listener fetches the feed. */
  onReceive(listener: () => void): Unsubscribe;
  /** Reports each tap on any of the app's notifications once, including the one that launched it. */
  onOpen(listener: (link: NoticeLink) => void): Unsubscribe;
}

/** An event sent while disconnected is lost, so each connection counts as a change. */
export function subscribeToFeedChanges(
  liveChannel: LiveChannel,
  listener: () => void,
): Unsubscribe {
  return combineSubscriptions([
    liveChannel.subscribe("feed_changed", listener),
    liveChannel.subscribe("connect", listener),
  ]);
}
