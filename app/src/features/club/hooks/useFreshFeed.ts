import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";

import type { Feed } from "../domain/feed";

import { useFeedQuery } from "./useFeedQuery";

export interface LoadedFeed {
  feed: Feed;
  fetchedAtMs: number;
  /** The phone has no connection, or the last request failed. */
  isOffline: boolean;
  /** The screen's own request has not finished, so the feed can lack a new item. */
  isRevalidating: boolean;
}

export type FeedState =
  | { status: "signedOut" | "loading" | "failed" }
  | ({ status: "loaded" } & LoadedFeed);

function useIsOnline(): boolean {
  const { device } = useServices().platform;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => device.onConnectivityChange(setIsOnline), [device]);
  return isOnline;
}

/** The feed for a screen: cached at once, and revalidated each time the screen gains focus. */
export function useFreshFeed(): FeedState {
  const { account, club } = useServices();
  const isSignedIn = useStore(account.store, ({ user }) => user !== null);
  const isOnline = useIsOnline();
  const [hasRevalidated, setHasRevalidated] = useState(false);
  const { data, isError } = useFeedQuery((cachedFeed) => cachedFeed);

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn || !isOnline) return;
      void club.refreshFeed().then(() => setHasRevalidated(true));
    }, [club, isSignedIn, isOnline]),
  );

  const isOffline = isError || !isOnline;
  if (!isSignedIn) return { status: "signedOut" };
  if (!data) return { status: isOffline ? "failed" : "loading" };
  return {
    status: "loaded",
    feed: data.feed,
    fetchedAtMs: data.fetchedAtMs,
    isOffline,
    isRevalidating: !hasRevalidated && isOnline,
  };
}
