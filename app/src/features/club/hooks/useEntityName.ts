import { findEntity } from "../domain/feed";

import { useFeedQuery } from "./useFeedQuery";

/** Null when the user is signed out or the feed no longer lists the entity. */
export function useEntityName(entityId: string | null): string | null {
  const { data } = useFeedQuery(({ feed }) => findEntity(feed, entityId)?.name);
  return data ?? null;
}
