import { io } from "socket.io-client";

import type { ApiClient } from "@/api/apiClient";
import { logFailure, runInBackground } from "@/common/logging";
import type { Unsubscribe } from "@/platform/subscription";

import { createBackoff } from "./backoff";

/** `connect` fires on each reconnection too: events sent in between are lost. */
type LiveEvent = "connect" | "records_changed" | "feed_changed";

/** Events carry no data: they say what to fetch over HTTP. */
export interface LiveConnection {
  subscribe(event: LiveEvent, listener: () => void): Unsubscribe;
  /** Connects, and keeps reconnecting until the returned function is called. */
  open(): Unsubscribe;
}

interface Dependencies {
  api: ApiClient;
  apiUrl: string;
}

export function createLiveConnection({
  api,
  apiUrl,
}: Dependencies): LiveConnection {
  const subscriptions = new Set<{ event: string; listener: () => void }>();

  function notifyListeners(event: string): void {
    for (const subscription of subscriptions) {
      if (subscription.event === event) subscription.listener();
    }
  }

  function open(): Unsubscribe {
    let isOpen = true;
    const socket = io(apiUrl, {
      forceNew: true,
      transports: ["websocket"],
      reconnectionDelayMax: 60_000,
      auth: (sendAuth) =>
        runInBackground(
          "authenticateSocket",
          api
            .getSession()
            .then((session) => sendAuth({ token: session?.accessToken })),
        ),
    });

    async function reconnectWithFreshToken(): Promise<void> {
      // Any request refreshes an expired token, or ends a revoked session.
      await api
        .request({ url: "/me" })
        .catch((error: unknown) => logFailure("refreshSocketToken", error));
      if (isOpen) socket.connect();
    }

    const backoff = createBackoff(() => void reconnectWithFreshToken());
    // Socket.IO retries after a network failure, but not after the server's refusal.
    const retryAfterRefusal = () => {
      if (isOpen && !socket.active) backoff.schedule();
    };
    socket.on("connect_error", retryAfterRefusal);
    socket.on("disconnect", retryAfterRefusal);
    socket.on("connect", () => {
      backoff.reset();
      notifyListeners("connect");
    });
    socket.onAny(notifyListeners);

    return () => {
      isOpen = false;
      backoff.reset();
      socket.disconnect();
    };
  }

  return {
    open,
    subscribe(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
