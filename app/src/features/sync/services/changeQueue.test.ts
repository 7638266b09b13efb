import { createRecordSet } from "@/database/records";

import { createFakePlatform } from "../../../../test/fakes/createFakePlatform";
import { buildFirearm } from "../../../../test/support/records";

import { createChangeQueue } from "./changeQueue";

function createRecords(updatedAt = "2027-01-10T12:00:00.000Z") {
  const firearm = buildFirearm({ id: "firearm", serial: "AB123", updatedAt });
  return createRecordSet({ firearms: [firearm] });
}

it("keeps one entry for a record however often it changes", async () => {
  const queue = createChangeQueue(createFakePlatform());

  await queue.enqueue(createRecords("2027-01-10T12:00:00.000Z"));
  await queue.enqueue(createRecords("2027-01-11T12:00:00.000Z"));

  expect(await queue.list()).toMatchObject([
    { updatedAt: "2027-01-11T12:00:00.000Z" },
  ]);
});

it("gives each change its own changeId", async () => {
  const queue = createChangeQueue(createFakePlatform());
  await queue.enqueue(createRecords());
  const [first] = await queue.list();

  await queue.enqueue(createRecords());

  const [second] = await queue.list();
  expect(second?.changeId).not.toBe(first?.changeId);
});

it("stores no record content", async () => {
  const platform = createFakePlatform();

  await createChangeQueue(platform).enqueue(createRecords());

  const storedText = JSON.stringify([...platform.keyValueStore.values]);
  expect(storedText).toContain("firearm");
  expect(storedText).not.toContain("AB123");
});

it("accepts the restore of an empty backup, and resets the cursor", async () => {
  const queue = createChangeQueue(createFakePlatform());
  await queue.setCursor("cursor");

  await queue.enqueueRestored(createRecordSet({}));

  expect(await queue.getCursor()).toBeNull();
});
