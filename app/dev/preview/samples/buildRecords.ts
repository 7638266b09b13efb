import { addDays, type CalendarDate } from "@/common/dates/calendarDate";
import { createRecordSet, type RecordSet } from "@/database/records";
import { FILE_FORMATS } from "@/features/attachments/domain/attachment";
import type { AttachmentStore } from "@/features/attachments/services/attachmentStore";
import type { WalletDocument } from "@/features/documents/domain/document";
import type { Firearm } from "@/features/firearms/domain/firearm";

import { describeSample, drawSampleJpeg, drawSamplePdf } from "./sampleFiles";
import type { SampleDocument, SampleSet } from "./sampleSets";

function createIdentity(isFromClub = false) {
  return {
    id: crypto.randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    source: isFromClub ? ("club" as const) : ("manual" as const),
    entityId: null,
    removedByClub: false,
  };
}

export async function buildRecords(
  set: SampleSet,
  today: CalendarDate,
  attachmentStore: AttachmentStore,
): Promise<RecordSet> {
  const records = createRecordSet({});

  async function addAttachment(
    mime: "pdf" | "jpeg",
    document: WalletDocument,
    firearm?: Firearm,
  ) {
    const content = describeSample(document, firearm);
    const bytes =
      mime === "pdf"
        ? await (await drawSamplePdf(content)).save()
        : await drawSampleJpeg(content);
    const stem = `${document.kind}-${document.number}`.replaceAll("/", "-");
    records.attachments.push({
      ...(await attachmentStore.importStream((sink) => sink.write(bytes))),
      id: crypto.randomUUID(),
      updatedAt: document.updatedAt,
      deleted: false,
      documentId: document.id,
      name: `${stem}.${FILE_FORMATS[mime].extension}`,
      mime,
      remoteKey: null,
    });
  }

  async function addDocument(sample: SampleDocument, firearm?: Firearm) {
    const document: WalletDocument = {
      ...createIdentity(firearm?.source === "club"),
      firearmId: firearm?.id ?? null,
      kind: sample.kind,
      number: sample.number,
      issueDate: addDays(today, -sample.issuedDaysAgo),
      expiryDate:
        sample.daysLeft === null ? null : addDays(today, sample.daysLeft),
      notes: sample.notes ?? "",
      archived: sample.archived ?? false,
    };
    records.documents.push(document);
    for (const mime of sample.files ?? [])
      await addAttachment(mime, document, firearm);
  }

  for (const [
    index,
    { documents, isFromClub, ...fields },
  ] of set.firearms.entries()) {
    // In list order, so that the first firearm is the free plan's.
    const createdAt = new Date(
      Date.now() - set.firearms.length + index,
    ).toISOString();
    const firearm = { ...fields, ...createIdentity(isFromClub), createdAt };
    records.firearms.push(firearm);
    for (const sample of documents) await addDocument(sample, firearm);
  }
  for (const sample of set.personalDocuments) await addDocument(sample);
  return records;
}
