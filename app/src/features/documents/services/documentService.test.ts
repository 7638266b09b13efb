import { createRecordSet } from "@/database/records";

import { createPlatform, seedPhone } from "../../../../test/support/phone";
import { buildDocument } from "../../../../test/support/records";
import type { DocumentFields, WalletDocument } from "../domain/document";

const original = buildDocument({
  kind: "cr",
  number: "1",
  expiryDate: "2027-06-30",
  source: "club",
});

/** Saves a form that opened on `original`, when the database holds `stored`. */
function saveOver(stored: WalletDocument, changes: Partial<DocumentFields>) {
  return seedPhone(
    createPlatform(),
    async ({ documents, recordWriter, repository }) => {
      await recordWriter.runExclusive((committer) =>
        committer.upsert(createRecordSet({ documents: [stored] })),
      );
      const { kind, number, issueDate, expiryDate, notes } = {
        ...original,
        ...changes,
      };
      await documents.saveDocument({
        original,
        fields: { kind, number, issueDate, expiryDate, notes },
        firearmId: null,
        addedFiles: [],
        removedAttachmentIds: [],
        copyFirearmIds: [],
        renewedDocumentIds: [],
        firearmDetails: {},
      });
      return repository.documents.find(original.id);
    },
  );
}

test("a Save that changes no field leaves a club record as the club's", async () => {
  expect(await saveOver(original, {})).toEqual(original);
});

test("an edit marks a club record manual", async () => {
  expect(await saveOver(original, { notes: "Mine" })).toMatchObject({
    source: "manual",
  });
});

test("an expiry that sync stored while the form was open is kept", async () => {
  const saved = await saveOver(
    { ...original, expiryDate: "2030-06-30" },
    { notes: "Mine" },
  );

  expect(saved).toMatchObject({ expiryDate: "2030-06-30", notes: "Mine" });
});

test("an edit to a document that was deleted meanwhile is not lost", async () => {
  const saved = await saveOver(
    { ...original, number: "", deleted: true },
    { notes: "Mine" },
  );

  expect(saved).toMatchObject({ deleted: false, number: "1", notes: "Mine" });
});
