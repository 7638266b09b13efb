import { coalesceRuns } from "./coalesceRuns";

it("gives the calls made during a run one later run", async () => {
  let runCount = 0;
  let laterCalls: Promise<number>[] = [];
  const run: () => Promise<number> = coalesceRuns(async () => {
    if (++runCount === 1) laterCalls = [run(), run()];
    return runCount;
  });

  expect(await run()).toBe(1);
  expect(await Promise.all(laterCalls)).toEqual([2, 2]);
});

it("runs again after a rejection", async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error("first"))
    .mockResolvedValue("second");
  const run = coalesceRuns<string>(task);

  await expect(run()).rejects.toThrow("first");
  expect(await run()).toBe("second");
});
