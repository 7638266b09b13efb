import type { WalletDocument } from "@/features/documents/domain/document";

import { createRepositoryWith } from "../../test/support/database";
import { buildDocument, buildFirearm } from "../../test/support/records";

const firearm = buildFirearm();
const deletedFirearm = buildFirearm({ deleted: true });
const createQueries = (...documents: WalletDocument[]) =>
  createRepositoryWith({ firearms: [firearm, deletedFirearm], documents })
    .documents;

describe("listPersonal", () => {
  it.each([
    ["has no firearm", null],
    ["belongs to a deleted firearm", deletedFirearm.id],
    ["arrived before its firearm", buildFirearm().id],
  ])("includes a document that %s", (_condition, firearmId) => {
    const document = buildDocument({ firearmId });

    expect(createQueries(document).listPersonal()).toEqual([document]);
  });

  it.each([
    ["belongs to a live firearm", { firearmId: firearm.id }],
    ["is deleted", { deleted: true }],
  ])("excludes a document that %s", (_condition, fields) => {
    expect(createQueries(buildDocument(fields)).listPersonal()).toEqual([]);
  });
});

describe("listExpiries", () => {
  it("returns the inclusive range, earliest first", () => {
    const queries = createQueries(
      ...["2027-01-21", "2027-01-20", "2027-01-09", "2027-01-10"].map(
        (expiryDate) => buildDocument({ expiryDate }),
      ),
    );

    const expiries = queries.listExpiries({
      from: "2027-01-10",
      until: "2027-01-20",
    });

    expect(expiries.map(({ expiryDate }) => expiryDate)).toEqual([
      "2027-01-10",
      "2027-01-20",
    ]);
  });

  it.each([
    ["has no expiry date", { expiryDate: null }],
    ["is archived", { expiryDate: "2027-01-10", archived: true }],
    ["is deleted", { expiryDate: "2027-01-10", deleted: true }],
  ])("excludes a document that %s", (_condition, fields) => {
    expect(createQueries(buildDocument(fields)).listExpiries({})).toEqual([]);
  });
});
