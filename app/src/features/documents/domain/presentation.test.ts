import { loadCollection } from "@/features/firearms/services/collectionService";

import { createRepositoryWith } from "../../../../test/support/database";
import { buildDocument, buildFirearm } from "../../../../test/support/records";

import type { WalletDocument } from "./document";
import { buildDocumentEntries } from "./documentEntry";
import { listPresentationPages } from "./presentation";

const firearm = buildFirearm();
const otherFirearm = buildFirearm();
const licence = buildDocument({ kind: "cr", number: "licence" });
const certificate = buildDocument({
  kind: "craf",
  number: "certificate",
  firearmId: firearm.id,
});
const permit = buildDocument({
  number: "permit",
  firearmId: firearm.id,
  expiryDate: "2027-02-01",
});

function describePages(documents: WalletDocument[]): string[] {
  const today = "2027-01-10";
  const repository = createRepositoryWith({
    firearms: [firearm, otherFirearm],
  });
  return listPresentationPages({
    firearmId: firearm.id,
    documents: buildDocumentEntries(
      loadCollection(repository, today, "premium"),
      documents,
    ),
    today,
    listAttachments: () => [],
  }).flatMap((page) =>
    "problems" in page
      ? page.problems.map(({ kind, cause }) => `${kind} ${cause}`)
      : page.entry.document.number,
  );
}

test("the order is licence, CRAF, transit permit, carry permit", () => {
  const carryPermit = buildDocument({ kind: "carry", number: "carry" });

  expect(describePages([carryPermit, permit, certificate, licence])).toEqual([
    "licence",
    "certificate",
    "permit",
    "carry",
  ]);
});

test("another firearm's documents do not count", () => {
  const foreignDocuments = [certificate, permit].map((document) => ({
    ...document,
    firearmId: otherFirearm.id,
  }));

  expect(describePages([licence, ...foreignDocuments])).toEqual([
    "craf missing",
    "transit missing",
    "licence",
  ]);
});

test("an expired licence is reported and still shown", () => {
  expect(
    describePages([
      { ...licence, expiryDate: "2027-01-09" },
      certificate,
      permit,
    ]),
  ).toEqual(["cr expired", "licence", "certificate", "permit"]);
});

test("an expired permit beside a current one is neither reported nor shown", () => {
  const oldPermit = buildDocument({
    number: "old",
    firearmId: firearm.id,
    expiryDate: "2026-07-01",
  });

  expect(describePages([licence, certificate, oldPermit, permit])).toEqual([
    "licence",
    "certificate",
    "permit",
  ]);
});

test("a permit that starts tomorrow is not current", () => {
  expect(
    describePages([
      licence,
      certificate,
      { ...permit, issueDate: "2027-01-11" },
    ]),
  ).toEqual(["transit missing", "licence", "certificate"]);
});
