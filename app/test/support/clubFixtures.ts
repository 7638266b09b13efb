import type { Schemas } from "@/api/types";
import type {
  Entity,
  Feed,
  FeedItem,
  Membership,
  PracticeSession,
} from "@/features/club/domain/feed";

const ENTITY_ID = "club";
const CREATED_AT = "2026-06-01T12:00:00.000Z";

export const createEntity = (values?: Partial<Entity>): Entity => ({
  id: ENTITY_ID,
  name: "Clube Serra Azul",
  kind: "club",
  partner: true,
  requiredSessionCount: 8,
  ...values,
});

export const createMembership = (values?: Partial<Membership>): Membership => ({
  entityId: ENTITY_ID,
  userId: "user",
  active: true,
  since: "2021-03-01",
  ...values,
});

export const createItem = (values?: Partial<FeedItem>): FeedItem => ({
  id: "item",
  entityId: ENTITY_ID,
  kind: "news",
  membersOnly: false,
  title: "Range closed",
  body: "",
  publishedAt: CREATED_AT,
  ...values,
});

export const createSession = (
  values?: Partial<PracticeSession>,
): PracticeSession => ({
  id: "session",
  entityId: ENTITY_ID,
  date: "2026-06-01",
  firearmId: null,
  recordedAt: CREATED_AT,
  ...values,
});

export const createClubFirearm = (
  values?: Partial<Schemas["ClubFirearm"]>,
): Schemas["ClubFirearm"] => ({
  id: "firearm",
  entityId: ENTITY_ID,
  type: "pistol",
  make: "Taurus",
  model: "G3",
  calibre: "9x19mm",
  serial: "ACB482913",
  registrationNo: "1482076",
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...values,
});

export const createClubLicence = (
  values?: Partial<Schemas["ClubLicence"]>,
): Schemas["ClubLicence"] => ({
  id: "licence",
  entityId: ENTITY_ID,
  number: "000.412.873-10",
  issueDate: "2024-02-01",
  expiryDate: "2027-02-01",
  updatedAt: CREATED_AT,
  ...values,
});

/** The feed of an active member of one club. */
export const createFeed = (values?: Partial<Feed>): Feed => ({
  entities: [createEntity()],
  memberships: [createMembership()],
  feedItems: [],
  competitions: [],
  practiceSessions: [],
  firearms: [],
  licences: [],
  ...values,
});
