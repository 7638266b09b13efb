import type { RecordRepository } from "@/database/recordRepository";
import { countRecords, createRecordSet } from "@/database/records";
import type { RecordCommitter } from "@/database/recordWriter";
import type { ChangeQueue } from "@/features/sync/services/changeQueue";

import type { Feed } from "../domain/feed";
import { planFirearmImport, planLicenceImport } from "../domain/importPlan";

interface Dependencies {
  repository: RecordRepository;
  changeQueue: ChangeQueue;
  committer: RecordCommitter;
}

/** Runs inside RecordWriter's `runExclusive`. An unchanged feed commits nothing, because a commit schedules a sync. */
export async function importClubRecords(
  feed: Feed,
  { repository, changeQueue, committer }: Dependencies,
): Promise<void> {
  const firearms = planFirearmImport(
    feed,
    repository.firearms.listWithTombstones(),
  );
  const licences = planLicenceImport(
    feed,
    repository.documents.listWithTombstones(),
  );
  const changedRecords = createRecordSet({
    firearms: [...firearms.imported, ...firearms.flagged],
    documents: [...licences.imported, ...licences.flagged],
  });
  if (countRecords(changedRecords) === 0) return;

  await changeQueue.enqueue(
    createRecordSet({
      firearms: firearms.imported,
      documents: licences.imported,
    }),
  );
  committer.upsert(changedRecords);
}
