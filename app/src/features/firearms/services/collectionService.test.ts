import type { WalletDocument } from "@/features/documents/domain/document";
import type { PlanId } from "@/features/plans/domain/plan";

import { createRepositoryWith } from "../../../../test/support/database";
import { buildDocument, buildFirearm } from "../../../../test/support/records";
import type { Firearm } from "../domain/firearm";

import { loadCollection } from "./collectionService";

const firearm = buildFirearm();
const build = (
  documents: WalletDocument[],
  firearms: Firearm[] = [firearm],
  planId: PlanId = "premium",
) =>
  loadCollection(
    createRepositoryWith({ firearms, documents }),
    "2027-01-10",
    planId,
  );
const buildPermit = (expiryDate: string | null, archived = false) =>
  buildDocument({ firearmId: firearm.id, expiryDate, archived });

test("a firearm has the worst status of its documents", () => {
  const collection = build([
    buildPermit(null),
    buildPermit("2027-01-20"),
    buildPermit("2027-01-01"),
  ]);

  expect(collection.firearms[0]?.status).toBe("expired");
});

test("an archived document counts toward no status", () => {
  const collection = build([buildPermit("2027-01-01", true)]);

  expect(collection.firearms[0]?.status).toBe("valid");
  expect(collection.statusCounts).toEqual({
    valid: 0,
    expiring: 0,
    expired: 0,
  });
});

test("the next to expire is the earliest that has not expired", () => {
  const collection = build([
    buildPermit("2028-01-01"),
    buildPermit("2027-01-01"),
    buildPermit("2027-01-20"),
  ]);

  expect(collection.nextToExpire?.expiryDate).toBe("2027-01-20");
});

test("a document that expires today is the next to expire", () => {
  const collection = build([
    buildPermit("2027-01-11"),
    buildPermit("2027-01-10"),
  ]);

  expect(collection.nextToExpire?.expiryDate).toBe("2027-01-10");
});

test("a firearm's first document to expire keeps its own kind", () => {
  const collection = build([
    { ...buildPermit(null), kind: "authorization" },
    { ...buildPermit("2027-03-01"), kind: "report" },
    { ...buildPermit("2028-01-01"), kind: "transit" },
  ]);

  expect(collection.firearms[0]?.firstToExpire).toEqual({
    kind: "report",
    expiryDate: "2027-03-01",
  });
});

test("a firearm counts only its own active documents", () => {
  const collection = build([
    buildPermit(null),
    buildPermit("2027-03-01"),
    buildPermit("2027-03-01", true),
    { ...buildPermit("2027-03-01"), deleted: true },
    buildDocument({ firearmId: null }),
  ]);

  expect(collection.firearms[0]?.activeDocumentCount).toBe(2);
});

test("the status counts include personal documents and those that share a date", () => {
  const collection = build([
    buildPermit(null),
    buildPermit("2027-01-09"),
    buildPermit("2027-02-09"),
    buildDocument({ firearmId: null, expiryDate: "2027-02-09" }),
  ]);

  expect(collection.statusCounts).toEqual({
    valid: 1,
    expiring: 2,
    expired: 1,
  });
});

test("a collection with only an archived document has documents", () => {
  expect(build([buildPermit(null, true)]).hasDocuments).toBe(true);
});

test("a collection with only a deleted document has none", () => {
  expect(build([{ ...buildPermit(null), deleted: true }]).hasDocuments).toBe(
    false,
  );
});

describe("the free plan", () => {
  const oldImport = buildFirearm({
    serial: "old import",
    source: "club",
    createdAt: "2020-01-01T00:00:00.000Z",
  });
  const newImport = buildFirearm({
    serial: "new import",
    source: "club",
    createdAt: "2021-01-01T00:00:00.000Z",
  });
  const oldManual = buildFirearm({
    serial: "old manual",
    createdAt: "2022-01-01T00:00:00.000Z",
  });
  const newManual = buildFirearm({
    serial: "new manual",
    createdAt: "2023-01-01T00:00:00.000Z",
  });
  const listUnlocked = (firearms: Firearm[]) =>
    build([], firearms, "free")
      .firearms.filter(({ isLocked }) => !isLocked)
      .map((entry) => entry.firearm);

  test("allows the oldest manual firearm", () => {
    expect(listUnlocked([oldImport, newManual, oldManual])).toEqual([
      oldManual,
    ]);
  });

  test("allows the oldest import when none is manual", () => {
    expect(listUnlocked([newImport, oldImport])).toEqual([oldImport]);
  });
});
