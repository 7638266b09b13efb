import { createFirearmTombstone } from "@/database/tombstones";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

import {
  createClubFirearm,
  createClubLicence,
  createFeed,
  createMembership,
} from "../../../../test/support/clubFixtures";

import { planFirearmImport, planLicenceImport } from "./importPlan";

const LATER = "2026-09-01T12:00:00.000Z";
const NO_CHANGE = { imported: [], flagged: [] };
const CLUB_ORIGIN = {
  source: "club",
  removedByClub: false,
  deleted: false,
} as const;

const clubFirearm = createClubFirearm();
const storedFirearm: Firearm = { ...clubFirearm, ...CLUB_ORIGIN };
const leagueCopy = createClubFirearm({ id: "copy", entityId: "league" });

const planFirearms = (firearms: (typeof clubFirearm)[], stored: Firearm[]) =>
  planFirearmImport(createFeed({ firearms }), stored);

describe("firearms", () => {
  test("a new one keeps the club's id and updatedAt", () => {
    expect(planFirearms([clubFirearm], []).imported).toEqual([storedFirearm]);
  });

  test("an unchanged one is not written again", () => {
    expect(planFirearms([clubFirearm], [storedFirearm])).toEqual(NO_CHANGE);
  });

  test("a change by the club refreshes the record", () => {
    const change = { serial: "ACB482914", updatedAt: LATER };

    const plan = planFirearms([createClubFirearm(change)], [storedFirearm]);

    expect(plan.imported).toEqual([{ ...storedFirearm, ...change }]);
  });

  test("a stale feed does not overwrite a newer import from another phone", () => {
    const pulled = { ...storedFirearm, model: "G3c", updatedAt: LATER };

    expect(planFirearms([clubFirearm], [pulled])).toEqual(NO_CHANGE);
  });

  test("a local edit survives a later change by the club", () => {
    const edited: Firearm = { ...storedFirearm, serial: "X", source: "manual" };
    const changed = createClubFirearm({ updatedAt: LATER });

    expect(planFirearms([changed], [edited])).toEqual(NO_CHANGE);
  });

  test("a manual one with the same type and normalized serial is not duplicated", () => {
    const manual: Firearm = {
      ...storedFirearm,
      id: "manual",
      source: "manual",
      serial: "acb 482-913",
    };

    expect(planFirearms([clubFirearm], [manual])).toEqual(NO_CHANGE);
  });

  test("the same serial on another type is another firearm", () => {
    const rifle = createClubFirearm({ id: "rifle", type: "long" });

    expect(planFirearms([clubFirearm, rifle], []).imported).toHaveLength(2);
  });

  test("one that two entities hold is imported once", () => {
    const plan = planFirearms([clubFirearm, leagueCopy], []);

    expect(plan.imported).toEqual([storedFirearm]);
  });

  test("a deleted import stays deleted, even when a second entity holds it", () => {
    const tombstone = createFirearmTombstone(storedFirearm);

    const plan = planFirearms([leagueCopy, clubFirearm], [tombstone]);

    expect(plan).toEqual(NO_CHANGE);
  });

  test("one that the club removed is kept and marked", () => {
    expect(planFirearms([], [storedFirearm])).toEqual({
      imported: [],
      flagged: [{ ...storedFirearm, removedByClub: true }],
    });
  });

  test("one that is marked already is not written again", () => {
    const marked = { ...storedFirearm, removedByClub: true };

    expect(planFirearms([], [marked])).toEqual(NO_CHANGE);
  });

  test("one that the club enters again keeps its id and loses the mark", () => {
    const marked = { ...storedFirearm, removedByClub: true };
    const reentered = createClubFirearm({ id: "new", updatedAt: LATER });

    expect(planFirearms([reentered], [marked]).imported).toEqual([
      { ...storedFirearm, updatedAt: LATER },
    ]);
  });

  test.each([
    ["an inactive membership", [createMembership({ active: false })]],
    ["a removal from the roster", []],
  ])("%s neither deletes nor marks anything", (_name, memberships) => {
    const feed = createFeed({ memberships });

    expect(planFirearmImport(feed, [storedFirearm])).toEqual(NO_CHANGE);
  });
});

describe("licences", () => {
  const feed = createFeed({ licences: [createClubLicence()] });
  const storedLicence: WalletDocument = {
    ...createClubLicence(),
    ...CLUB_ORIGIN,
    kind: "cr",
    firearmId: null,
    notes: "",
    archived: false,
  };
  const manualLicence: WalletDocument = {
    ...storedLicence,
    id: "manual",
    source: "manual",
    number: "00041287310",
  };

  test("a new one becomes a personal licence certificate", () => {
    expect(planLicenceImport(feed, []).imported).toEqual([storedLicence]);
  });

  test("a manual one with the same number is not duplicated", () => {
    expect(planLicenceImport(feed, [manualLicence])).toEqual(NO_CHANGE);
  });

  test("another kind of document with that number does not block it", () => {
    const plan = planLicenceImport(feed, [{ ...manualLicence, kind: "other" }]);

    expect(plan.imported).toEqual([storedLicence]);
  });
});
