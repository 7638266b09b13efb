import {
  exportBytes,
  listStoredFiles,
  readCollection,
  restoreBytes,
  saveCollection,
  startPhone,
} from "../../../../test/backup/backupPhone";
import { cacheDerivedKeys } from "../../../../test/backup/cacheDerivedKeys";
import { FaultInjector } from "../../../../test/backup/FaultInjector";
import { createFakePlatform } from "../../../../test/fakes/createFakePlatform";

type FaultModel = (stepIndex: number, failingIndex: number) => boolean;

const cryptography = cacheDerivedKeys();

/** A phone with a collection and an edit that has not synced. */
async function createTarget() {
  const platform = { ...createFakePlatform(), cryptography };
  const phone = await startPhone(platform);
  const { firearm } = await saveCollection(phone, "OLD1");
  await phone.recordWriter.saveEdits(() => ({ firearms: [firearm] }));
  const injector = new FaultInjector(platform);
  return { phone: await startPhone(platform), injector, editedId: firearm.id };
}

/** Restores once per step, failing at that step, and returns what a restart then finds. */
async function restoreWithEachFault(shouldFail: FaultModel) {
  const source = await startPhone();
  await saveCollection(source, "NEW1");
  const bytes = await exportBytes(source);
  const newData = await readCollection(source);

  const outcomes = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    const { phone, injector, editedId } = await createTarget();
    const oldData = await readCollection(phone);
    injector.failSteps((stepIndex) => shouldFail(stepIndex, failingIndex));
    const [{ status }] = await Promise.allSettled([restoreBytes(phone, bytes)]);
    if (!injector.hasFailed) return outcomes;
    injector.failSteps(() => false);

    const restarted = await startPhone(phone.platform);
    const queuedIds = (await restarted.changeQueue.list()).map(({ id }) => id);
    outcomes.push({
      isReportedRestored: status === "fulfilled",
      data: await readCollection(restarted),
      fileCount: listStoredFiles(restarted).length,
      isEditQueued: queuedIds.includes(editedId),
      oldData,
      newData,
    });
  }
}

describe.each<[string, FaultModel]>([
  ["one step fails", (stepIndex, failingIndex) => stepIndex === failingIndex],
  [
    "the process dies at a step",
    (stepIndex, failingIndex) => stepIndex >= failingIndex,
  ],
])("when %s and the app restarts", (_fault, shouldFail) => {
  let outcomes: Awaited<ReturnType<typeof restoreWithEachFault>>;

  beforeAll(async () => {
    jest.spyOn(console, "warn").mockImplementation();
    outcomes = await restoreWithEachFault(shouldFail);
  });

  it("the faults fall on both sides of the commit", () => {
    const restoredCount = outcomes.filter(
      (outcome) => outcome.isReportedRestored,
    ).length;

    expect(restoredCount).toBeGreaterThan(3);
    expect(outcomes.length - restoredCount).toBeGreaterThan(20);
  });

  it("the phone holds all the old data or all the new, as the restore reported", () => {
    for (const { data, isReportedRestored, newData, oldData } of outcomes) {
      expect(data).toEqual(isReportedRestored ? newData : oldData);
    }
  });

  it("no file of the other side remains", () => {
    expect(new Set(outcomes.map(({ fileCount }) => fileCount))).toEqual(
      new Set([2]),
    );
  });

  it("a failed restore keeps the unsynced edit in the queue", () => {
    const failures = outcomes.filter((outcome) => !outcome.isReportedRestored);

    expect(failures.filter(({ isEditQueued }) => !isEditQueued)).toEqual([]);
  });
});
