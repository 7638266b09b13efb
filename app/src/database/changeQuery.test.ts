import { createRepositoryWith } from "../../test/support/database";
import { buildDocument } from "../../test/support/records";

import type { RecordSet } from "./records";
import { createAttachmentTombstone } from "./tombstones";

const updatedAt = "2027-01-05T00:00:00.000Z";
const document = buildDocument({ updatedAt });
const deletedAttachment = createAttachmentTombstone({
  id: "attachment",
  updatedAt,
});

const hasChange = (records: Partial<RecordSet>) =>
  createRepositoryWith(records).hasChangeBetween(
    "2027-01-01T00:00:00.000Z",
    "2027-01-10T00:00:00.000Z",
  );

it.each([
  ["a manual document", { documents: [document] }],
  [
    "an attachment",
    { attachments: [{ ...deletedAttachment, deleted: false }] },
  ],
])("finds a change to %s", (_record, records) => {
  expect(hasChange(records)).toBe(true);
});

it.each([
  [
    "a club document",
    { documents: [{ ...document, source: "club" as const }] },
  ],
  ["a deleted document", { documents: [{ ...document, deleted: true }] }],
  ["a deleted attachment", { attachments: [deletedAttachment] }],
])("ignores %s", (_record, records) => {
  expect(hasChange(records)).toBe(false);
});
