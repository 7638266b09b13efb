import type { Schemas } from "@/api/types";

export type Feed = Schemas["Feed"];
export type Entity = Schemas["Entity"];
export type Membership = Schemas["Membership"];
export type FeedItem = Schemas["FeedItem"];
export type Competition = Schemas["Competition"];
export type PracticeSession = Schemas["PracticeSession"];

export function findEntity(
  feed: Feed,
  entityId: string | null,
): Entity | undefined {
  return feed.entities.find(({ id }) => id === entityId);
}

export function isActiveMember(feed: Feed, entityId: string): boolean {
  return feed.memberships.some(
    (membership) => membership.entityId === entityId && membership.active,
  );
}

export function listActiveEntities(feed: Feed): Entity[] {
  return feed.entities.filter(({ id }) => isActiveMember(feed, id));
}

/** The initials of the last two capitalized words, since the first ones are usually "Clube de Tiro". */
export function getInitials(name: string): string {
  const initials = name.match(/(?<=^|\s)\p{Lu}/gu) ?? [...name].slice(0, 1);
  return initials.slice(-2).join("").toUpperCase();
}
