import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";

import type { CachedFeed } from "../services/feedCache";

/** Observes the signed-in user's feed without fetching it, and renders again only when the selection changes. */
export function useFeedQuery<Selection>(
  select: (cachedFeed: CachedFeed) => Selection,
): UseQueryResult<Selection> {
  const { account, club } = useServices();
  const userId = useStore(account.store, ({ user }) => user?.id ?? null);
  return useQuery({ ...club.getFeedQueryOptions(userId), select });
}
