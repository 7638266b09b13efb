import type { WalletDocument } from "@/features/documents/domain/document";
import type { PlanId } from "@/features/plans/domain/plan";

import { buildDocument, buildFirearm } from "../../../../test/support/records";

import { buildCollection, findNextToExpire } from "./collection";
import type { Firearm } from "./firearm";

const firearm = buildFirearm();
const build = (
  documents: WalletDocument[],
  firearms: Firearm[] = [firearm],
  planId: PlanId = "premium",
) => buildCollection({ firearms, documents }, "2027-01-10", planId);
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

  expect(findNextToExpire(collection)?.document.expiryDate).toBe("2027-01-20");
});

test("a document whose firearm is gone is personal", () => {
  expect(build([buildPermit(null)], []).personalDocuments.active).toHaveLength(
    1,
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
