import type { CalendarDate } from "@/common/dates/calendarDate";

import {
  findEntity,
  type Competition,
  type Entity,
  type Feed,
  type FeedItem,
  type Membership,
} from "./feed";

/** Keeps the competitions within reach of a long news list. */
const COLLAPSED_ITEM_COUNT = 3;

type SectionName = "news" | "competitions";

export type FeedRow = { key: string } & (
  | { type: "entity"; entity: Entity; membership: Membership }
  | { type: "heading" | "empty"; section: SectionName }
  | { type: "item"; item: FeedItem }
  | { type: "toggle" }
  | { type: "competition"; competition: Competition }
);

function listEntityRows(feed: Feed): FeedRow[] {
  return [...feed.memberships]
    .sort((left, right) => Number(right.active) - Number(left.active))
    .flatMap((membership) => {
      const entity = findEntity(feed, membership.entityId);
      return entity
        ? [{ key: entity.id, type: "entity", entity, membership }]
        : [];
    });
}

function createSection(section: SectionName, rows: FeedRow[]): FeedRow[] {
  const heading: FeedRow = { key: section, type: "heading", section };
  return rows.length > 0
    ? [heading, ...rows]
    : [heading, { key: `${section}/empty`, type: "empty", section }];
}

function listItemRows(items: FeedItem[], isExpanded: boolean): FeedRow[] {
  const rows = items
    .slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT)
    .map<FeedRow>((item) => ({ key: item.id, type: "item", item }));
  return items.length > COLLAPSED_ITEM_COUNT
    ? [...rows, { key: "toggle", type: "toggle" }]
    : rows;
}

/** The Club tab as one flat list: entities, then news and notices, then competitions. */
export function listFeedRows(
  feed: Feed,
  today: CalendarDate,
  isNewsExpanded: boolean,
): FeedRow[] {
  if (feed.memberships.length === 0) return [];
  const competitionRows = feed.competitions
    // A cached feed can hold competitions that are over.
    .filter(({ date }) => date >= today)
    .map<FeedRow>((competition) => ({
      key: competition.id,
      type: "competition",
      competition,
    }));
  const hasCompetitions = feed.memberships.some(({ active }) => active);
  return [
    ...listEntityRows(feed),
    ...createSection("news", listItemRows(feed.feedItems, isNewsExpanded)),
    ...(hasCompetitions ? createSection("competitions", competitionRows) : []),
  ];
}
