import type { RecordRepository } from "@/database/recordRepository";

import type { ChangeQueue } from "./changeQueue";

interface Dependencies {
  changeQueue: ChangeQueue;
  repository: RecordRepository;
}

/** Drops the entries whose record a crash, a restore or another user's sign-in removed. Call it inside `runExclusive`. */
export async function pruneQueue({
  changeQueue,
  repository,
}: Dependencies): Promise<void> {
  const changes = await changeQueue.list();
  await changeQueue.remove(
    changes.filter(({ type, id }) => !repository[type].find(id)),
  );
}
